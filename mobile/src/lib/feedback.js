import { useSyncExternalStore } from 'react';

const TOAST_MS = 5000;

const listeners = new Set();
let shown = { toast: null, question: null };
let toastTimer;

function show(changes) {
  shown = { ...shown, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useFeedback = () => useSyncExternalStore(subscribe, () => shown);

/** Shows a short message for a few seconds. */
export function toast(message) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => show({ toast: null }), TOAST_MS);
  show({ toast: message });
}

/** Asks `{title, message, yes, no?, danger?}` in a dialog, and resolves to whether the answer was `yes`. */
export function ask(question) {
  shown.question?.answer(false);
  return new Promise((resolve) => {
    function answer(isYes) {
      show({ question: null });
      resolve(isYes);
    }
    show({ question: { ...question, answer } });
  });
}
