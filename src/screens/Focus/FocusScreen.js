import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { selectActiveSession, selectFocusSession, selectSessionTask } from '../../store/focus';
import { ActiveSession } from './ActiveSession';
import { FinishedSession } from './FinishedSession';

/** Shows the active session, and its result once it has ended here or on another device. */
export function FocusScreen({ navigation }) {
  const activeSession = useSelector(selectActiveSession);
  const [sessionId, setSessionId] = useState(activeSession?.id);
  if (activeSession && activeSession.id !== sessionId) {
    setSessionId(activeSession.id);
  }
  const session = useSelector(state => selectFocusSession(state, sessionId));
  const task = useSelector(state => session && selectSessionTask(state, session));

  if (!session) {
    return (
      <Screen header={<StackHeader title="Focus" />}>
        <EmptyState icon={Timer} title="No session is running." message="Start one from a task.">
          <Button label="Close" variant="tinted" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  const Session = session.endedAt ? FinishedSession : ActiveSession;
  return <Session session={session} task={task} />;
}
