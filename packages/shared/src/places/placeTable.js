// The table is `{points, names, districts, regencies, outline}`. Its villages lie in k-d tree order.
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../calc/geo.js';
import { isInsideRings } from '../calc/rings.js';
import { zoneOfRegion } from '../constants/regions.js';
import { packedRows } from './packedRows.js';

const SOUTH_WEST = { lat: -12, lng: 94 };
const STEPS_PER_DEGREE = 10_000;
const NAMES_PER_CHUNK = 16;
// The country's outline is rough along land borders, so a village this near settles the matter.
const SURELY_INSIDE_M = 6000;

const villageRows = packedRows({ x: 3, y: 3, district: 2, regency: 2 });

const toSteps = ({ lat, lng }) => ({
  x: (lng - SOUTH_WEST.lng) * STEPS_PER_DEGREE,
  y: (lat - SOUTH_WEST.lat) * STEPS_PER_DEGREE,
});

function inTreeOrder(rows, axis = 'x') {
  if (rows.length < 2) return rows;
  rows.sort((a, b) => a[axis] - b[axis]);
  const middle = (rows.length - 1) >> 1;
  const next = axis === 'x' ? 'y' : 'x';
  return inTreeOrder(rows.slice(0, middle), next).concat(
    rows[middle],
    inTreeOrder(rows.slice(middle + 1), next),
  );
}

function inChunks(names) {
  // It would shift the names after it onto other places.
  const unfit = names.find((name) => name.includes('|'));
  if (unfit) throw new RangeError(`"|" cannot be in a name: ${unfit}`);
  return Array.from(
    { length: Math.ceil(names.length / NAMES_PER_CHUNK) },
    (_, chunk) => `${names.slice(chunk * NAMES_PER_CHUNK, (chunk + 1) * NAMES_PER_CHUNK).join('|')}|`,
  );
}

function nameAt(chunks, index) {
  const chunk = chunks[Math.floor(index / NAMES_PER_CHUNK)];
  let start = 0;
  for (let before = index % NAMES_PER_CHUNK; before > 0; before--) start = chunk.indexOf('|', start) + 1;
  return chunk.slice(start, chunk.indexOf('|', start));
}

/** Villages are `{name, lat, lng, district, regency}`, the last two being indices. Regencies are `[regionCode, name]`. */
export function packPlaceTable({ villages, districts, regencies, outline }) {
  const rows = inTreeOrder(
    villages.map((village) => {
      const { x, y } = toSteps(village);
      return { ...village, x: Math.round(x), y: Math.round(y) };
    }),
  );
  return {
    points: rows.map(villageRows.pack).join(''),
    names: inChunks(rows.map(({ name }) => name)),
    districts: inChunks(districts),
    regencies,
    outline,
  };
}

export const villageCount = (table) => villageRows.count(table.points);

export function villageAt(table, index) {
  const [regionCode, regency] = table.regencies[villageRows.regency(table.points, index)];
  return {
    village: nameAt(table.names, index),
    district: nameAt(table.districts, villageRows.district(table.points, index)),
    regency,
    regionCode,
    lat: (villageRows.y(table.points, index) + SOUTH_WEST.lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lng: (villageRows.x(table.points, index) + SOUTH_WEST.lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  };
}

function nearestVillage({ points }, point) {
  const { x, y } = toSteps(point);
  const squeeze = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let index = 0;
  let leastSquared = Infinity;

  function visit(low, high, isAcross) {
    if (low > high) return;
    const middle = (low + high) >> 1;
    const east = (x - villageRows.x(points, middle)) * squeeze;
    const north = y - villageRows.y(points, middle);
    if (east * east + north * north < leastSquared) {
      leastSquared = east * east + north * north;
      index = middle;
    }
    const beyond = isAcross ? east : north;
    visit(beyond < 0 ? low : middle + 1, beyond < 0 ? middle - 1 : high, !isAcross);
    if (beyond * beyond < leastSquared)
      visit(beyond < 0 ? middle + 1 : low, beyond < 0 ? high : middle - 1, !isAcross);
  }

  visit(0, villageRows.count(points) - 1, true);
  return { index, distanceM: (Math.sqrt(leastSquared) / STEPS_PER_DEGREE) * METRES_PER_DEGREE };
}

/** A regency or city as people say it, without "Kabupaten" or "Kota". */
export const withoutRank = (regency) => regency.replace(/^(Kabupaten|Kota) /, '');

/**
 * The village nearest to `point`, or null outside Indonesia. Hundreds of villages share some names, so `name`
 * adds the district, or the regency where the district has the village's name.
 */
export function placeNear(table, point) {
  const { index, distanceM } = nearestVillage(table, point);
  const isInside = distanceM <= SURELY_INSIDE_M || table.outline.some((rings) => isInsideRings(point, rings));
  if (!isInside) return null;
  const { village, district, regency, regionCode, lat, lng } = villageAt(table, index);
  const wider = district === village ? withoutRank(regency) : district;
  return {
    name: wider === village ? village : `${village}, ${wider}`,
    village,
    district,
    regency,
    regionCode,
    timeZone: zoneOfRegion(regionCode).iana,
    centre: { lat, lng },
    distanceM: Math.round(distanceM),
  };
}
