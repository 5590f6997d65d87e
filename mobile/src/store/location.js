import { createSlice } from '@reduxjs/toolkit';

/** `isFailing`: the watcher has had an error and no fix since, as when the phone's Location is switched off. */
export const location = createSlice({
  name: 'location',
  initialState: { isFailing: false },
  reducers: { locationChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { locationChanged } = location.actions;
export const selectIsLocationFailing = (state) => state.location.isFailing;
