export const middleOf = ([west, south, east, north]) => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** Widens a box to a grid that suits its size, so that small moves ask the same question and hit the cache. */
export function snapOutward([west, south, east, north]) {
  const step = 2 ** Math.max(-8, Math.floor(Math.log2((north - south) / 2)));
  const down = (degrees, limit) => Math.max(-limit, Math.floor(degrees / step) * step);
  const up = (degrees, limit) => Math.min(limit, Math.ceil(degrees / step) * step);
  return [down(west, 180), down(south, 90), up(east, 180), up(north, 90)];
}
