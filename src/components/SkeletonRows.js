import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../hooks/createStyleHook';
import { radii } from '../theme/metrics';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;
const LINE_WIDTHS = ['72%', '48%', '64%', '56%', '40%'];

/** Pulsing rows that stand for a list during its first load. */
export function SkeletonRows({ label, style }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[pulseStyle, style]}>
      <RowGroup>
        {LINE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  circle: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.divider },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.divider },
  shortLine: { width: '24%', height: 8 },
}));
