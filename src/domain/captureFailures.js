const AI_FAILURE = {
  title: "Couldn't add tasks",
  message: "The AI service didn't give a usable answer. Try again in a moment.",
};

const FAILURES_BY_CODE = {
  no_speech: {
    title: 'No speech heard',
    message: 'The recording seems to be silent. Try a new one, closer to the microphone.',
  },
  no_tasks: {
    title: 'No task found',
    message: "Nothing in this note looked like a task. It didn't count toward your monthly limit.",
  },
  too_many_tasks: {
    title: 'Too many tasks',
    message: 'One note can hold up to 100 tasks. Split it into shorter notes.',
  },
  task_limit_reached: {
    title: 'Your list is full',
    message: 'Delete some tasks you no longer need, then try again.',
  },
  quota_reached: {
    title: 'Monthly limit reached',
    message: "You've used this month's free captures. Upgrade, or try again after they reset.",
  },
  consent_required: {
    title: 'AI features are off',
    message: 'This note is kept on your phone. Retry to turn AI features on and send it.',
  },
  audio_unreadable: {
    title: "Couldn't read the recording",
    message: 'The audio is damaged or missing. Record it again, or type it.',
  },
  service_not_configured: {
    title: "Voice memos aren't available",
    message: "This server can't write out recordings yet. Typed notes still work.",
  },
  expired: {
    title: 'This note expired',
    message: 'Its tasks may already be in your list. If they are missing, try again.',
  },
  ai_unavailable: AI_FAILURE,
  ai_refused: AI_FAILURE,
  ai_invalid_output: AI_FAILURE,
};

const UNKNOWN_FAILURE = {
  title: "Couldn't add tasks",
  message: 'Something went wrong with this note. Try again in a moment.',
};

/** Returns the `{ title, message }` that the user sees for the error code of a capture. */
export function describeCaptureFailure(errorCode) {
  return FAILURES_BY_CODE[errorCode] ?? UNKNOWN_FAILURE;
}
