// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { useEffect } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { readAppConfig } from './src/native/readAppConfig';
import { useNativeAppearance } from './src/native/useNativeAppearance';
import { createRuntime } from './src/runtime';

const { apiBaseUrl, googleWebClientId, legalUrls } = readAppConfig();
const adapters = createNativeAdapters({ googleWebClientId });
const runtime = createRuntime({ adapters, apiBaseUrl, legalUrls });

// Siri and a time zone change run this file with no view, so the services cannot wait for one.
runtime.start();

/** iOS passes pendingUrl when a link opens the app after Siri has already started JavaScript. */
function Root({ pendingUrl }) {
  useNativeAppearance(runtime.store);

  useEffect(() => {
    if (pendingUrl) {
      Linking.openURL(pendingUrl);
    }
  }, [pendingUrl]);

  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
