import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Appearance } from 'react-native';
import { selectAppearance } from '../store/preferences';

/** Applies the appearance preference to what the OS draws: system bars, menus, dialogs and sheets. */
export function useNativeAppearance(store) {
  const appearance = useSyncExternalStore(store.subscribe, () =>
    selectAppearance(store.getState()),
  );

  useEffect(() => {
    const applyScheme = () =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    applyScheme();
    // iOS stores the scheme on the window, which it may replace while the app is in the background.
    const subscription = AppState.addEventListener('change', applyScheme);
    return () => subscription.remove();
  }, [appearance]);
}
