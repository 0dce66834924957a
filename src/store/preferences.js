import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChosen(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
});

export const { appearanceChosen } = preferencesSlice.actions;

/** @returns {'system' | 'light' | 'dark'} */
export const selectAppearance = state => state.preferences.appearance;
