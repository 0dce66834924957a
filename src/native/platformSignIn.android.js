import {
  GoogleSignin,
  GoogleSigninButton,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

/** The numbers are Google's NETWORK_ERROR, INTERNAL_ERROR, DEVELOPER_ERROR and SIGN_IN_FAILED. */
const REASONS_BY_CODE = {
  7: 'network',
  8: 'network',
  10: 'configuration',
  12500: 'configuration',
  [statusCodes.PLAY_SERVICES_NOT_AVAILABLE]: 'playServices',
};

function SignInButton({ onPress, isDark }) {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDark ? GoogleSigninButton.Color.Dark : GoogleSigninButton.Color.Light}
      onPress={onPress}
      style={styles.button}
    />
  );
}

async function signIn(webClientId) {
  try {
    GoogleSignin.configure({ webClientId });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return { status: 'cancelled' };
    }
    // The session is our own. Ending Google's makes the next sign-in offer every account again.
    await GoogleSignin.signOut();
    const credential = { provider: 'google', identityToken: response.data.idToken };
    return { status: 'success', credential };
  } catch (error) {
    if (error.code === statusCodes.IN_PROGRESS) {
      return { status: 'cancelled' };
    }
    return { status: 'failed', reason: REASONS_BY_CODE[error.code] ?? 'deviceAccount' };
  }
}

/** @returns {import('../adapters/account').PlatformSignIn} */
export function createPlatformSignIn({ googleWebClientId }) {
  return {
    provider: googleWebClientId ? 'google' : null,
    SignInButton,
    signIn: () => signIn(googleWebClientId),
  };
}

const styles = StyleSheet.create({
  button: { height: 56, width: '100%' },
});
