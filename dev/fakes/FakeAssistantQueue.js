import { Emitter } from './Emitter';

/** @implements {import('../../src/adapters/capture').AssistantQueue} */
export class FakeAssistantQueue {
  #state;
  #clock;
  #savedNotes = new Emitter();

  constructor(state, clock) {
    this.#state = state;
    this.#clock = clock;
  }

  subscribe = this.#savedNotes.subscribe;

  listNotes = async () => this.#state.get().assistantNotes;

  deleteNote = async noteId =>
    this.#state.removeWhere('assistantNotes', note => note.id === noteId);

  sendReply = (noteId, reply) => this.#state.append('assistantReplies', { noteId, reply });

  /** Saves a note as the voice assistant does, and returns it. */
  dictate = text => {
    const note = {
      id: crypto.randomUUID(),
      text,
      capturedAt: new Date(this.#clock.now()).toISOString(),
      timezone: this.#clock.getTimezone(),
    };
    this.#state.append('assistantNotes', note);
    this.#savedNotes.emit();
    return note;
  };

  listReplies = () => this.#state.get().assistantReplies;
}
