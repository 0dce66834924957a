import { UNREACHABLE_PATH } from '../paths.mjs';

/**
 * While networkStatus is offline, fails the page's requests and WebSockets to apiBaseUrl with real
 * connection errors. Going offline also closes the open WebSockets.
 */
export function installNetworkSwitch(networkStatus, apiBaseUrl) {
  const apiSockets = new Set();
  const isApiUrl = url => String(url).replace(/^ws/, 'http').startsWith(apiBaseUrl);
  const routeUrl = url =>
    isApiUrl(url) && !networkStatus.isOnline() ? new URL(UNREACHABLE_PATH, url) : url;

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, routeUrl(url), ...options);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url, protocols) {
      super(routeUrl(url), protocols);
      if (isApiUrl(url)) {
        apiSockets.add(this);
        this.addEventListener('close', () => apiSockets.delete(this));
      }
    }
  };

  networkStatus.subscribe(isOnline => {
    if (!isOnline) {
      apiSockets.forEach(socket => socket.close());
    }
  });
}
