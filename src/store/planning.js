import { createSlice } from '@reduxjs/toolkit';

/** The user's choices for the next draft. It is not persisted, since event keys hold titles. */
export const planningSlice = createSlice({
  name: 'planning',
  initialState: {
    hoursByDate: {},
    excludedEventKeys: [],
    /** `{ id, fingerprint }` of a generation request that has had no answer. */
    pendingRequest: null,
  },
  reducers: {
    hoursChosen(state, { payload: { date, hours } }) {
      state.hoursByDate[date] = hours;
    },
    eventExclusionToggled(state, { payload: eventKey }) {
      const keys = state.excludedEventKeys;
      state.excludedEventKeys = keys.includes(eventKey)
        ? keys.filter(key => key !== eventKey)
        : [...keys, eventKey];
    },
    pendingRequestChanged(state, { payload: request }) {
      state.pendingRequest = request;
    },
  },
});

export const { hoursChosen, eventExclusionToggled, pendingRequestChanged } = planningSlice.actions;

export const selectChosenHours = (state, date) => state.planning.hoursByDate[date];

export const selectExcludedEventKeys = state => state.planning.excludedEventKeys;

export const selectPendingRequest = state => state.planning.pendingRequest;
