import { createSlice } from '@reduxjs/toolkit';
import { deleteAllNotes } from './assistantNotes';
import { userDataCleared } from './rootActions';
import { accessStorage, saveState } from './storage';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', user: null },
  reducers: {
    sessionStarted: (state, { payload: user }) => ({ status: 'signedIn', user }),
    sessionExpired(state) {
      state.status = 'signedOut';
    },
    accountReceived(state, { payload: user }) {
      state.user = user;
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => ({ status: 'signedOut', user: null })),
});

const { sessionStarted, sessionExpired, accountReceived } = sessionSlice.actions;

/** @returns {'restoring' | 'signedOut' | 'signedIn'} */
export const selectSessionStatus = state => state.session.status;

export const selectIsSignedIn = state => selectSessionStatus(state) === 'signedIn';

/** Returns the owner of the data on this device, also while their session is expired. */
export const selectUser = state => state.session.user;

export const selectIsSessionExpired = state =>
  selectSessionStatus(state) === 'signedOut' && selectUser(state) !== null;

export const selectHasAiConsent = state => Boolean(selectUser(state)?.aiConsentAt);

const clearUserData =
  () =>
  async (dispatch, getState, { api }) => {
    await dispatch(deleteAllNotes());
    api.setToken(null);
    dispatch(userDataCleared());
  };

/** Signs in through api[endpointName]. The data of any other user is cleared. */
const startSession =
  (endpointName, credentials) =>
  async (dispatch, getState, { api, adapters }) => {
    const timezone = adapters.clock.getTimezone();
    const { token, user } = await api[endpointName]({ ...credentials, timezone });
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      await dispatch(clearUserData());
    }
    // Saved first, so that a crash cannot leave this token beside another user's data.
    await dispatch(saveState());
    await dispatch(accessStorage(() => adapters.tokenStore.setToken(token)));
    api.setToken(token);
    dispatch(sessionStarted(user));
    await dispatch(saveState());
  };

export const signUp = ({ email, password }) => startSession('signUp', { email, password });

export const signIn = ({ email, password }) => startSession('signIn', { email, password });

/** @param {import('../adapters/account').PlatformCredential} credential */
export const signInWithPlatform = credential => startSession('signInWithPlatform', credential);

/** Ends a session that the server refused, and keeps the user's data for their next sign-in. */
export const expireSession =
  () =>
  async (dispatch, getState, { api, adapters }) => {
    api.setToken(null);
    dispatch(sessionExpired());
    // If this fails, the server refuses the token again at the next launch.
    await Promise.allSettled([adapters.tokenStore.clearToken()]);
  };

/** Removes the token and the data that clearUserData left on disk. */
const clearStorage =
  () =>
  (dispatch, getState, { adapters }) =>
    Promise.all([
      dispatch(accessStorage(() => adapters.tokenStore.clearToken())),
      dispatch(saveState()),
    ]);

/** Clears the device. If the server is unreachable, its session ends by expiry instead. */
export const signOut =
  () =>
  async (dispatch, getState, { api }) => {
    const token = api.getToken();
    await dispatch(clearUserData());
    const revocation = Promise.allSettled(token ? [api.revokeToken(token)] : []);
    await dispatch(clearStorage());
    await revocation;
  };

export const deleteAccount =
  () =>
  async (dispatch, getState, { api }) => {
    const { id: userId } = selectUser(getState());
    await api.deleteAccount(api.getToken());
    if (selectUser(getState())?.id === userId) {
      await dispatch(clearUserData());
      await dispatch(clearStorage());
    }
  };

/** @param {{ aiConsent?: boolean, workStart?: string, workEnd?: string, timezone?: string }} changes */
export const updateAccount =
  changes =>
  async (dispatch, getState, { api }) => {
    dispatch(accountReceived(await api.updateAccount(changes)));
  };

export const refreshAccount =
  () =>
  async (dispatch, getState, { api }) => {
    const userBeforeRequest = selectUser(getState());
    const user = await api.getAccount();
    // An update that finished during the request may be newer than this response.
    if (selectUser(getState()) === userBeforeRequest) {
      dispatch(accountReceived(user));
    } else {
      await dispatch(refreshAccount());
    }
  };
