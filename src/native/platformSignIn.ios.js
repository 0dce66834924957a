import { AppleButton, appleAuth } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { radii } from '../theme/metrics';

function SignInButton({ onPress, isDark }) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radii.button}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

async function signIn() {
  try {
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    const credential = { provider: 'apple', identityToken, nonce, authorizationCode };
    return { status: 'success', credential };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return { status: 'cancelled' };
    }
    // UNKNOWN is how iOS reports an Apple Account that is missing or lacks two-factor authentication.
    const reason = error.code === appleAuth.Error.UNKNOWN ? 'deviceAccount' : 'network';
    return { status: 'failed', reason };
  }
}

/** @returns {import('../adapters/account').PlatformSignIn} */
export function createPlatformSignIn() {
  return { provider: 'apple', SignInButton, signIn };
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', height: 52 },
});
