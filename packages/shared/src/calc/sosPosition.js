import { isPrecise } from './fix.js';

const FRESH_FIX_MS = 30_000;

export const NO_POSITION = { lat: null, lng: null, accuracyM: null, fixAt: null };

/** How old the fix already was when the SOS was raised, or 0 if it was fresh. */
export function staleFixAgeMs({ createdAt, fixAt }) {
  const ageMs = Date.parse(createdAt) - Date.parse(fixAt);
  return ageMs > FRESH_FIX_MS ? ageMs : 0;
}

/** What an SOS's position is worth: `none`, `stale`, `rough` or `good`. */
export function gradePosition(event) {
  if (event.lat === null) return 'none';
  if (staleFixAgeMs(event) > 0) return 'stale';
  return isPrecise(event) ? 'good' : 'rough';
}
