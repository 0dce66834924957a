import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** While hasChanges, asks before the user leaves the screen. */
export function DiscardChangesDialog({ hasChanges, title }) {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    setIsVisible(true);
  });

  function keepEditing() {
    setBlockedAction(null);
    setIsVisible(false);
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={title}
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => setIsVisible(false)}
      onCancel={keepEditing}
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
