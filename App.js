import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { RuntimeContext } from './src/context/RuntimeContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { createLinking } from './src/navigation/linking';
import { RootNavigation } from './src/navigation/RootNavigation';

/** @param {{ runtime: ReturnType<typeof import('./src/runtime').createRuntime> }} props */
export function App({ runtime }) {
  // Above the error boundary, so that Restart does not deliver the launch URL again.
  const linking = useMemo(() => createLinking(runtime), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ErrorBoundary>
                <RootNavigation linking={linking} />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
