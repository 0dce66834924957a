import { zFeedLink, zUsage, zUser } from './generated/schemas';

const EXPORT_TIMEOUT_MS = 120_000;

/** @param {import('./httpClient').Request} sendRequest */
export function createAccountApi(sendRequest) {
  return {
    getAccount: () => sendRequest({ url: '/account', schema: zUser }),
    updateAccount: data => sendRequest({ method: 'PATCH', url: '/account', data, schema: zUser }),
    // Not parsed, since a schema would drop the fields that this version of the app does not know.
    exportAccount: () => sendRequest({ url: '/account/export', timeout: EXPORT_TIMEOUT_MS }),
    getUsage: () => sendRequest({ url: '/usage', schema: zUsage }),
    getFeedLink: () => sendRequest({ url: '/feed', schema: zFeedLink }),
    regenerateFeedLink: () =>
      sendRequest({ method: 'POST', url: '/feed/regenerate', schema: zFeedLink }),
  };
}
