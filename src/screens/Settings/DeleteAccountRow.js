import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row } from '../../components/Row';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteAccount } from '../../store/session';
import { describeError } from '../../utils/describeError';

const MESSAGE = [
  "This erases your tasks, habits, plans and calendar feed from Voice Do and from this phone. It can't be undone.",
  "It doesn't cancel a subscription. If you have one, cancel it in your app store first.",
].join('\n\n');

export function DeleteAccountRow() {
  const dispatch = useDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useAsyncAction(() => dispatch(deleteAccount()));

  return (
    <>
      <Row
        icon={Trash2}
        iconColor="danger"
        label="Delete account"
        labelColor="danger"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete your account?"
        message={MESSAGE}
        confirmLabel="Delete everything"
        isDestructive
        isLoading={deletion.isRunning}
        errorMessage={deletion.error && describeError(deletion.error)}
        onConfirm={deletion.run}
        // A request that was sent cannot be cancelled, so the dialog stays until it settles.
        onCancel={() => setIsDialogVisible(deletion.isRunning)}
        onHidden={deletion.clearError}
      />
    </>
  );
}
