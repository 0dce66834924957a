import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import { computeFocusProgress } from '../../domain/focusProgress';
import { getElapsedMs, getPausedMs, sumElapsedMinutes } from '../../domain/focusSession';
import { formatDuration, formatTimer } from '../../domain/formatters';
import { finishFocus, pauseFocus, resumeFocus, selectTaskSessions } from '../../store/focus';
import { ProgressRing } from './ProgressRing';
import { SessionLayout } from './SessionLayout';
import { useFocusNow } from './useFocusNow';

/** The timer of a running or paused session. */
export function ActiveSession({ session, task }) {
  const dispatch = useDispatch();
  const now = useFocusNow();
  const taskSessions = useSelector(state => selectTaskSessions(state, session.taskId));
  const isPaused = session.pausedAt !== null;
  const elapsedMs = getElapsedMs(session, now);
  const pausedMin = Math.floor(getPausedMs(session, now) / MINUTE_MS);
  const earlierSessions = taskSessions.filter(({ id }) => id !== session.id);
  const { progress, caption } = computeFocusProgress({
    elapsedMs,
    earlierMin: sumElapsedMinutes(earlierSessions, now),
    estimateMin: task?.durationMin,
  });

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        variant={isPaused ? 'filled' : 'tinted'}
        onPress={() => dispatch(isPaused ? resumeFocus() : pauseFocus())}
        style={styles.button}
      />
      <Button
        label="Finish"
        icon={Check}
        variant={isPaused ? 'tinted' : 'filled'}
        onPress={() => dispatch(finishFocus())}
        style={styles.button}
      />
    </View>
  );

  return (
    <SessionLayout
      label={isPaused ? 'Paused' : 'Focusing on'}
      task={task}
      note={pausedMin > 0 ? `Paused for ${formatDuration(pausedMin)} so far` : null}
      footer={footer}
    >
      <ProgressRing
        caption={caption}
        progress={progress}
        color={isPaused ? 'control' : 'accentGraphic'}
      >
        <Text
          role="timer"
          variant="timer"
          color={isPaused ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1}
          style={elapsedMs >= HOUR_MS && styles.longTimer}
        >
          {formatTimer(elapsedMs / 1000)}
        </Text>
      </ProgressRing>
    </SessionLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1 },
  longTimer: { fontSize: 46 },
});
