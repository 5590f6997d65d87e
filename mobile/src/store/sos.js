import { createSlice } from '@reduxjs/toolkit';

/**
 * `open` is the rider's own SOS until they are safe. `isGuideDue` asks for the guide, and waits if no screen is
 * mounted. `alerts` are the events of riders who chose this one as their contact, or null until they are known.
 */
export const sos = createSlice({
  name: 'sos',
  initialState: { open: null, isGuideDue: false, isAlarmOn: false, alerts: null },
  reducers: { sosChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { sosChanged } = sos.actions;
