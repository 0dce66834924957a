import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateAccount } from '../../store/session';
import { describeError } from '../../utils/describeError';
import { ConsentTerms } from './ConsentTerms';

const TITLE = 'Let AI sort out your notes?';

/** Calls onClose with whether the user consented. */
export function ConsentSheet({ isVisible, onClose, onHidden }) {
  const dispatch = useDispatch();
  const decline = () => onClose(false);
  const accept = useAsyncAction(async () => {
    await dispatch(updateAccount({ aiConsent: true }));
    onClose(true);
  });

  return (
    <BottomSheet
      label={TITLE}
      isVisible={isVisible}
      onClose={decline}
      onHidden={onHidden}
      footer={
        <>
          <Button label="Accept" isLoading={accept.isRunning} onPress={accept.run} />
          <Button
            label="Decline and add tasks by hand"
            variant="mutedLink"
            disabled={accept.isRunning}
            onPress={decline}
          />
        </>
      }
    >
      <IconTile icon={Sparkles} size={52} />
      <Text role="heading" variant="sheetTitle">
        {TITLE}
      </Text>
      <ConsentTerms />
      {accept.error && <Notice tone="danger" message={describeError(accept.error)} />}
    </BottomSheet>
  );
}
