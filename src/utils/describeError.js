const MESSAGES_BY_CODE = {
  network: "Can't reach Voice Do. Check your connection and try again.",
  timeout: 'Voice Do took too long to answer. Try again.',
};

/**
 * Returns the text that the user sees for error.
 * @param {{ status?: number, code?: string }} error
 * @param {Record<string, string>} [messagesByCode] Text for the error codes of one feature.
 */
export function describeError(error, messagesByCode = {}) {
  const message = messagesByCode[error.code] ?? MESSAGES_BY_CODE[error.code];
  if (message) {
    return message;
  }
  return error.status === 429
    ? 'Too many tries for now. Wait a little, then try again.'
    : 'Something went wrong. Try again in a moment.';
}
