import { useTheme } from '../context/ThemeContext';

/** A decorative lucide icon in a theme color. */
export function Icon({ icon: LucideIcon, color = 'text', size = 20, ...props }) {
  const { colors } = useTheme();
  return <LucideIcon aria-hidden color={colors[color]} size={size} {...props} />;
}
