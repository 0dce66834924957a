import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signOut } from '../../store/session';
import { describeError } from '../../utils/describeError';
import { SettingsRow } from './SettingsRow';
import { selectSignOutWarning } from './signOutWarning';

const SYNCED_MESSAGE =
  "Everything is saved to your account. Reminders and alarms won't ring on this phone until you sign in again.";

export function SignOutRow() {
  const dispatch = useDispatch();
  const warning = useSelector(selectSignOutWarning);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const signOutAction = useAsyncAction(() => dispatch(signOut()));

  return (
    <>
      <SettingsRow
        icon={LogOut}
        label="Sign out"
        hasChevron={false}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Sign out?"
        message={warning ?? SYNCED_MESSAGE}
        confirmLabel={warning ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={warning !== null}
        isLoading={signOutAction.isRunning}
        errorMessage={signOutAction.error && describeError(signOutAction.error)}
        onConfirm={signOutAction.run}
        onCancel={() => setIsDialogVisible(false)}
        onHidden={signOutAction.clearError}
      />
    </>
  );
}
