import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAdapters } from '../../context/RuntimeContext';
import { useShowToast } from '../../context/ToastContext';
import { toLocalDateTime } from '../../domain/dates';
import { getElapsedMinutes } from '../../domain/focusSession';
import { formatDuration } from '../../domain/formatters';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { setSessionDeleted } from '../../store/focus';

function SessionRow({ session, now, today, onDelete }) {
  const { clock } = useAdapters();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { date, time } = toLocalDateTime(Date.parse(session.startedAt), clock.getTimezone());
  const startText = `${formatRelativeDate(date, today)}, ${formatTime(time)}`;
  const durationText = formatDuration(getElapsedMinutes(session, now));

  return (
    <Row
      icon={Timer}
      label={session.endedAt ? durationText : `${durationText} so far`}
      detail={startText}
      accessory={
        <IconButton
          icon={Trash2}
          label={`Delete the session from ${startText}`}
          color="danger"
          hasBackground={false}
          onPress={onDelete}
        />
      }
    />
  );
}

/** Lists a task's sessions, newest first, so that a timer left running can be deleted. */
export function SessionListSheet({ sessions, now, isVisible, onClose }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const today = useToday();

  function deleteSession(sessionId) {
    onClose();
    dispatch(setSessionDeleted(sessionId, true));
    showToast({
      message: 'Session deleted',
      onUndo: () => dispatch(setSessionDeleted(sessionId, false)),
    });
  }

  return (
    <BottomSheet
      title="Time spent"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowGroup>
        {[...sessions].reverse().map(session => (
          <SessionRow
            key={session.id}
            session={session}
            now={now}
            today={today}
            onDelete={() => deleteSession(session.id)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
