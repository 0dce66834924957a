import { describeError } from '../utils/describeError';

/** React Native's URL class reads the "@" of a path such as /@author as the end of a user name. */
const WEB_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#\s]+)/i;

const REASONS_BY_ERROR_CODE = {
  no_sources: 'The web search found nothing to go on. A more specific task title may help.',
  search_unavailable: "The web search isn't answering. Try again in a moment.",
  ai_unavailable: "The AI service isn't answering. Try again in a moment.",
  ai_invalid_output: "The AI service didn't give a usable answer. Try again.",
  ai_refused: "The AI service won't research this task. Rewording it may help.",
  service_not_configured: "Research isn't set up on this server yet.",
  not_found: "This task isn't in your account. It may have been deleted on another device.",
  storage: 'Your phone is out of storage. Free some up, then try again.',
};

/** After these errors the server may still finish the run. */
const UNANSWERED_ERROR_CODES = [
  'network',
  'timeout',
  'interrupted',
  'cancelled',
  'invalid_response',
];

/** Returns the sources that have an http or https URL, each with its host. */
export function listWebSources(sources) {
  return sources.flatMap(({ title, url }) => {
    const host = WEB_URL_PATTERN.exec(url)?.[1].toLowerCase();
    return host ? [{ title: title.trim() || host, url, host }] : [];
  });
}

/** Returns the `{ title, message }` that the user sees for the error of a research request. */
export function describeResearchFailure(error) {
  if (UNANSWERED_ERROR_CODES.includes(error.code)) {
    return {
      title: 'Research was interrupted',
      message:
        'The connection dropped. If it still finishes, the result will appear here. Only a finished run counts, and a retry never counts twice.',
    };
  }
  return {
    title: "Research didn't finish",
    message: `${describeError(error, REASONS_BY_ERROR_CODE)} This run wasn't counted.`,
  };
}
