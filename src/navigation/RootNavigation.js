import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { AiAccessProvider } from '../screens/Access/AiAccessProvider';
import { AlertPermissionPrompt } from '../screens/Alerts/AlertPermissionPrompt';
import { CaptureProvider } from '../screens/Capture/CaptureProvider';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { selectSessionStatus } from '../store/session';
import { RootStack } from './RootStack';

function createNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.canvas },
  };
}

export function RootNavigation({ linking }) {
  const theme = useTheme();
  const sessionStatus = useSelector(selectSessionStatus);

  return (
    <>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {sessionStatus === 'restoring' ? (
        <LaunchScreen />
      ) : (
        // The key closes every toast and sheet, and reads a deferred link, when the session changes.
        <NavigationContainer
          key={sessionStatus}
          theme={createNavigationTheme(theme)}
          linking={linking}
          fallback={<LaunchScreen />}
        >
          <ToastProvider>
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
