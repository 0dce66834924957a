const GATEWAY_STATUSES = [502, 503, 504];

/**
 * The one shape of a failed call. `code` is the server's error code, or one of the app's own:
 * `network` and `timeout` (no answer), `cancelled` (the session ended during the call),
 * `invalid_response` and `storage`.
 */
export class ApiError extends Error {
  constructor({ status = null, code, message, retryAfterSec = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Returns whether the server gave no answer; a proxy's error page does not count as one. */
export function isUnreachableError({ status, code }) {
  return (
    code === 'network' ||
    code === 'timeout' ||
    (code === 'invalid_response' && GATEWAY_STATUSES.includes(status))
  );
}

/** Returns the fields of error as a plain object for the store. */
export function serializeError({ status = null, code = 'unexpected', message }) {
  return { status, code, message };
}
