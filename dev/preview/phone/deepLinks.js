const toPath = url => url.replace('voicedo://', '/');

/** In a browser, React Navigation reads links from the page's URL rather than from the notifier. */
export function connectDeepLinks({ notifier, deviceState }) {
  const { initialUrl } = deviceState.get();
  if (initialUrl) {
    history.replaceState(null, '', toPath(initialUrl));
    deviceState.update({ initialUrl: null });
  }
  notifier.subscribeToPress(url => {
    history.pushState(null, '', toPath(url));
    dispatchEvent(new PopStateEvent('popstate'));
  });
}
