import { createSlice } from '@reduxjs/toolkit';
import { ApiError, serializeError } from '../api/ApiError';
import { stateRestored } from './rootActions';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { error: null },
  reducers: {
    storageFailed(state, { payload: error }) {
      state.error = error;
    },
    storageRecovered(state) {
      state.error = null;
    },
  },
});

const { storageFailed, storageRecovered } = storageSlice.actions;

export const selectStorageError = state => state.storage.error;

/** Runs an operation on the device's storage, and keeps its failure in the state until one succeeds. */
export const accessStorage = operation => async (dispatch, getState) => {
  try {
    await operation();
  } catch (cause) {
    const error = new ApiError({ code: 'storage', message: cause.message });
    dispatch(storageFailed(serializeError(error)));
    throw error;
  }
  if (selectStorageError(getState())) {
    dispatch(storageRecovered());
  }
};

/** Resolves when the current state is on disk, and rejects if the write fails. */
export const saveState =
  () =>
  (dispatch, getState, { persistence }) =>
    dispatch(accessStorage(() => persistence.saveState(getState)));

/** Reads the stored state and the session token. A stored user without a token has expired. */
export const restoreState =
  () =>
  (dispatch, getState, { api, adapters, persistence }) =>
    dispatch(
      accessStorage(async () => {
        const [storedState, storedToken] = await Promise.all([
          persistence.loadState(),
          adapters.tokenStore.getToken(),
        ]);
        const { user } = storedState.session;
        // A token can lack its account: the iOS keychain outlives an uninstall.
        const token = user?.createdAt ? storedToken : null;
        api.setToken(token);
        const status = token ? 'signedIn' : 'signedOut';
        dispatch(stateRestored({ ...storedState, session: { user, status } }));
      }),
    );
