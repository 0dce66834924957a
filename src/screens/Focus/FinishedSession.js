import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MINUTE_MS } from '../../domain/dates';
import { computeFocusProgress } from '../../domain/focusProgress';
import { getDeadline, getElapsedMinutes, sumElapsedMinutes } from '../../domain/focusSession';
import { formatDuration } from '../../domain/formatters';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectTaskSessions } from '../../store/focus';
import { ProgressRing } from './ProgressRing';
import { SessionLayout } from './SessionLayout';

function getNote(session, task) {
  if (task?.deleted) {
    return 'The task was deleted, so the session ended.';
  }
  if (Date.parse(session.endedAt) === getDeadline(session)) {
    return 'The session ended by itself after 8 hours.';
  }
  return task?.status === 'open' ? 'Time saved. Is the task done?' : 'Time saved.';
}

/** The recorded time of a session, with the offer to mark its task done. */
export function FinishedSession({ session, task }) {
  const navigation = useNavigation();
  const { completeWithUndo } = useTaskActions();
  const taskSessions = useSelector(state => selectTaskSessions(state, session.taskId));
  const endInstant = Date.parse(session.endedAt);
  const elapsedMin = getElapsedMinutes(session, endInstant);
  const { caption } = computeFocusProgress({
    elapsedMs: elapsedMin * MINUTE_MS,
    earlierMin: sumElapsedMinutes(taskSessions, endInstant) - elapsedMin,
    estimateMin: task?.durationMin,
  });

  function completeTask() {
    navigation.popTo('Tabs');
    completeWithUndo(task.id);
  }

  const footer =
    task?.status === 'open' && !task.deleted ? (
      <>
        <Button label="Mark task done" onPress={completeTask} />
        <Button label="Not yet" variant="mutedLink" onPress={() => navigation.goBack()} />
      </>
    ) : (
      <Button label="Close" onPress={() => navigation.goBack()} />
    );

  return (
    <SessionLayout
      label="Session finished"
      task={task}
      note={getNote(session, task)}
      footer={footer}
    >
      <ProgressRing caption={caption} progress={1}>
        <Icon icon={Check} color="accentGraphic" size={44} strokeWidth={3} />
        <Text variant="screenTitle" align="center" maxFontSizeMultiplier={1.2}>
          {formatDuration(elapsedMin)}
        </Text>
      </ProgressRing>
    </SessionLayout>
  );
}
