import { buildAuthHeaders } from './sessionClient';

/** @param {import('./httpClient').Request} sendRequest Sends no session token. */
export function createAuthApi(sendRequest) {
  const startSession = (url, data) => sendRequest({ method: 'POST', url, data });

  return {
    signUp: data => startSession('/auth/signup', data),
    signIn: data => startSession('/auth/login', data),
    signInWithPlatform: data => startSession('/auth/platform', data),
    revokeToken: token =>
      sendRequest({ method: 'POST', url: '/auth/logout', headers: buildAuthHeaders(token) }),
    requestPasswordReset: data => sendRequest({ method: 'POST', url: '/auth/reset/request', data }),
    confirmPasswordReset: data => sendRequest({ method: 'POST', url: '/auth/reset/confirm', data }),
  };
}
