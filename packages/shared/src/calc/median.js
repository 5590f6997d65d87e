/** The middle value. Of two middle values it takes the lower, so that the result is one that was measured. */
export const median = (values) => Float64Array.from(values).sort()[(values.length - 1) >> 1];

export const medianPoint = (points) => ({
  lat: median(points.map(({ lat }) => lat)),
  lng: median(points.map(({ lng }) => lng)),
});
