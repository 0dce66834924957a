import { formatDuration } from '../../domain/formatters';
import { describeError } from '../../utils/describeError';

const STORAGE_MESSAGE = "This phone couldn't save your sign-in. Free up some space and try again.";

const EMAIL_MESSAGES_BY_CODE = {
  email_taken: 'This e-mail address already has an account.',
  invalid_credentials: "That e-mail and password don't match. Check them, or reset your password.",
  invalid_request: "That doesn't look like an e-mail address. Check it for typos.",
  invalid_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
  service_not_configured: "Voice Do can't send e-mail right now. Try again later.",
  storage: STORAGE_MESSAGE,
};

const PROVIDERS = {
  apple: { name: 'Apple', accountName: 'your Apple Account' },
  google: { name: 'Google', accountName: 'a Google Account' },
};

function describeAuthError(error, messagesByCode) {
  if (error.retryAfterSec) {
    const delay = formatDuration(Math.ceil(error.retryAfterSec / 60));
    return `Too many tries for now. Try again in ${delay}.`;
  }
  return describeError(error, messagesByCode);
}

/** Returns the text for an error of sign-in, sign-up or password reset with an e-mail address. */
export function describeEmailError(error) {
  return describeAuthError(error, EMAIL_MESSAGES_BY_CODE);
}

/** Returns advice for an ApiError of the platform sign-in, or for `{ code }` with a failure reason. */
export function describePlatformError(error, provider) {
  const { name, accountName } = PROVIDERS[provider];
  const accountAdvice = `Check that this phone is signed in to ${accountName} and online, then try again.`;
  const unavailable = `Signing in with ${name} isn't available right now. Try again later, or use your e-mail.`;
  return describeAuthError(error, {
    deviceAccount: accountAdvice,
    invalid_identity_token: accountAdvice,
    network: "Couldn't connect to sign you in. Check that this phone is online, then try again.",
    playServices: 'Update or turn on Google Play services on this phone, then try again.',
    configuration: unavailable,
    identity_provider_unavailable: unavailable,
    service_not_configured: unavailable,
    storage: STORAGE_MESSAGE,
  });
}
