const DEVELOPMENT_API_PORT = 8080;

/** Returns the API address on the machine that served bundleUrl. */
function getDevelopmentApiUrl(bundleUrl) {
  const host = bundleUrl.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1];
  if (!host) {
    throw new Error(`VOICE_DO_API_BASE_URL is unset and bundleUrl (${bundleUrl}) is not Metro's`);
  }
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

/**
 * Combines the settings of the native build with the URL that the JavaScript bundle was loaded from.
 * A setting that the build left out is ''. A release build always has all three URLs.
 */
export function resolveAppConfig(buildSettings, bundleUrl) {
  return {
    apiBaseUrl: buildSettings.apiBaseUrl.replace(/\/+$/, '') || getDevelopmentApiUrl(bundleUrl),
    googleWebClientId: buildSettings.googleWebClientId,
    legalUrls: { terms: buildSettings.termsUrl, privacy: buildSettings.privacyUrl },
  };
}
