import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { appState } from '../../device/appState.js';
import { useFeedback } from '../../lib/feedback.js';

/** Whether this screen has the rider's eyes: the app is in front, with no other screen or question over it. */
export function useIsWatching() {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(appState.watch, appState.isInFront);
  const { question } = useFeedback();
  return isFocused && isInFront && !question;
}
