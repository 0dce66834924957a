import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectActiveSession } from '../../store/focus';
import { useStartFocus } from './useStartFocus';

function getLabel(activeTaskId, task) {
  if (!activeTaskId) {
    return 'Start focus';
  }
  return activeTaskId === task.id ? 'Back to focus' : 'Switch focus to this task';
}

export function StartFocusButton({ task }) {
  const startFocus = useStartFocus();
  const activeTaskId = useSelector(state => selectActiveSession(state)?.taskId);
  return (
    <Button
      icon={activeTaskId === task.id ? Timer : Play}
      label={getLabel(activeTaskId, task)}
      onPress={() => startFocus(task.id)}
    />
  );
}
