import { SECOND_MS } from '../constants/time.js';
import { haversineM } from './geo.js';

export const KMH_PER_MS = 3.6;
const MAX_ACCURACY_M = 30;

/** False for 0,0 too, which receivers report when they know nothing. */
export const isOnEarth = ({ lat, lng }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0);

/** Whether a fix is good enough for a track. One of unknown accuracy is. */
export const isPrecise = (fix) => !(fix.accuracyM > MAX_ACCURACY_M);

export const secondsBetween = (from, to) => (to.t - from.t) / SECOND_MS;

/** In metres a second, along the straight line. */
export const speedBetween = (from, to) => haversineM(from, to) / secondsBetween(from, to);
