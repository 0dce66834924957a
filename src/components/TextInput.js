import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE } from '../context/MaxFontScaleContext';
import { useTheme } from '../context/ThemeContext';
import { typography } from '../theme/typography';

/** An undecorated text input in a typography variant and the theme's colors. */
export function TextInput({ variant = 'body', color = 'text', style, ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[
        typography[variant],
        styles.input,
        props.multiline ? styles.multiline : styles.singleLine,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { textAlignVertical: 'top' },
  // iOS draws single-line text off center when lineHeight is set.
  singleLine: { lineHeight: undefined },
});
