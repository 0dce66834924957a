import { zSignInResponse } from './generated/schemas';
import { buildAuthHeaders } from './sessionClient';

/**
 * The calls that start or end a session. They outlive it, so they take its token as a parameter.
 *
 * @param {import('./httpClient').Request} sendRequest
 */
export function createAuthApi(sendRequest) {
  const startSession = (url, data) =>
    sendRequest({ method: 'POST', url, data, schema: zSignInResponse });

  return {
    signUp: data => startSession('/auth/signup', data),
    signIn: data => startSession('/auth/login', data),
    signInWithPlatform: data => startSession('/auth/platform', data),
    revokeToken: token =>
      sendRequest({ method: 'POST', url: '/auth/logout', headers: buildAuthHeaders(token) }),
    deleteAccount: token =>
      sendRequest({ method: 'DELETE', url: '/account', headers: buildAuthHeaders(token) }),
    requestPasswordReset: data => sendRequest({ method: 'POST', url: '/auth/reset/request', data }),
    confirmPasswordReset: data => sendRequest({ method: 'POST', url: '/auth/reset/confirm', data }),
  };
}
