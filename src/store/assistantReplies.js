import { UNFINISHED_REPLY, describeAddedTasks } from '../domain/assistantReply';
import { getLocalNow } from '../domain/dates';
import { createFormatters } from '../domain/formatters';
import { reconcileAlerts } from './alertReconciliation';
import { selectReminderProblems } from './alerts';
import { isCaptureUnfinished, selectCapture } from './captures';
import { selectIsSignedIn } from './session';
import { selectIsOnline } from './sync';
import { selectTask } from './tasks';

/** Returns whether the capture of noteId has a result, or cannot get one at present. */
export function selectIsReplyDue(state, noteId) {
  const capture = selectCapture(state, noteId);
  return (
    !capture || !isCaptureUnfinished(capture) || !selectIsSignedIn(state) || !selectIsOnline(state)
  );
}

function describeCapture(state, capture, { clock, device }) {
  const tasks = capture.taskIds.map(taskId => selectTask(state, taskId)).filter(Boolean);
  const formatters = createFormatters(device.getLocale(), device.uses24HourClock());
  const summary = describeAddedTasks(tasks, getLocalNow(clock).date, formatters);
  const [problem] = tasks.flatMap(({ reminder, dueDate, dueTime }) =>
    selectReminderProblems(state, { reminder, date: dueDate, time: dueTime }, clock),
  );
  return problem ? `${summary} ${problem.message}` : summary;
}

/**
 * Gives the assistant its spoken reply. iOS suspends the app after the reply, so the alerts are
 * reconciled first. That includes the notification about an unfinished capture.
 */
export const replyToNote =
  noteId =>
  async (dispatch, getState, { adapters }) => {
    const capture = selectCapture(getState(), noteId);
    const [reconciliation] = await Promise.allSettled([dispatch(reconcileAlerts())]);
    const isFinished = capture?.status === 'done' && reconciliation.status === 'fulfilled';
    const reply = isFinished ? describeCapture(getState(), capture, adapters) : UNFINISHED_REPLY;
    adapters.assistantQueue.sendReply(noteId, reply);
  };
