import { createSlice } from '@reduxjs/toolkit';

/** `share` is `{slug, url, endsAt}` while sharing. `sentFixAt` is the time of the newest fix that the server has. */
export const live = createSlice({
  name: 'live',
  initialState: { share: null, sentFixAt: null, lacksPermission: false },
  reducers: { liveChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { liveChanged } = live.actions;
