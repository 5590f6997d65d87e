import { ExtractError, listBlocks, visitBlocks } from '../pbf/blocks.js';
import { readHighways, readNodes } from '../pbf/elements.js';
import { blocksBicycles, judgeWay, NODE_KEYS, WAY_KEYS } from '../profile.js';
import { Column } from './Column.js';
import { createIdFinder, distinctIds } from './sortedIds.js';
import { CLIPPED, createWayTable, describeWay } from './wayTable.js';

const [MISSING, PASSABLE, BLOCKED] = [0, 1, 2];

async function collectHighways(file, blocks, onProgress) {
  const table = createWayTable();
  const nodeIds = new Column(Float64Array);
  const nodeBlocks = [];
  function keep(id, tags, nodes) {
    if (nodes.length < 2) return;
    const { kind, flags } = judgeWay(tags);
    // A closed way is kept by its ends alone, so that it can replace an open one of an earlier import.
    const kept = flags ? nodes : [nodes[0], nodes.at(-1)];
    table.add({ id, kind, flags, name: tags.name?.trim() ?? '' }, kept.length);
    for (const node of kept) nodeIds.push(node);
  }
  await visitBlocks(file, blocks, (data, block, index) => {
    if (readHighways(data, WAY_KEYS, keep)) nodeBlocks.push(block);
    onProgress('Reading roads', (index + 1) / blocks.length);
  });
  return { highways: table.finish(), nodeIds: nodeIds.finish(), nodeBlocks };
}

async function locateNodes(file, blocks, nodeIds, onProgress) {
  const wanted = distinctIds(nodeIds);
  const find = createIdFinder(wanted);
  const [lats, lngs] = [new Int32Array(wanted.length), new Int32Array(wanted.length)];
  const states = new Uint8Array(wanted.length);
  function keep(id, lat, lng, tags) {
    const node = find(id);
    if (node === -1) return;
    lats[node] = lat;
    lngs[node] = lng;
    states[node] = tags && blocksBicycles(tags) ? BLOCKED : PASSABLE;
  }
  await visitBlocks(file, blocks, (data, _, index) => {
    readNodes(data, NODE_KEYS, keep);
    onProgress('Reading their points', (index + 1) / blocks.length);
  });
  return { find, lats, lngs, states };
}

/** Gives each way its coordinates. Where the extract lacks a node, the way is cut rather than bridged. */
function placeWays(highways, nodeIds, { find, lats, lngs, states }) {
  const table = createWayTable();
  const [lat, lng] = [new Int32Array(nodeIds.length), new Int32Array(nodeIds.length)];
  const blocked = new Uint8Array(nodeIds.length);
  let count = 0;
  for (let way = 0; way < highways.wayId.length; way++) {
    const [first, end] = [highways.wayStart[way], highways.wayStart[way + 1]];
    let run = 0;
    for (let at = first; at <= end; at++) {
      const node = at < end ? find(nodeIds[at]) : -1;
      if (node !== -1 && states[node] !== MISSING) {
        lat[count + run] = lats[node];
        lng[count + run] = lngs[node];
        blocked[count + run++] = states[node] === BLOCKED ? 1 : 0;
        continue;
      }
      if (run >= 2) {
        const piece = describeWay(highways, way);
        if (run < end - first) piece.flags |= CLIPPED;
        table.add(piece, run);
        count += run;
      }
      run = 0;
    }
  }
  return { ...table.finish(), lat, lng, blocked };
}

/** The highways of an open extract. Ways are read first, so that no node off the roads is ever held. */
export async function readWays(file, onProgress) {
  const { highways, nodeIds, nodeBlocks } = await collectHighways(file, await listBlocks(file), onProgress);
  const ways = placeWays(highways, nodeIds, await locateNodes(file, nodeBlocks, nodeIds, onProgress));
  if (ways.wayId.length === 0) throw new ExtractError('holds no roads, or is cut off before them');
  return ways;
}
