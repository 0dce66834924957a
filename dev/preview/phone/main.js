/** The preview's counterpart of index.js: it hands the fakes to the real runtime and App. */
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { App } from '../../../App';
import { ThemeProvider } from '../../../src/context/ThemeContext';
import { createRuntime } from '../../../src/runtime';
import { signIn } from '../../../src/store/session';
import { API_PATH } from '../paths.mjs';
import { createPreviewAdapters } from './createPreviewAdapters';
import { connectDeepLinks } from './deepLinks';
import { suppressClicksAfterDrags } from './dragClicks';
import { installNetworkSwitch } from './networkSwitch';
import { SystemUi } from './SystemUi';

const adapters = createPreviewAdapters();
const apiBaseUrl = location.origin + API_PATH;
installNetworkSwitch(adapters.networkStatus, apiBaseUrl);
connectDeepLinks(adapters);
suppressClicksAfterDrags();

const runtime = createRuntime({
  adapters,
  apiBaseUrl,
  legalUrls: {
    terms: 'https://voicedo.example/terms',
    privacy: 'https://voicedo.example/privacy',
  },
});
runtime.start();

// The panel, the browser tests and the benchmarks reach the fakes through this global.
window.phone = {
  adapters,
  runtime,
  signIn: credentials => runtime.store.dispatch(signIn(credentials)),
};

createRoot(document.getElementById('app')).render(<App runtime={runtime} />);
createRoot(document.getElementById('system')).render(
  <Provider store={runtime.store}>
    <ThemeProvider>
      <SystemUi adapters={adapters} />
    </ThemeProvider>
  </Provider>,
);
