/** Drives the preview's phone page with Playwright. */
import { PHONE_PATH } from '../../dev/preview/paths.mjs';
import { DEVICE_STATE_KEY } from '../../dev/preview/savedState.mjs';
import { getTimestamp } from '../../dev/sampleData/dates.mjs';

const MORNING_TIME = '08:00';

/** Starts or restarts the app at its first screen. Storage and the fakes keep their state. */
export async function relaunchApp(page) {
  await page.goto(PHONE_PATH);
  await page.evaluate(() => window.phone.runtime.start());
}

/**
 * Starts the app on a new phone, in the morning of the real date, with every permission granted
 * and an empty calendar. options are those of createFakeAdapters, as JSON values.
 */
export async function launchApp(page, { now = getTimestamp(MORNING_TIME), ...options } = {}) {
  const state = {
    permissions: {},
    events: [],
    deviceAccountId: crypto.randomUUID(),
    clockTime: new Date(now).getTime(),
    ...options,
  };
  await page.addInitScript(
    ([key, initialState]) => {
      if (location.protocol === 'http:' && !localStorage.getItem(key)) {
        localStorage.setItem(key, JSON.stringify({ ...initialState, clockSetAt: Date.now() }));
      }
    },
    [DEVICE_STATE_KEY, state],
  );
  await relaunchApp(page);
}

/** Returns an object on which `fakes.clock.advance(1000)` calls that adapter method in the page. */
export function createFakesHandle(page) {
  const createAdapterHandle = adapterName =>
    new Proxy(
      {},
      {
        get:
          (_, methodName) =>
          (...args) =>
            page.evaluate(
              call => window.phone.adapters[call.adapterName][call.methodName](...call.args),
              { adapterName, methodName, args },
            ),
      },
    );
  // Without the exception for `then`, awaiting the handle would treat it as a promise.
  return new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : createAdapterHandle(name)) },
  );
}
