const PROGRESS_INTERVAL_MS = 100;

/** What the recorder "hears", in rotation, unless other words are set. */
const SAMPLE_MEMOS = [
  'buy milk tomorrow and call the plumber at 7pm',
  'set an alarm at 3pm to stretch',
  "remind me to renew the passport on Friday at 10am, it's urgent",
  'book the dentist next week and return the library books this weekend',
];

/** Returns a level from 0 to 1 that rises and falls like syllables within phrases. */
function computeSpeechLevel(durationMs) {
  return 0.1 + 0.85 * Math.abs(Math.sin(durationMs / 130) * Math.sin(durationMs / 710 + 1));
}

/**
 * Measures duration on the fake clock, so advancing the clock lengthens a recording.
 *
 * @implements {import('../../src/adapters/capture').Recorder}
 */
export class FakeRecorder {
  #state;
  #clock;
  #fileStore;
  #session = null;
  #startError = null;

  constructor(state, clock, fileStore) {
    this.#state = state;
    this.#clock = clock;
    this.#fileStore = fileStore;
  }

  start = async listeners => {
    if (this.#startError) {
      throw this.#startError;
    }
    if (this.#session) {
      throw new Error('start() was called during a recording');
    }
    const timer = setInterval(this.reportProgress, PROGRESS_INTERVAL_MS);
    this.#session = { listeners, timer, startedAt: this.#clock.now(), interruptedAt: null };
    this.#state.update({ isRecording: true });
  };

  stop = async () => {
    if (!this.#session) {
      throw new Error('stop() was called without a recording');
    }
    const recording = { words: this.getWords(), durationMs: this.#getDurationMs() };
    clearInterval(this.#session.timer);
    this.#session = null;
    const { spokenWords, sampleIndex } = this.#state.get();
    this.#state.update({
      isRecording: false,
      spokenWords: null,
      sampleIndex: spokenWords === null ? (sampleIndex + 1) % SAMPLE_MEMOS.length : sampleIndex,
    });
    return this.#fileStore.addRecording(recording);
  };

  isRecording = () => this.#session !== null;

  getWords = () => this.#state.get().spokenWords ?? SAMPLE_MEMOS[this.#state.get().sampleIndex];

  /** Sets the words of the next recording. An empty string is silence. */
  setWords = spokenWords => this.#state.update({ spokenWords });

  reportProgress = () => {
    const durationMs = this.#getDurationMs();
    const level = this.getWords() === '' ? 0 : computeSpeechLevel(durationMs);
    this.#session.listeners.onProgress({ level, durationMs });
  };

  /** Takes the microphone away, as an incoming call does. */
  interrupt = () => {
    clearInterval(this.#session.timer);
    this.#session.interruptedAt = this.#clock.now();
    this.#session.listeners.onInterrupt();
  };

  /** Makes start() reject with error until called with null. */
  setStartError = error => {
    this.#startError = error;
  };

  #getDurationMs = () =>
    (this.#session.interruptedAt ?? this.#clock.now()) - this.#session.startedAt;
}
