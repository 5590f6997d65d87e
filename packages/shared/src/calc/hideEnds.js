import { METRES_PER_DEGREE, offsetPoint, squeezeAt } from './geo.js';

export const HIDDEN_RADIUS_M = 500;
const LARGEST_SHIFT_M = 200;
const GRID_DEGREES = 0.03;

/** A number from 0 to 1. The key is mixed in last, so that no short inner state stands for it. */
function secretShare(label, privacyKey) {
  let state = 0;
  for (const character of `${label}/${privacyKey}`) {
    state = Math.imul(state ^ character.charCodeAt(0), 0x9e3779b1);
    state ^= state >>> 15;
  }
  return (state >>> 0) / 2 ** 32;
}

// Blended between the corners of a grid. With one value per cell, a home on a cell's edge would get several
// zones, and their overlap would point at it.
function shareAt({ lat, lng }, purpose, privacyKey) {
  const [y, x] = [lat / GRID_DEGREES, lng / GRID_DEGREES];
  let share = 0;
  for (const row of [Math.floor(y), Math.floor(y) + 1]) {
    for (const column of [Math.floor(x), Math.floor(x) + 1]) {
      const weight = (1 - Math.abs(y - row)) * (1 - Math.abs(x - column));
      share += weight * secretShare(`${purpose}/${row}/${column}`, privacyKey);
    }
  }
  return share;
}

function zoneAround(place, privacyKey) {
  const angle = 4 * Math.PI * shareAt(place, 'angle', privacyKey);
  const shiftM = LARGEST_SHIFT_M * Math.sqrt(shareAt(place, 'shift', privacyKey));
  const centre = offsetPoint(place, shiftM * Math.cos(angle), shiftM * Math.sin(angle));
  return { ...centre, metresPerDegreeEast: METRES_PER_DEGREE * squeezeAt(centre.lat) };
}

/** The shares of the way from `from` to `to` at which it enters and leaves a zone, or null if it stays out. */
function spanInside(zone, from, to) {
  const x = (from.lng - zone.lng) * zone.metresPerDegreeEast;
  const y = (from.lat - zone.lat) * METRES_PER_DEGREE;
  const east = (to.lng - from.lng) * zone.metresPerDegreeEast;
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  const lengthSquared = east * east + north * north;
  const excess = x * x + y * y - HIDDEN_RADIUS_M ** 2;
  if (lengthSquared === 0) return excess < 0 ? [0, 1] : null;
  const nearest = -(x * east + y * north) / lengthSquared;
  const half = Math.sqrt(nearest * nearest - excess / lengthSquared);
  return nearest + half > 0 && nearest - half < 1 ? [nearest - half, nearest + half] : null;
}

function pointBetween(from, to, share) {
  if (share === 0) return from;
  if (share === 1) return to;
  const blend = (name) => from[name] + (to[name] - from[name]) * share;
  return { ...to, lat: blend('lat'), lng: blend('lng'), ...('t' in to && { t: Math.round(blend('t')) }) };
}

/**
 * A track or route without what lies near its start and end, wherever in the line that comes. `privacyKey` is
 * its owner's. Each point's `segment` rises after a cut or a pause. A short line may vanish altogether.
 */
export function hideEnds(points, privacyKey) {
  if (points.length === 0) return [];
  const zones = [points[0], points.at(-1)].map((end) => zoneAround(end, privacyKey));
  const shown = [];
  let segment = -1;
  let reachedIndex = -1;

  function show(index, fromShare, toShare) {
    const at = (share) => ({ ...pointBetween(points[index - 1], points[index], share), segment });
    if (fromShare > 0 || reachedIndex !== index - 1) {
      segment++;
      shown.push(at(fromShare));
    }
    shown.push(at(toShare));
    reachedIndex = toShare === 1 ? index : -1;
  }

  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    if (from.segment !== to.segment) continue;
    const spans = zones.map((zone) => spanInside(zone, from, to)).filter(Boolean);
    let share = 0;
    for (const [enters, leaves] of spans.sort((a, b) => a[0] - b[0])) {
      if (enters > share) show(index, share, enters);
      share = Math.max(share, leaves);
    }
    if (share < 1) show(index, share, 1);
  }
  return shown;
}
