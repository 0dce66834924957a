import { createSlice } from '@reduxjs/toolkit';

export const usageSlice = createSlice({
  name: 'usage',
  initialState: { lastKnown: null },
  reducers: {
    usageReceived(state, { payload: usage }) {
      state.lastKnown = usage;
    },
  },
});

const { usageReceived } = usageSlice.actions;

/** Returns the last answer of GET /usage, or null before the first one. */
export const selectUsage = state => state.usage.lastKnown;

/**
 * Returns how many runs are left this month, or null if there is no limit or none is known.
 * @param {'captures' | 'plans' | 'research'} quotaName
 */
export function selectRemainingCount(state, quotaName, now) {
  const usage = selectUsage(state);
  const limit = usage?.[quotaName].limit ?? null;
  if (limit === null) {
    return null;
  }
  const hasReset = now >= Date.parse(usage.resetsAt);
  return hasReset ? limit : Math.max(0, limit - usage[quotaName].used);
}

export const refreshUsage =
  () =>
  async (dispatch, getState, { api }) => {
    dispatch(usageReceived(await api.getUsage()));
  };
