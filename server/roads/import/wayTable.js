import { createColumns, finishColumns } from './Column.js';

/** A bit of a way's flags: the extract held only this part of it. */
export const CLIPPED = 4;

const WAY_TYPES = {
  wayId: Float64Array,
  wayKind: Uint8Array,
  wayFlags: Uint8Array,
  wayName: Uint32Array,
  wayStart: Uint32Array,
  nameStart: Uint32Array,
};

/**
 * The arrays that describe ways. Way `w` has the points from `wayStart[w]` up to `wayStart[w + 1]` of `lat`,
 * `lng` and `blocked`. Name `n` is the UTF-8 from `nameStart[n]` up to `nameStart[n + 1]` of `nameBytes`.
 */
export const WAY_ARRAYS = [...Object.keys(WAY_TYPES), 'nameBytes', 'lat', 'lng', 'blocked'];

/** Collects ways. The caller keeps their points, in the same order. */
export function createWayTable() {
  const columns = createColumns(WAY_TYPES);
  const nameNumbers = new Map();
  let [pointCount, nameBytes] = [0, 0];
  columns.wayStart.push(0);
  columns.nameStart.push(0);

  return {
    add({ id, kind, flags, name }, points) {
      if (!nameNumbers.has(name)) {
        nameNumbers.set(name, nameNumbers.size);
        columns.nameStart.push((nameBytes += Buffer.byteLength(name)));
      }
      columns.wayId.push(id);
      columns.wayKind.push(kind);
      columns.wayFlags.push(flags);
      columns.wayName.push(nameNumbers.get(name));
      columns.wayStart.push((pointCount += points));
    },
    finish: () => ({
      ...finishColumns(columns),
      nameBytes: Buffer.concat([...nameNumbers.keys()].map((name) => Buffer.from(name))),
    }),
  };
}

const utf8 = new TextDecoder();

export function nameOfWay({ wayName, nameStart, nameBytes }, way) {
  const [from, to] = [nameStart[wayName[way]], nameStart[wayName[way] + 1]];
  return from === to ? '' : utf8.decode(nameBytes.subarray(from, to));
}

export const describeWay = (ways, way) => ({
  id: ways.wayId[way],
  kind: ways.wayKind[way],
  flags: ways.wayFlags[way],
  name: nameOfWay(ways, way),
});
