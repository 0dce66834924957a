const EXPORT_TIMEOUT_MS = 120_000;

/** @param {import('./httpClient').Request} sendRequest */
export function createAccountApi(sendRequest) {
  return {
    getAccount: () => sendRequest({ url: '/account' }),
    updateAccount: data => sendRequest({ method: 'PATCH', url: '/account', data }),
    exportAccount: () => sendRequest({ url: '/account/export', timeout: EXPORT_TIMEOUT_MS }),
    getUsage: () => sendRequest({ url: '/usage' }),
    getFeedLink: () => sendRequest({ url: '/feed' }),
    regenerateFeedLink: () => sendRequest({ method: 'POST', url: '/feed/regenerate' }),
  };
}
