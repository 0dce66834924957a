import { createAction, createSlice } from '@reduxjs/toolkit';
import { isUnreachableError } from '../api/ApiError';
import { syncFailed, syncSucceeded } from './syncState';

/** The server announced a change. The payload is the topic. */
export const topicChanged = createAction('connection/topicChanged');

/** The WebSocket failed to connect or dropped. */
export const socketClosed = createAction('connection/socketClosed');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    socketConnected(state) {
      state.isServerReachable = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(syncSucceeded, state => {
        state.isServerReachable = true;
      })
      .addCase(syncFailed, (state, { payload: error }) => {
        state.isServerReachable = !isUnreachableError(error);
      }),
});

export const { networkChanged, socketConnected } = connectionSlice.actions;
