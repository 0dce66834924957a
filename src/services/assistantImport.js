import { importNotes } from '../store/assistantNotes';
import { replyToNote, selectIsReplyDue } from '../store/assistantReplies';
import { selectIsSignedIn, selectUser } from '../store/session';
import { createRetryingJob } from './backoff';
import { combineStops, subscribeToForeground, subscribeToSelector } from './subscriptions';
import { waitUntil } from './waitUntil';

/**
 * Turns the notes that the voice assistant saved into captures, and replies to each once.
 * Notes carry no user id. A note belongs to the owner of the device's data, also during an expired
 * session, and is deleted before that data. Without an owner, it waits for the next sign-in.
 */
export function startAssistantImport({ store, adapters: { assistantQueue, lifecycle } }) {
  const handledNoteIds = new Set();

  async function replyWhenDue(noteId) {
    handledNoteIds.add(noteId);
    await waitUntil(store, state => selectIsReplyDue(state, noteId));
    await store.dispatch(replyToNote(noteId));
  }

  const job = createRetryingJob(async () => {
    const notes = await assistantQueue.listNotes();
    if (notes.length > 0 && selectUser(store.getState())) {
      await store.dispatch(importNotes(notes));
    }
    // Not awaited, so that a slow capture does not delay the next note.
    notes.filter(({ id }) => !handledNoteIds.has(id)).forEach(({ id }) => replyWhenDue(id));
  });

  const stop = combineStops([
    job.stop,
    assistantQueue.subscribe(job.restart),
    subscribeToForeground(lifecycle, job.restart),
    subscribeToSelector(store, selectIsSignedIn, job.restart),
  ]);
  job.requestRun();
  return stop;
}
