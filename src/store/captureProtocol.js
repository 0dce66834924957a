import { captureChanged, captureRemoved, selectCapture } from './captures';
import { receiveRecords } from './records';
import { selectHasAiConsent } from './session';
import { saveState } from './storage';

/** Statuses for which the same upload would be refused again. */
const REFUSAL_STATUSES = [400, 402, 403, 413, 415, 422];

const markFailed = (captureId, error) =>
  captureChanged({ captureId, changes: { status: 'failed', error } });

/** Deletes the audio of capture, once the state that no longer needs it is on disk. */
const deleteAudio =
  capture =>
  async (dispatch, getState, { adapters }) => {
    if (capture.audio) {
      await dispatch(saveState());
      await adapters.fileStore.deleteFile(capture.audio.fileName);
    }
  };

const receiveCapture = (capture, response) => async dispatch => {
  const { status, error = null, tasks } = response;
  const text = response.text?.trim() || capture.text;
  const changes = { status, error, text, taskIds: tasks.map(task => task.id), isUploaded: true };
  dispatch(receiveRecords('tasks', tasks));
  dispatch(captureChanged({ captureId: capture.id, changes }));
  if (text !== null) {
    await dispatch(deleteAudio(capture));
  }
};

const uploadCapture =
  capture =>
  async (dispatch, getState, { api, adapters: { fileStore } }) => {
    const { id, capturedAt, timezone, text, audio } = capture;
    if (!selectHasAiConsent(getState())) {
      dispatch(markFailed(id, 'consent_required'));
      return;
    }
    if (text === null && !(await fileStore.listFiles()).includes(audio.fileName)) {
      dispatch(markFailed(id, 'audio_unreadable'));
      return;
    }

    try {
      const response =
        text === null
          ? await api.createVoiceCapture({
              id,
              capturedAt,
              timezone,
              durationSec: audio.durationSec,
              audio: await fileStore.createUploadPart(audio.fileName),
            })
          : await api.createTextCapture({ id, capturedAt, timezone, text });
      await dispatch(receiveCapture(capture, response));
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) {
        throw error;
      }
      dispatch(markFailed(id, error.code));
    }
  };

const pollCapture =
  capture =>
  async (dispatch, getState, { api }) => {
    try {
      await dispatch(receiveCapture(capture, await api.getCapture(capture.id)));
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
      // The server purged it, so it may have made its tasks: only the user may send it again.
      dispatch(markFailed(capture.id, 'expired'));
    }
  };

const deleteCapture =
  capture =>
  async (dispatch, getState, { api }) => {
    await dispatch(deleteAudio(capture));
    try {
      await api.deleteCapture(capture.id);
    } catch (error) {
      if (error.status !== 404) {
        throw error;
      }
    }
    dispatch(captureRemoved(capture.id));
  };

/** Sends the next request that an unfinished or dismissed capture needs. Rejects if it is worth retrying. */
export const advanceCapture = captureId => (dispatch, getState) => {
  const capture = selectCapture(getState(), captureId);
  if (capture.isDismissed) {
    return dispatch(deleteCapture(capture));
  }
  return dispatch(capture.isUploaded ? pollCapture(capture) : uploadCapture(capture));
};
