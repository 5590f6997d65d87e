import { createSlice } from '@reduxjs/toolkit';

const IDLE = {
  status: 'idle',
  id: null,
  routeId: null,
  eventId: null,
  startedAt: null,
  isSimulated: false,
  wasInterrupted: false,
  isStorageFailing: false,
  /** The location permission that kept the ride from starting or resuming. */
  refusedBy: null,
  elapsedSec: 0,
  distanceM: 0,
  movingSec: 0,
  avgKmh: 0,
  maxKmh: 0,
  speedKmh: null,
  /** `searching`, `good`, `weak` (only coarse fixes) or `none`. */
  signal: 'none',
  position: null,
};

export const recording = createSlice({
  name: 'recording',
  initialState: IDLE,
  reducers: {
    recordingChanged: (state, { payload }) => Object.assign(state, payload),
    recordingCleared: () => IDLE,
  },
});

/** `secondsLeft` is null unless "Are you OK?" is showing. `isSpent`: this still spell has had its SOS. */
export const stillness = createSlice({
  name: 'stillness',
  initialState: { secondsLeft: null, isSpent: false },
  reducers: { stillnessChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { recordingChanged, recordingCleared } = recording.actions;
export const { stillnessChanged } = stillness.actions;
export const selectRideStatus = (state) => state.recording.status;
