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
