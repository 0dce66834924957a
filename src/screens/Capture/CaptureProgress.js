import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useAiAccess } from '../../context/AiAccessContext';
import { describeCaptureFailure } from '../../domain/captureFailures';
import { dismissCapture, retryCapture } from '../../store/captures';
import { selectIsOnline } from '../../store/sync';
import { createTaskFromText } from '../../store/tasks';
import { CaptureQuote } from './CaptureQuote';

/** A capture that has no tasks: queued, processing or failed. */
export function CaptureProgress({ capture, onDismiss }) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeletionConfirmed, setIsDeletionConfirmed] = useState(false);

  function confirmDeletion() {
    setIsDeletionConfirmed(true);
    setIsConfirmingDeletion(false);
  }

  return (
    <Screen
      header={
        <StackHeader title={capture.audio ? 'Voice memo' : 'Note'}>
          <IconButton
            icon={Trash2}
            label="Delete note"
            color="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </StackHeader>
      }
      footer={capture.status === 'failed' && <FailureActions capture={capture} />}
    >
      <CaptureQuote capture={capture} />
      <CaptureStatus capture={capture} />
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

function CaptureStatus({ capture: { status, error } }) {
  const isOnline = useSelector(selectIsOnline);

  if (status === 'failed') {
    return <EmptyState icon={CircleAlert} {...describeCaptureFailure(error)} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Waiting for a connection"
        message="This is saved on your phone and will be sent when you're back online. Its reminders aren't set yet."
      />
    );
  }
  return (
    <>
      <Text variant="label" color="textMuted">
        {status === 'queued' ? 'Queued' : 'Finding tasks…'}
      </Text>
      <SkeletonRows label="Finding tasks" />
    </>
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
    if (capture.text === null) {
      navigation.navigate('NewTask');
      return;
    }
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
      <Button label="Add as a task" variant="link" onPress={addAsTask} />
    </>
  );
}
