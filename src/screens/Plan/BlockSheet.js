import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { MINUTE_MS, toInstant, toLocalDateTime } from '../../domain/dates';
import { formatDuration } from '../../domain/formatters';
import { parseInterval } from '../../domain/intervals';
import { MOVE_STEP_MIN, snapBlockStart } from '../../domain/plans';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useStartFocus } from '../Focus/useStartFocus';
import { useBlockActions } from './useBlockActions';
import { useInstantFormatters } from './useInstantFormatters';

/** The actions of an accepted block, without gestures. It opens on mount. */
export function BlockSheet({ dayPlan, planId, block }) {
  // At midnight dayPlan moves on to the next day, while block stays in its own.
  const [{ date, day, timezone }] = useState(dayPlan);
  const navigation = useNavigation();
  const startFocus = useStartFocus();
  const { completeWithUndo } = useTaskActions();
  const { moveWithUndo, removeWithUndo } = useBlockActions(planId);
  const { formatInterval } = useInstantFormatters();
  const [visibleSheet, setVisibleSheet] = useState('actions');
  const [chosenAction, setChosenAction] = useState(null);

  const { task } = block;
  const interval = parseInterval(block);
  const durationMs = interval.end - interval.start;
  const startTime = toLocalDateTime(interval.start, timezone).time;
  const isOpen = task.status === 'open';

  const actions = {
    move: () => setVisibleSheet('move'),
    focus: () => startFocus(task.id),
    complete: () => completeWithUndo(task.id),
    edit: () => navigation.navigate('Task', { taskId: task.id }),
    remove: () => removeWithUndo(block),
  };

  const chooseAction = actionName => () => {
    setChosenAction(actionName);
    setVisibleSheet(null);
  };

  function moveToTime(time) {
    // An unchanged time could resolve to the other occurrence of an hour that DST repeats.
    if (time !== startTime) {
      moveWithUndo(block, snapBlockStart(toInstant(date, time, timezone), durationMs, day));
    }
  }

  return (
    <>
      <BottomSheet
        title={task.title}
        isVisible={visibleSheet === 'actions'}
        onClose={() => setVisibleSheet(null)}
        onHidden={actions[chosenAction]}
        footer={
          isOpen && <Button label="Start focus" icon={CirclePlay} onPress={chooseAction('focus')} />
        }
      >
        <Text color="textMuted">
          {formatInterval(interval)} · {formatDuration(Math.round(durationMs / MINUTE_MS))}
        </Text>
        <RowGroup>
          <Row icon={Clock} label="Move" onPress={chooseAction('move')} />
          {isOpen && (
            <Row icon={CircleCheck} label="Mark done" onPress={chooseAction('complete')} />
          )}
          <Row icon={Pencil} label="Edit task" onPress={chooseAction('edit')} />
          <Row
            icon={Trash2}
            iconColor="danger"
            label="Remove from plan"
            labelColor="danger"
            onPress={chooseAction('remove')}
          />
        </RowGroup>
        <Text variant="detail" color="textMuted">
          You can also hold a block to drag it, or swipe it away.
        </Text>
      </BottomSheet>
      <DateTimeSheet
        mode="time"
        title="Move to"
        isVisible={visibleSheet === 'move'}
        value={startTime}
        minuteInterval={MOVE_STEP_MIN}
        onChange={moveToTime}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
