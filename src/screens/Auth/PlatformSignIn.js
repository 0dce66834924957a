import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signInWithPlatform } from '../../store/session';
import { describePlatformError } from './authMessages';

/** The provider's own button above an "or" divider, or nothing in a build without a provider. */
export function PlatformSignIn() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { colors, isDark } = useTheme();
  const { platformSignIn } = useAdapters();
  const { provider, SignInButton } = platformSignIn;

  const signIn = useAsyncAction(async () => {
    const { status, credential, reason } = await platformSignIn.signIn();
    if (status === 'failed') {
      throw Object.assign(new Error(`${provider} sign-in failed: ${reason}`), { code: reason });
    }
    if (status === 'success') {
      await dispatch(signInWithPlatform(credential));
    }
  });

  if (!provider) {
    return null;
  }
  return (
    <>
      <SignInButton isDark={isDark} onPress={signIn.run} />
      {signIn.error && (
        <Notice tone="danger" message={describePlatformError(signIn.error, provider)} />
      )}
      <View style={styles.divider}>
        <View style={styles.line} />
        {signIn.isRunning ? (
          <ActivityIndicator aria-label="Signing in" color={colors.accent} />
        ) : (
          <Text variant="detail" color="textMuted">
            or
          </Text>
        )}
        <View style={styles.line} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 20 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
