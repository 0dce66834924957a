import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../store/preferences';
import { darkTheme, lightTheme } from '../theme/themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** @returns {import('../theme/themes').Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}
