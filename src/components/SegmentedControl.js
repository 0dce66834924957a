import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { TOUCH_TARGET, radii } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a few exclusive choices.
 * @param {{ label: string, labelsByValue: Record<string, string>, value: string }} props
 */
export function SegmentedControl({ label, labelsByValue, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(labelsByValue).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segmentValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {segmentLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.inset },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  selectedSegment: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
