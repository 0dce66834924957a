import { createSelector, createSlice } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid';
import { zCaptureText } from '../api/generated/schemas';

export const MAX_NOTE_LENGTH = zCaptureText.maxLength;

/**
 * @typedef {object} LocalCapture
 * @property {string} id
 * @property {string | null} text The typed note, or the transcript once it exists.
 * @property {{ fileName: string, durationSec: number } | null} audio
 * @property {string} capturedAt
 * @property {string} timezone
 * @property {'queued' | 'processing' | 'done' | 'failed'} status
 * @property {string | null} error The error code of a failed capture.
 * @property {string[]} taskIds In spoken order.
 * @property {boolean} isUploaded
 * @property {boolean} isDismissed Hidden, and waiting to be deleted from the server.
 */

export const capturesSlice = createSlice({
  name: 'captures',
  initialState: { byId: {}, draftText: '' },
  reducers: {
    captureQueued(state, { payload: capture }) {
      state.byId[capture.id] ??= {
        text: null,
        audio: null,
        status: 'queued',
        error: null,
        taskIds: [],
        isUploaded: false,
        isDismissed: false,
        ...capture,
      };
    },
    captureChanged(state, { payload: { captureId, changes } }) {
      if (state.byId[captureId]) {
        Object.assign(state.byId[captureId], changes);
      }
    },
    captureRemoved(state, { payload: captureId }) {
      delete state.byId[captureId];
    },
    draftTextChanged(state, { payload: text }) {
      state.draftText = text;
    },
  },
});

export const { captureChanged, captureQueued, captureRemoved, draftTextChanged } =
  capturesSlice.actions;

export const isCaptureUnfinished = ({ status }) => status === 'queued' || status === 'processing';

/** @returns {LocalCapture | undefined} */
export const selectCapture = (state, captureId) => state.captures.byId[captureId];

export const selectAllCaptures = createSelector([state => state.captures.byId], capturesById =>
  Object.values(capturesById).sort(
    (left, right) => Date.parse(right.capturedAt) - Date.parse(left.capturedAt),
  ),
);

/** Returns the captures that the user has not dismissed, newest first. */
export const selectCaptures = createSelector([selectAllCaptures], captures =>
  captures.filter(capture => !capture.isDismissed),
);

export const selectUnfinishedCaptures = createSelector([selectCaptures], captures =>
  captures.filter(isCaptureUnfinished),
);

/** Returns the text of the note sheet that has not been submitted yet. */
export const selectDraftText = state => state.captures.draftText;

/** @param {Pick<LocalCapture, 'text'> | Pick<LocalCapture, 'audio'>} content */
export const queueCapture =
  content =>
  (dispatch, getState, { adapters: { clock } }) => {
    const capturedAt = new Date(clock.now()).toISOString();
    dispatch(
      captureQueued({ id: nanoid(), capturedAt, timezone: clock.getTimezone(), ...content }),
    );
  };

export const retryCapture = captureId =>
  captureChanged({ captureId, changes: { status: 'queued', error: null, isUploaded: false } });

export const dismissCapture = captureId =>
  captureChanged({ captureId, changes: { isDismissed: true } });
