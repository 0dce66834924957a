import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { describeCaptureFailure } from '../../domain/captureFailures';
import { formatCount, formatTimer } from '../../domain/formatters';
import { radii } from '../../theme/metrics';

const APPEARANCES = {
  queued: { icon: Clock, color: 'textMuted', background: 'surface', border: 'divider' },
  processing: { icon: AudioLines, color: 'accent', background: 'surface', border: 'divider' },
  done: { icon: Sparkles, color: 'accent', background: 'accentTint', border: 'accentTint' },
  failed: { icon: CircleAlert, color: 'danger', background: 'dangerTint', border: 'dangerTint' },
};

export function formatVoiceMemoName({ durationSec }) {
  return `Voice memo · ${formatTimer(durationSec)}`;
}

function describeCapture({ status, error, taskIds, audio, text }) {
  if (status === 'done') {
    return { title: `${formatCount(taskIds.length, 'task')} added`, detail: 'Review' };
  }
  if (status === 'failed') {
    return { title: describeCaptureFailure(error).title, detail: 'See options' };
  }
  return {
    title: audio ? formatVoiceMemoName(audio) : text,
    detail: status === 'queued' ? 'Queued' : 'Finding tasks…',
  };
}

export function CaptureCard({ capture, onPress }) {
  const { colors } = useTheme();
  const { icon, color, background, border } = APPEARANCES[capture.status];
  const { title, detail } = describeCapture(capture);

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <Icon icon={icon} color={color} size={20} />
      <View style={styles.texts}>
        <Text variant="detailStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color={color} style={styles.detail}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 240,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  texts: { flexShrink: 1 },
  detail: { fontWeight: '600' },
});
