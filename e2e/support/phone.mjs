/** Drives the preview's phone page with Playwright. */
import { PHONE_PATH } from '../../dev/preview/paths.mjs';
import { DEVICE_STATE_KEY } from '../../dev/preview/savedState.mjs';
import { getTimestamp } from '../../dev/sampleData/dates.mjs';

const MORNING_TIME = '08:00';

/** Runs in the page before each load, and leaves the state of an earlier load alone. */
function seedDeviceState({ key, state }) {
  if (location.protocol === 'http:' && !localStorage.getItem(key)) {
    localStorage.setItem(key, JSON.stringify({ ...state, clockSetAt: Date.now() }));
  }
}

/** Starts or restarts the app at its first screen. Storage and the fakes keep their state. */
export async function relaunchApp(page) {
  await page.goto(PHONE_PATH);
  await page.evaluate(() => window.phone.runtime.start());
}

/**
 * Starts the app on a new phone, at 08:00 on the date getDate(), with every permission granted
 * and an empty calendar, and signs in to account if one is given. The other options are those of
 * createFakeAdapters, as JSON values; isOnline and initialUrl apply after the sign-in.
 */
export async function launchApp(
  page,
  {
    account,
    now = getTimestamp(MORNING_TIME),
    isOnline = true,
    initialUrl = null,
    ...options
  } = {},
) {
  await page.addInitScript(seedDeviceState, {
    key: DEVICE_STATE_KEY,
    state: {
      clockTime: new Date(now).getTime(),
      deviceAccountId: crypto.randomUUID(),
      events: [],
      permissions: {},
      ...options,
    },
  });
  await relaunchApp(page);
  if (account) {
    const { email, password } = account;
    await page.evaluate(credentials => window.phone.signIn(credentials), { email, password });
  }
  await createFakesHandle(page).deviceState.update({ isOnline, initialUrl });
  if (initialUrl) {
    await relaunchApp(page);
  }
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
