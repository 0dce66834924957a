import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { dismissRejectedRecord } from '../store/sync';
import { copyTask } from '../store/tasks';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

/** Reports an edit that the server refused. A task's edit can be kept as a new task. */
export function RejectedRecordNotice({ rejection: { collection, record }, style }) {
  const dispatch = useDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [choice, setChoice] = useState(null);
  const isTask = collection === 'tasks';
  const message = record.title
    ? `Your change to “${record.title}” couldn't be synced.`
    : "One of your changes couldn't be synced.";
  const dismissRejection = () => dispatch(dismissRejectedRecord(record.id));

  function closeDialog(chosenAction) {
    setChoice(chosenAction);
    setIsDialogVisible(false);
  }

  function applyChoice() {
    if (choice === 'keep') {
      dispatch(copyTask(record));
    }
    if (choice) {
      dismissRejection();
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        message={message}
        actionLabel={isTask ? 'Review' : 'OK'}
        onAction={isTask ? () => setIsDialogVisible(true) : dismissRejection}
        style={style}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Keep it as a new task?"
        message={`${message} It may have been deleted on another device.`}
        confirmLabel="Keep as a new task"
        cancelLabel="Discard my change"
        onConfirm={() => closeDialog('keep')}
        onCancel={() => closeDialog('discard')}
        onClose={() => closeDialog(null)}
        onHidden={applyChoice}
      />
    </>
  );
}
