import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useTheme } from '../context/ThemeContext';
import { typography } from '../theme/typography';

/** Text in a typography variant and a theme color. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
