import { removeInvalidCharacters } from '../utils/removeInvalidCharacters';
import { captureQueued } from './captures';
import { accessStorage, saveState } from './storage';

const deleteNotes = (assistantQueue, notes) =>
  Promise.all(notes.map(note => assistantQueue.deleteNote(note.id)));

/**
 * Queues each note as a capture with the note's id, so importing a note again adds nothing.
 * A note is deleted only after its capture is on disk.
 */
export const importNotes =
  notes =>
  async (dispatch, getState, { adapters: { assistantQueue } }) => {
    for (const { id, text, capturedAt, timezone } of notes) {
      dispatch(captureQueued({ id, text: removeInvalidCharacters(text), capturedAt, timezone }));
    }
    await dispatch(saveState());
    await deleteNotes(assistantQueue, notes);
  };

/**
 * Notes carry no user id, so this must succeed before their owner's data is cleared: a note that
 * outlived that data would be imported by the next account.
 */
export const deleteAllNotes =
  () =>
  (dispatch, getState, { adapters: { assistantQueue } }) =>
    dispatch(
      accessStorage(async () => deleteNotes(assistantQueue, await assistantQueue.listNotes())),
    );
