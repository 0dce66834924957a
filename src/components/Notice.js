import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TOUCH_TARGET, radii } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: Info, foreground: 'textMuted', background: 'inset' },
  success: { icon: CircleCheck, foreground: 'success', background: 'successTint' },
  warning: { icon: TriangleAlert, foreground: 'warning', background: 'warningTint' },
  danger: { icon: CircleAlert, foreground: 'danger', background: 'dangerTint' },
};

/** An inline message with an optional action. */
export function Notice({ tone = 'info', icon, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const { icon: toneIcon, foreground, background } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? toneIcon} color={foreground} size={18} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="detail"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {actionLabel ? (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="detailStrong" color={tone === 'info' ? 'accent' : foreground}>
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 12, fontWeight: '500' },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
