import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { GUTTER, radii } from '../../theme/metrics';
import { HOUR_LABEL_WIDTH } from './timelineMetrics';

const DOT_SIZE = 10;

export function NowLine({ top }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.container, { top: top - DOT_SIZE / 2 }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: HOUR_LABEL_WIDTH - DOT_SIZE - 1,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.priorityHigh,
  },
  line: { flex: 1, height: 1.5, backgroundColor: colors.priorityHigh },
}));
