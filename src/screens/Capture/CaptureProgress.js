import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackHeader } from '../../components/StackHeader';
import { useAiAccess } from '../../context/AiAccessContext';
import { describeCaptureFailure } from '../../domain/captureFailures';
import { dismissCapture, retryCapture } from '../../store/captures';
import { selectIsOnline } from '../../store/sync';
import { createTaskFromText } from '../../store/tasks';
import { CaptureQuote } from './CaptureQuote';

/** A capture that has no tasks: queued, processing or failed. */
export function CaptureProgress({ capture, onDismiss }) {
  const isOnline = useSelector(selectIsOnline);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeletionConfirmed, setIsDeletionConfirmed] = useState(false);
  const failure = capture.status === 'failed' && describeCaptureFailure(capture.error);
  const pendingTitle = capture.status === 'queued' ? 'Queued' : 'Finding tasks…';

  function confirmDeletion() {
    setIsDeletionConfirmed(true);
    setIsConfirmingDeletion(false);
  }

  return (
    <Screen
      header={
        <StackHeader title={failure ? failure.title : pendingTitle}>
          <IconButton
            icon={Trash2}
            label="Delete note"
            color="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </StackHeader>
      }
      footer={failure && <FailureActions capture={capture} />}
    >
      <CaptureQuote capture={capture} />
      {failure && <Notice tone="danger" message={failure.message} />}
      {!failure && isOnline && <SkeletonRows label="Finding tasks" />}
      {!failure && !isOnline && (
        <Notice
          icon={CloudOff}
          message="This note is saved on your phone and will be sent when you're back online. Its reminders aren't set yet."
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        title="Delete this note?"
        message="It hasn't been turned into tasks, and can't be brought back."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirmingDeletion(false)}
        onHidden={() => isDeletionConfirmed && onDismiss()}
      />
    </Screen>
  );
}

function FailureActions({ capture }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestAccess, showPaywall } = useAiAccess();
  const isQuotaReached = capture.error === 'quota_reached';

  async function retryIfAllowed(accessRequest) {
    if (await accessRequest) {
      dispatch(retryCapture(capture.id));
    }
  }

  function addAsTask() {
    const task = dispatch(createTaskFromText(capture.text));
    navigation.replace('Task', { taskId: task.id });
    dispatch(dismissCapture(capture.id));
  }

  return (
    <>
      {isQuotaReached && (
        <Button label="Upgrade" onPress={() => retryIfAllowed(showPaywall('captures'))} />
      )}
      <Button
        label="Retry"
        variant={isQuotaReached ? 'link' : 'filled'}
        onPress={() => retryIfAllowed(requestAccess('captures'))}
      />
      {capture.text !== null && <Button label="Add as a task" variant="link" onPress={addAsTask} />}
    </>
  );
}
