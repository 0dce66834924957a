import { describeEmailError, describePlatformError } from '../../src/screens/Auth/authMessages';

test.each([
  ['apple', 'deviceAccount', /signed in to your Apple Account and online/],
  ['google', 'deviceAccount', /signed in to a Google Account and online/],
  ['apple', 'invalid_identity_token', /signed in to your Apple Account/],
  ['apple', 'network', /this phone is online/],
  ['google', 'playServices', /Google Play services/],
  ['google', 'configuration', /use your e-mail/],
  ['apple', 'identity_provider_unavailable', /use your e-mail/],
  ['apple', 'service_not_configured', /use your e-mail/],
])('the %s failure %s gives advice', (provider, code, expectedAdvice) => {
  expect(describePlatformError({ code }, provider)).toMatch(expectedAdvice);
});

test('an unknown platform error shows neither its code nor its message', () => {
  const error = { code: '12501', message: 'ApiException: 12501' };

  expect(describePlatformError(error, 'google')).not.toMatch(/12501/);
});

test('a rate limit names the delay, rounded up to minutes', () => {
  const error = { status: 429, code: 'rate_limited', retryAfterSec: 841 };

  expect(describeEmailError(error)).toBe('Too many tries for now. Try again in 15 min.');
});
