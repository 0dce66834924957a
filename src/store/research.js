import { createSlice } from '@reduxjs/toolkit';

export const researchSlice = createSlice({
  name: 'research',
  initialState: {},
  reducers: {},
});
