import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';
import { formatVoiceMemoName } from './CaptureCard';

/** The words of a capture, or the length of a memo that has no transcript. */
export function CaptureQuote({ capture: { audio, text } }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Icon icon={audio ? Mic : Keyboard} color="accent" size={18} style={styles.icon} />
      <Text selectable color="textMuted" style={styles.text}>
        {text === null ? formatVoiceMemoName(audio) : `“${text}”`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  icon: { marginTop: 2 },
  text: { flex: 1 },
}));
