import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { connection } from './connection.js';
import { live } from './live.js';
import { guidance } from './guidance.js';
import { location } from './location.js';
import { outbox } from './outbox.js';
import { recording, stillness } from './recording.js';
import { session, signedOut } from './session.js';
import { sos } from './sos.js';

const reduce = combineSlices(
  connection,
  guidance,
  live,
  location,
  outbox,
  recording,
  session,
  sos,
  stillness,
);

/** Managers write to the store and screens read it. Signing out empties everything that was the rider's. */
export const createStore = () =>
  configureStore({
    reducer: (state, action) =>
      reduce(signedOut.match(action) ? { connection: state.connection } : state, action),
    // The default checks walk the whole state on every fix.
    middleware: () => [],
  });

/** Calls `listener(value)` whenever what `select` picks has changed. Returns the function that stops it. */
export function watchStore(store, select, listener) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const current = select(store.getState());
    if (current === last) return;
    last = current;
    listener(current);
  });
}
