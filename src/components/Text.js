import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typography } from '../theme/typography';

/** Text in a typography variant and a theme color. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
