const ROUNDING_SQUARE_DEGREES = 1e-13;

/** Whether `{lat, lng}` lies in a GeoJSON polygon's rings. A hole is outside. */
export function isInsideRings({ lat, lng }, rings) {
  let isInside = false;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const from = ring[i - 1];
      const to = ring[i];
      if (from[1] > lat === to[1] > lat) continue;
      if (lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) isInside = !isInside;
    }
  }
  return isInside;
}

const sideOf = (from, to, point) =>
  Math.sign((to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]));

/** Whether a closed ring has an inside and never crosses itself. */
export function isSimpleRing(ring) {
  let twiceArea = 0;
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    twiceArea += (a[0] - ring[0][0]) * (b[1] - ring[0][1]) - (a[1] - ring[0][1]) * (b[0] - ring[0][0]);
    for (let j = i + 2; j < ring.length; j++) {
      const c = ring[j - 1];
      const d = ring[j];
      if (sideOf(a, b, c) * sideOf(a, b, d) < 0 && sideOf(c, d, a) * sideOf(c, d, b) < 0) return false;
    }
  }
  return Math.abs(twiceArea) > ROUNDING_SQUARE_DEGREES;
}
