import { ApiError } from './ApiError';

/** Returns the request headers that authenticate as the session of token. */
export function buildAuthHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Holds the session token and sends requests with it. A request that outlives its session rejects
 * with the code `cancelled`, so that one account's response never reaches the next account.
 */
export function createSessionClient({ sendRequest, onUnauthorized }) {
  let session = null;

  function setToken(token) {
    session?.abortController.abort();
    session = token === null ? null : { token, abortController: new AbortController() };
  }

  function assertIsCurrent(requestSession) {
    if (requestSession === null || requestSession !== session) {
      throw new ApiError({ code: 'cancelled', message: 'The session of the request has ended' });
    }
  }

  /** @type {import('./httpClient').Request} */
  async function sendSessionRequest(options) {
    const requestSession = session;
    assertIsCurrent(requestSession);
    const body = await sendRequest({
      ...options,
      headers: { ...options.headers, ...buildAuthHeaders(requestSession.token) },
      signal: requestSession.abortController.signal,
    }).catch(error => {
      assertIsCurrent(requestSession);
      if (error.status === 401) {
        onUnauthorized();
      }
      throw error;
    });
    assertIsCurrent(requestSession);
    return body;
  }

  return { sendSessionRequest, setToken, getToken: () => session?.token ?? null };
}
