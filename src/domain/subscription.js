import { DAY_MS } from './dates';

const MONTHS_PER_YEAR = 12;

/** Absorbs floating-point error, which would floor an exact 20% to 19%. */
const PERCENT_TOLERANCE = 1e-9;

/** The app store of each platform. */
export const APP_STORES = {
  ios: { name: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** The monthly quotas, in display order. noun is plural. */
export const QUOTAS = {
  captures: { label: 'Captures', noun: 'captures' },
  plans: { label: 'Day plans', noun: 'day plans' },
  research: { label: 'Research', noun: 'research runs' },
};

/**
 * Returns the percentage that the yearly product saves over twelve monthly payments, rounded down
 * so that it is never overstated. It is 0 if there is no saving or products lacks either one.
 *
 * @param {import('../adapters/account').Product[]} products
 */
export function computeYearlySavingPercent(products) {
  const monthly = products.find(product => product.period === 'month');
  const yearly = products.find(product => product.period === 'year');
  if (!monthly || !yearly) {
    return 0;
  }
  const percent = 100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR));
  return percent > 0 ? Math.floor(percent + PERCENT_TOLERANCE) : 0;
}

/** Returns the date on which the quotas of usage reset, or null if that is no later than now. */
export function getResetDate(usage, now) {
  const resetsAt = Date.parse(usage.resetsAt);
  // resetsAt starts a month in the account's time zone, so a day later is in that month in UTC.
  const month = new Date(resetsAt + DAY_MS).toISOString().slice(0, 7);
  return now < resetsAt ? `${month}-01` : null;
}
