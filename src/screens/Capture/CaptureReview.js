import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { formatCount } from '../../domain/formatters';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectTask } from '../../store/tasks';
import { CaptureQuote } from './CaptureQuote';
import { ReviewTaskCard } from './ReviewTaskCard';

/** The tasks of a finished capture. They already exist, so each edit applies at once. */
export function CaptureReview({ capture, onDismiss }) {
  const { deleteWithUndo } = useTaskActions();
  const tasks = useSelector(
    state => capture.taskIds.map(taskId => selectTask(state, taskId)).filter(Boolean),
    shallowEqual,
  );
  const hasTasks = tasks.length > 0;

  function discardTasks() {
    onDismiss();
    deleteWithUndo(tasks.map(task => task.id));
  }

  return (
    <Screen
      header={<StackHeader title={`${formatCount(tasks.length, 'task')} added`} />}
      footer={
        <>
          <Button label={hasTasks ? 'Keep all' : 'Done'} onPress={onDismiss} />
          {hasTasks && <Button label="Discard" variant="dangerLink" onPress={discardTasks} />}
        </>
      }
    >
      <CaptureQuote capture={capture} />
      {tasks.map(task => (
        <ReviewTaskCard key={task.id} task={task} />
      ))}
      {!hasTasks && <Notice message="You removed every task from this note." />}
    </Screen>
  );
}
