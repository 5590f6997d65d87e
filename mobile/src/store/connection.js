import { createSlice } from '@reduxjs/toolkit';

/** `settings` is the last reply of `GET /settings`, or null if the server has never been reached. */
export const connection = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isServerReachable: true, settings: null },
  reducers: { connectionChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { connectionChanged } = connection.actions;
export const selectIsConnected = (state) => state.connection.isOnline && state.connection.isServerReachable;
