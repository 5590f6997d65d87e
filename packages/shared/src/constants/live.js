import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const SHARE_LIFETIME_MS = 12 * HOUR_MS;
/** How often the phone sends a position, and how often a page without a socket asks for it. */
export const UPDATE_EVERY_MS = 5 * SECOND_MS;
export const STALE_AFTER_MS = 30 * SECOND_MS;
export const NO_CONTACT_AFTER_MS = 5 * MINUTE_MS;
