import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'inset', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  link: { foreground: 'accent' },
  mutedLink: { foreground: 'textMuted' },
  dangerLink: { foreground: 'danger' },
};

/** While isLoading, the button shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        background && !isCompact && styles.tall,
        background ? { backgroundColor: colors[background] } : styles.link,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  tall: { minHeight: 52 },
  link: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
