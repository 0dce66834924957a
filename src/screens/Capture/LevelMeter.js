import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';

export const LEVEL_BAR_COUNT = 32;

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 80;

/** Draws the latest input levels (0 to 1) from left to right. */
export function LevelMeter({ levels }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {Array.from({ length: LEVEL_BAR_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < levels.length && styles.filledBar,
            { height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT + 8,
    paddingHorizontal: 16,
  },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.divider },
  filledBar: { backgroundColor: colors.accentGraphic },
}));
