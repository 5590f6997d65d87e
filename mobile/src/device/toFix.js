/** A position of the browser's or the phone's API as a fix. iOS reports an unknown value as -1. */
export const toFix = ({ coords, timestamp }) => ({
  t: Math.round(timestamp),
  lat: coords.latitude,
  lng: coords.longitude,
  speedMs: coords.speed >= 0 ? coords.speed : null,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
});
