import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createBillingApi } from './billing';
import { createCapturesApi } from './captures';
import { createHttpClient } from './httpClient';
import { createPlansApi } from './plans';
import { createResearchApi } from './research';
import { createSessionClient } from './sessionClient';
import { createSocketApi } from './socket';
import { createSyncApi } from './sync';

/**
 * @typedef {object} Transport Each member defaults to the platform's own.
 * @property {import('axios').AxiosAdapter} [httpAdapter]
 * @property {(url: string) => WebSocket} [createSocket]
 */

/** Returns one function per endpoint, and `getToken` and `setToken` for the session token. */
export function createApi({ apiBaseUrl, networkStatus, onUnauthorized, transport = {} }) {
  const { httpAdapter, createSocket = url => new WebSocket(url) } = transport;
  const sendRequest = createHttpClient({ apiBaseUrl, networkStatus, httpAdapter });
  const { sendSessionRequest, getToken, setToken } = createSessionClient({
    sendRequest,
    onUnauthorized,
  });

  return {
    getToken,
    setToken,
    ...createAuthApi(sendRequest),
    ...createAccountApi(sendSessionRequest),
    ...createBillingApi(sendSessionRequest),
    ...createCapturesApi(sendSessionRequest),
    ...createPlansApi(sendSessionRequest),
    ...createResearchApi(sendSessionRequest),
    ...createSyncApi(sendSessionRequest),
    ...createSocketApi({ apiBaseUrl, createSocket, getToken, onUnauthorized }),
  };
}
