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
