import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createPlatformSignIn as createGoogleSignIn } from '../../src/native/platformSignIn.android';
import { createPlatformSignIn as createAppleSignIn } from '../../src/native/platformSignIn.ios';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure() {}, hasPlayServices() {}, signIn: jest.fn(), signOut() {} },
  statusCodes: {
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  },
}));

describe('Apple', () => {
  const performRequest = jest.spyOn(appleAuth, 'performRequest');

  test('success gives the token, the raw nonce and the authorization code', async () => {
    const fields = { identityToken: 'jwt', nonce: 'raw', authorizationCode: 'code' };
    performRequest.mockResolvedValue({ ...fields, email: 'user@example.com' });

    expect(await createAppleSignIn().signIn()).toEqual({
      status: 'success',
      credential: { provider: 'apple', ...fields },
    });
  });

  test.each([
    ['1000', { status: 'failed', reason: 'deviceAccount' }],
    ['1001', { status: 'cancelled' }],
    ['1004', { status: 'failed', reason: 'network' }],
  ])('error %s gives %j', async (code, expectedResult) => {
    performRequest.mockRejectedValue({ code });

    expect(await createAppleSignIn().signIn()).toEqual(expectedResult);
  });
});

describe('Google', () => {
  const { signIn } = createGoogleSignIn({ googleWebClientId: 'client-1' });

  test('a build with no client id has no provider', () => {
    expect(createGoogleSignIn({ googleWebClientId: '' }).provider).toBeNull();
  });

  test('success gives the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });

    expect((await signIn()).credential).toEqual({ provider: 'google', identityToken: 'jwt' });
  });

  test('dismissing the account chooser is a cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await signIn()).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['7', 'network'],
    ['10', 'configuration'],
    ['PLAY_SERVICES_NOT_AVAILABLE', 'playServices'],
    ['5', 'deviceAccount'],
  ])('error %s has the reason %s', async (code, reason) => {
    GoogleSignin.signIn.mockRejectedValue({ code });

    expect(await signIn()).toEqual({ status: 'failed', reason });
  });
});
