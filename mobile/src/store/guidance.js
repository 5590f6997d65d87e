import { createSlice } from '@reduxjs/toolkit';

/** The outlook of the route being ridden, or null. */
export const guidance = createSlice({
  name: 'guidance',
  initialState: null,
  reducers: { guidanceChanged: (_, { payload }) => payload },
});

export const { guidanceChanged } = guidance.actions;
