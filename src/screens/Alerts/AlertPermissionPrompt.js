import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  enablePermission,
  exactAlarmPromptClosed,
  selectIsExactAlarmPromptVisible,
} from '../../store/permissions';

const TITLE = 'Let your alarms ring';

/** Stands in for the system prompt that Android's exact-alarm permission lacks. */
export function AlertPermissionPrompt() {
  const dispatch = useDispatch();
  const isVisible = useSelector(selectIsExactAlarmPromptVisible);
  const closePrompt = () => dispatch(exactAlarmPromptClosed());
  const openSettings = useAsyncAction(async () => {
    await dispatch(enablePermission('exactAlarms'));
    closePrompt();
  });

  return (
    <BottomSheet
      label={TITLE}
      isVisible={isVisible}
      onClose={closePrompt}
      footer={
        <>
          <Button label="Open Settings" onPress={openSettings.run} />
          <Button label="Not now" variant="mutedLink" onPress={closePrompt} />
        </>
      }
    >
      <IconTile icon={AlarmClock} size={52} />
      <Text role="heading" variant="sheetTitle">
        {TITLE}
      </Text>
      <Text color="textMuted">
        Turn on “Alarms & reminders” for Voice Do. Until then you'll get a notification instead of
        an alarm, and it may be late.
      </Text>
      {openSettings.error && (
        <Notice
          tone="danger"
          message="Couldn't open that page. Look for Voice Do under Apps in your phone's settings."
        />
      )}
    </BottomSheet>
  );
}
