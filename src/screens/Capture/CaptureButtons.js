import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../hooks/createStyleHook';
import { GUTTER, radii } from '../../theme/metrics';
import { useCaptureInput } from './CaptureContext';

const MIC_BUTTON_SIZE = 64;
const HOLD_DELAY_MS = 300;

/** A finger that drifts this far from the mic during a hold keeps recording. */
const HOLD_DRIFT_DISTANCE = 400;

export const CAPTURE_BUTTONS_HEIGHT = MIC_BUTTON_SIZE + GUTTER;

export function CaptureButtons() {
  const styles = useStyles();
  const { openNote, releaseHold, startHeldRecording, startRecording } = useCaptureInput();

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Keyboard}
        label="Type a note"
        onPress={() => openNote()}
        style={styles.noteButton}
      />
      <Touchable
        aria-label="Record a voice memo"
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={HOLD_DRIFT_DISTANCE}
        onPress={startRecording}
        onLongPress={startHeldRecording}
        onPressOut={releaseHold}
        style={styles.micButton}
      >
        <Icon icon={Mic} color="onAccent" size={28} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  buttons: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  noteButton: {
    width: 50,
    height: 50,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
  micButton: {
    width: MIC_BUTTON_SIZE,
    height: MIC_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 18px ${colors.accentGlow}`,
  },
}));
