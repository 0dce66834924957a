import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { useAdapters } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { AiAccessProvider } from '../screens/Access/AiAccessProvider';
import { AlertPermissionPrompt } from '../screens/Alerts/AlertPermissionPrompt';
import { CaptureProvider } from '../screens/Capture/CaptureProvider';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { selectSessionStatus } from '../store/session';
import { createLinking } from './linking';
import { RootStack } from './RootStack';

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.canvas },
  };
}

export function RootNavigation() {
  const theme = useTheme();
  const { notifier } = useAdapters();
  const sessionStatus = useSelector(selectSessionStatus);
  const linking = useMemo(() => createLinking(notifier), [notifier]);

  return (
    <>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {sessionStatus === 'restoring' ? (
        <LaunchScreen />
      ) : (
        <NavigationContainer
          theme={createNavigationTheme(theme)}
          linking={linking}
          fallback={<LaunchScreen />}
        >
          {/* The key closes every toast and sheet when a session starts or ends. */}
          <ToastProvider key={sessionStatus}>
            <AiAccessProvider>
              <CaptureProvider>
                <RootStack />
              </CaptureProvider>
            </AiAccessProvider>
          </ToastProvider>
          {sessionStatus === 'signedIn' && <AlertPermissionPrompt />}
        </NavigationContainer>
      )}
    </>
  );
}
