import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { darkTheme, lightTheme } from '../theme/themes';

/**
 * Builds a style sheet for each theme and returns a hook that selects the current one.
 * @param {(theme: import('../theme/themes').Theme) => object} defineStyles
 */
export function createStyleHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
