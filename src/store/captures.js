import { createSlice } from '@reduxjs/toolkit';

export const capturesSlice = createSlice({
  name: 'captures',
  initialState: {},
  reducers: {},
});
