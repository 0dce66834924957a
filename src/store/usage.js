import { createSlice } from '@reduxjs/toolkit';

export const usageSlice = createSlice({
  name: 'usage',
  initialState: {},
  reducers: {},
});
