import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT = { status: 'signedOut', user: null, isOnboarded: false, isExpired: false };

export const session = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, status: 'starting' },
  reducers: {
    accountLoaded: (state, { payload: { user, isOnboarded } }) => ({ ...state, user, isOnboarded }),
    signedIn: (state) => ({ ...state, status: 'signedIn' }),
    signedOut: () => SIGNED_OUT,
    startFailed: () => ({ ...SIGNED_OUT, status: 'unreadable' }),
    expiryChanged(state, { payload }) {
      state.isExpired = payload;
    },
  },
});

export const { accountLoaded, signedIn, signedOut, startFailed, expiryChanged } = session.actions;
