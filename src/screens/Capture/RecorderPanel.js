import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimer } from '../../domain/formatters';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';
import { LevelMeter } from './LevelMeter';
import { MAX_RECORDING_MS } from './useRecorder';

const COUNTDOWN_SEC = 15;

export function RecorderPanel({ recorder, isHeld, onStop, onDiscard, onType }) {
  const styles = useStyles();
  const remainingSec = Math.max(0, Math.ceil((MAX_RECORDING_MS - recorder.durationMs) / 1000));
  const isNearLimit = remainingSec <= COUNTDOWN_SEC;
  const isRecording = recorder.status === 'recording';

  return (
    <>
      <View style={styles.readout}>
        <View style={styles.status}>
          {isRecording && <View style={styles.recordingDot} />}
          <Text variant="label" color={isRecording ? 'danger' : 'textMuted'}>
            {isRecording ? 'Recording' : 'Getting ready'}
          </Text>
        </View>
        <Text role="timer" variant="timer" maxFontSizeMultiplier={1.2}>
          {formatTimer(recorder.durationMs / 1000)}
        </Text>
        <Text variant="detail" color={isNearLimit ? 'warning' : 'textMuted'}>
          {isNearLimit ? `Saves in ${remainingSec} s` : 'Up to 2 minutes'}
        </Text>
      </View>
      <LevelMeter levels={recorder.levels} />
      <Text color="textMuted" align="center">
        Say everything at once.{' '}
        {isHeld ? "Let go when you're done." : 'Dates, times and alarms are picked up for you.'}
      </Text>
      <View style={styles.controls}>
        <IconButton icon={X} label="Discard recording" onPress={onDiscard} style={styles.side} />
        <Touchable aria-label="Stop and save" onPress={onStop} style={styles.stopButton}>
          <View style={styles.stopSymbol} />
        </Touchable>
        <IconButton icon={Keyboard} label="Type instead" onPress={onType} style={styles.side} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  readout: { alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  recordingDot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.priorityHigh },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 10,
  },
  side: { width: 52, height: 52 },
  stopButton: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 10px ${colors.accentTint}`,
  },
  stopSymbol: { width: 26, height: 26, borderRadius: 7, backgroundColor: colors.onAccent },
}));
