import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A decorative lucide icon in a theme color. */
export function Icon({ icon: LucideIcon, color = 'text', size = 20, style, ...props }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      size={size}
      style={StyleSheet.flatten([styles.icon, style])}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
