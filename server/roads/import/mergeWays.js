import { METRES_PER_UNIT, UNITS_PER_DEGREE } from '../units.js';
import { createIdFinder, distinctIds } from './sortedIds.js';
import { CLIPPED, createWayTable, describeWay } from './wayTable.js';

const SAME_END_UNITS = 30 / METRES_PER_UNIT;
const CELL_UNITS = UNITS_PER_DEGREE / 200;
const CELLS_PER_ROW = 2 ** 17;
const NEIGHBOURS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);
const NEW_EDITION_SHARE = 0.8;
const TILE_UNITS = UNITS_PER_DEGREE / 16;

const cellOf = ({ lat, lng }, point, size = CELL_UNITS) =>
  Math.floor(lat[point] / size) * CELLS_PER_ROW + Math.floor(lng[point] / size);

// Not every extract has OpenStreetMap's own ids, so an equal id counts only with an equal place.
function isSameWay(older, oldWay, newer, newWay) {
  const meets = (oldPoint, newPoint) =>
    Math.abs(older.lat[oldPoint] - newer.lat[newPoint]) < SAME_END_UNITS &&
    Math.abs(older.lng[oldPoint] - newer.lng[newPoint]) < SAME_END_UNITS;
  const [oldFirst, oldLast] = [older.wayStart[oldWay], older.wayStart[oldWay + 1] - 1];
  const [newFirst, newLast] = [newer.wayStart[newWay], newer.wayStart[newWay + 1] - 1];
  const [startsAlike, endsAlike] = [meets(oldFirst, newFirst), meets(oldLast, newLast)];
  if (newer.wayFlags[newWay] & CLIPPED) return startsAlike && endsAlike;
  return startsAlike || endsAlike || (meets(oldFirst, newLast) && meets(oldLast, newFirst));
}

function findRepeated(older, newer) {
  const find = createIdFinder(distinctIds(newer.wayId));
  const firstWithId = new Uint32Array(newer.wayId.length);
  for (let way = newer.wayId.length - 1; way >= 0; way--) firstWithId[find(newer.wayId[way])] = way;
  return Uint8Array.from(older.wayId, (id, oldWay) => {
    // The pieces of a clipped way lie side by side.
    for (let way = firstWithId[find(id)]; newer.wayId[way] === id; way++) {
      if (isSameWay(older, oldWay, newer, way)) return 1;
    }
    return 0;
  });
}

/** The cells in which an extract has roads, and has them in every cell around too. */
function innerCells(ways) {
  const cells = new Set();
  for (let point = 0, last = null; point < ways.wayStart.at(-1); point++) {
    const cell = cellOf(ways, point);
    if (cell !== last) cells.add((last = cell));
  }
  return new Set([...cells].filter((cell) => NEIGHBOURS.every((step) => cells.has(cell + step))));
}

/**
 * Marks the older ways that an extract replaces. One that repeats most of the ways well inside its area is a
 * new edition of that area, so the others there have been deleted from the map.
 */
function findReplaced(older, newer) {
  const replaced = findRepeated(older, newer);
  const inner = innerCells(newer);
  const inside = [];
  for (let way = 0; way < replaced.length; way++) {
    let point = older.wayStart[way];
    while (point < older.wayStart[way + 1] && inner.has(cellOf(older, point))) point++;
    if (point === older.wayStart[way + 1]) inside.push(way);
  }
  if (inside.filter((way) => replaced[way]).length >= NEW_EDITION_SHARE * inside.length) {
    for (const way of inside) replaced[way] = 1;
  }
  return replaced;
}

/**
 * The ways of `newer`, and those of `older` (which may be null) that it does not replace. They are ordered by
 * place, so that one search touches little memory.
 */
export function mergeWays(older, newer) {
  const newCount = newer.wayId.length;
  const sourceOf = (entry) => (entry < newCount ? [newer, entry] : [older, entry - newCount]);
  const replaced = older ? findReplaced(older, newer) : [];
  const tiles = new Map();
  let pointCount = 0;
  for (let entry = 0; entry < newCount + replaced.length; entry++) {
    const [ways, way] = sourceOf(entry);
    if (ways === older && replaced[way]) continue;
    const tile = cellOf(ways, ways.wayStart[way], TILE_UNITS);
    if (!tiles.has(tile)) tiles.set(tile, []);
    tiles.get(tile).push(entry);
    pointCount += ways.wayStart[way + 1] - ways.wayStart[way];
  }

  const table = createWayTable();
  const [lat, lng, blocked] = [Int32Array, Int32Array, Uint8Array].map((Type) => new Type(pointCount));
  let count = 0;
  for (const tile of Float64Array.from(tiles.keys()).sort()) {
    for (const [ways, way] of tiles.get(tile).map(sourceOf)) {
      table.add(describeWay(ways, way), ways.wayStart[way + 1] - ways.wayStart[way]);
      for (let point = ways.wayStart[way]; point < ways.wayStart[way + 1]; point++, count++) {
        lat[count] = ways.lat[point];
        lng[count] = ways.lng[point];
        blocked[count] = ways.blocked[point];
      }
    }
  }
  return { ...table.finish(), lat, lng, blocked };
}
