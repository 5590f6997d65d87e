import { AppState } from 'react-native';

export const appState = {
  isInFront: () => AppState.currentState === 'active',
  /** Calls `listener(isInFront)` on each change, and returns the function that stops it. */
  watch(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
