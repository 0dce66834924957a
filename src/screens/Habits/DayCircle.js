import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../hooks/createStyleHook';
import { radii } from '../../theme/metrics';

const TEXT_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  outlined: 'text',
  neutral: 'text',
  plain: 'textMuted',
};

/** @param {{ variant: keyof typeof TEXT_COLORS, label?: string, size?: number }} props */
export function DayCircle({ variant, label, size = 34 }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
      <Text variant="bodyStrong" color={TEXT_COLORS[variant]} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  outlined: { borderColor: colors.control, borderStyle: 'dashed' },
  neutral: { backgroundColor: colors.inset },
}));
