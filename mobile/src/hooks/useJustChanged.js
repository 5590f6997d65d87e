import { useSettled } from './useSettled.js';

const DOUBLE_TAP_MS = 500;

/** True for a moment after `value` changes, in which a second tap was not meant for the control that took its place. */
export const useJustChanged = (value) => useSettled(value, DOUBLE_TAP_MS) !== value;
