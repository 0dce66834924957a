import { Button } from '../../components/Button';

/** actions is from usePurchaseActions. */
export function RestoreButton({ actions }) {
  return (
    <Button
      label="Restore purchases"
      variant="mutedLink"
      isCompact
      isLoading={actions.runningAction === 'restore'}
      onPress={actions.restore}
    />
  );
}
