import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Row } from '../../components/Row';
import { sumElapsedMinutes } from '../../domain/focusSession';
import { formatDuration } from '../../domain/formatters';
import { useNow } from '../../hooks/useClock';
import { selectTaskSessions } from '../../store/focus';
import { SessionListSheet } from './SessionListSheet';

/** The total time of the task's sessions, the active one included. It opens their list. */
export function TimeSpentRow({ task }) {
  const now = useNow();
  const sessions = useSelector(state => selectTaskSessions(state, task.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSessions = sessions.length > 0;

  return (
    <>
      <Row
        icon={Timer}
        label="Time spent"
        value={hasSessions ? formatDuration(sumElapsedMinutes(sessions, now)) : 'None'}
        valueColor={hasSessions ? 'accent' : 'textMuted'}
        onPress={hasSessions ? () => setIsSheetOpen(true) : undefined}
      />
      <SessionListSheet
        sessions={sessions}
        now={now}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
