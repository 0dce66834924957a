import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts';
import { billingSlice } from './billing';
import { capturesSlice } from './captures';
import { connectionSlice } from './connection';
import { permissionsSlice } from './permissions';
import { planningSlice } from './planning';
import { preferencesSlice } from './preferences';
import { reduceRecords } from './recordsReducer';
import { researchSlice } from './research';
import { stateRestored, userDataCleared } from './rootActions';
import { sessionSlice } from './session';
import { storageSlice } from './storage';
import { syncSlice } from './syncState';
import { usageSlice } from './usage';

const reduceSlices = combineSlices(
  alertsSlice,
  billingSlice,
  capturesSlice,
  connectionSlice,
  permissionsSlice,
  planningSlice,
  preferencesSlice,
  researchSlice,
  sessionSlice,
  storageSlice,
  syncSlice,
  usageSlice,
  { records: reduceRecords },
);

function mergeStoredState(state, storedState) {
  const mergedState = { ...state };
  for (const [sliceName, storedFields] of Object.entries(storedState)) {
    mergedState[sliceName] = { ...state[sliceName], ...storedFields };
  }
  return mergedState;
}

function getDeviceState({ connection, permissions, preferences, storage }) {
  return { connection, permissions, preferences, storage };
}

function reduceRoot(state, action) {
  if (stateRestored.match(action)) {
    return reduceSlices(mergeStoredState(state, action.payload), action);
  }
  return reduceSlices(userDataCleared.match(action) ? getDeviceState(state) : state, action);
}

/** Creates the store. Thunks receive extraArgument as their third parameter. */
export function createStore(extraArgument) {
  return configureStore({
    reducer: reduceRoot,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}
