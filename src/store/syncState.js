import { createSlice } from '@reduxjs/toolkit';
import { batchPushed } from './recordsReducer';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    clockOffsetMs: 0,
    error: null,
    hasLostData: false,
    /** The rejected records, as `{ collection, record, code }` by record id. */
    byId: {},
  },
  reducers: {
    /**
     * The server read its clock between sentAtMs and receivedAtMs, which bounds the offset. An
     * offset within the bounds is kept, so a slow response never replaces a better measurement.
     */
    serverTimeReceived(state, { payload: { serverTimeMs, sentAtMs, receivedAtMs } }) {
      state.clockOffsetMs = Math.max(
        serverTimeMs - receivedAtMs,
        Math.min(state.clockOffsetMs, serverTimeMs - sentAtMs),
      );
    },
    syncSucceeded(state) {
      state.error = null;
    },
    syncFailed(state, { payload: error }) {
      state.error = error;
    },
    dismissRejectedRecord(state, { payload: id }) {
      delete state.byId[id];
    },
    dismissDataLoss(state) {
      state.hasLostData = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(batchPushed, (state, { payload: { collection, rejections } }) => {
      for (const { record, code } of rejections) {
        if (!record.deleted) {
          state.byId[record.id] = { collection, record, code };
        }
      }
    }),
});

export const {
  serverTimeReceived,
  syncSucceeded,
  syncFailed,
  dismissRejectedRecord,
  dismissDataLoss,
} = syncSlice.actions;

export const selectClockOffsetMs = state => state.sync.clockOffsetMs;
