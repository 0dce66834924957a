import { createSelector } from '@reduxjs/toolkit';
import { serializeError } from '../api/ApiError';
import { COLLECTIONS } from '../api/sync';
import { selectStorageError } from './storage';
import { pullCollection, pushCollection, selectUnsentRecords } from './syncProtocol';
import { syncFailed, syncSucceeded } from './syncState';

export { dismissDataLoss, dismissRejectedRecord } from './syncState';

/** Returns false without a network, and also while the server is unreachable. */
export const selectIsOnline = ({ connection }) =>
  connection.hasNetwork && connection.isServerReachable;

/** Returns false until this account's first pull has completed. */
export const selectHasLoaded = state =>
  COLLECTIONS.every(collection => state.records[collection].hasLoaded);

/** Returns the current storage or sync failure as `{ status, code, message }`, or null. */
export const selectSyncError = state => selectStorageError(state) ?? state.sync.error;

export const selectUnsentCount = state =>
  COLLECTIONS.reduce(
    (count, collection) => count + selectUnsentRecords(state, collection).length,
    0,
  );

/** Returns the edits that the server refused, as `{ collection, record, code }`, until dismissed. */
export const selectRejectedRecords = createSelector([state => state.sync.byId], Object.values);

/** Returns whether stored data was corrupt and may have held unsent edits, until dismissed. */
export const selectHasLostData = state => state.sync.hasLostData;

function selectIsPullDue(state, collection, pulledCollections) {
  return pulledCollections.includes(collection) || state.records[collection].cursor === null;
}

function selectDueCollections(state, pulledCollections) {
  return COLLECTIONS.filter(
    collection =>
      selectUnsentRecords(state, collection).length > 0 ||
      selectIsPullDue(state, collection, pulledCollections),
  );
}

const syncCollection = (collection, pulledCollections) => async (dispatch, getState) => {
  await dispatch(pushCollection(collection));
  if (selectIsPullDue(getState(), collection, pulledCollections)) {
    await dispatch(pullCollection(collection));
  }
};

/**
 * Pushes every unsent edit, then pulls pulledCollections. It waits for a sync in progress, and
 * rejects with the first failure after every collection has had its turn.
 */
export const syncNow =
  (pulledCollections = COLLECTIONS) =>
  (dispatch, getState, { syncQueue }) =>
    syncQueue.enqueue(async () => {
      const results = await Promise.allSettled(
        selectDueCollections(getState(), pulledCollections).map(collection =>
          dispatch(syncCollection(collection, pulledCollections)),
        ),
      );
      const error = results.find(({ status }) => status === 'rejected')?.reason;
      if (error) {
        if (error.code !== 'cancelled' && error.status !== 401) {
          dispatch(syncFailed(serializeError(error)));
        }
        throw error;
      }
      if (results.length > 0) {
        dispatch(syncSucceeded());
      }
    });
