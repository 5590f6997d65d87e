import { haversineM, offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { boundsOf } from '@cyclist-safety/shared/calc/geometry';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, nearestOnSegment } from '@cyclist-safety/shared/calc/routeMeasure';
import fc from 'fast-check';
import Flatbush from 'flatbush';
import { createOSMStream } from 'osm-pbf-parser-node';

// Checks planned lines against an extract, with another reader and rules written apart from the planner's.

// A polyline rounds each point by up to 0.8 m.
const ON_ROAD_M = 1;
const ROUNDING_M = 1.6;
const PERMITTED = /^(yes|designated|permissive)$/;

export const TOWNS = {
  'jakarta-2012': { lat: -6.17684, lng: 106.8157, radiusM: 8000 },
  kendari: { lat: -3.97544, lng: 122.51476, radiusM: 3000 },
  luwu: { lat: -2.55308, lng: 120.32802, radiusM: 2000 },
  'denpasar-centre': { lat: -8.65602, lng: 115.21706, radiusM: 1200 },
  'bandung-centre': { lat: -6.92187, lng: 107.60762, radiusM: 1000 },
  'north-bayreuth': { lat: 50.01051, lng: 11.55011, radiusM: 3000 },
};

export async function readWithPeer(file) {
  const [nodes, ways] = [new Map(), []];
  for await (const item of createOSMStream(file)) {
    if (item.type === 'node') nodes.set(item.id, { lat: item.lat, lng: item.lon, tags: item.tags });
    if (item.type === 'way' && item.tags?.highway) ways.push(item);
  }
  return { nodes, ways };
}

const isPrivate = ({ access, bicycle } = {}) =>
  /^(no|private)$/.test(bicycle) || (/^(no|private)$/.test(access) && !PERMITTED.test(bicycle));

function faultOf({ tags }, gainM) {
  if (/^(motorway|steps|construction|proposed)/.test(tags.highway)) return tags.highway;
  if (tags.highway === 'footway' && !PERMITTED.test(tags.bicycle)) return 'footway';
  if (tags.toll === 'yes' || isPrivate(tags)) return 'toll or private';
  const oneway = tags['oneway:bicycle'] ?? tags.oneway ?? (tags.junction === 'roundabout' ? 'yes' : 'no');
  return gainM * ({ yes: 1, 1: 1, '-1': -1 }[oneway] ?? 0) < -ROUNDING_M ? 'wrong way' : null;
}

export async function openAudit(file) {
  const { nodes, ways } = await readWithPeer(file);
  const segments = ways.flatMap(({ id, tags, refs }) =>
    refs.slice(1).map((ref, i) => ({ id, tags, ends: [nodes.get(refs[i]), nodes.get(ref)] })),
  );
  const index = new Flatbush(segments.length);
  for (const { ends } of segments) index.add(...boundsOf(ends));
  index.finish();

  function roadsUnder(from, to) {
    const box = boundsOf([-ON_ROAD_M, ON_ROAD_M].map((by) => offsetPoint(from, by, by)));
    return index.search(...box).flatMap((number) => {
      const segment = segments[number];
      const [a, b] = [from, to].map((point) => nearestOnSegment(measureRoute(segment.ends), 0, point));
      return Math.max(a.offM, b.offM) <= ON_ROAD_M
        ? [{ ...segment, fault: faultOf(segment, b.atM - a.atM) }]
        : [];
    });
  }

  return {
    /** What is forbidden about a line, and its shares on trunk or primary roads and on repeated road. */
    check(polyline) {
      const { points, alongM, lengthM } = measureRoute(decodePolyline(polyline));
      const found = { faults: [], lengthM, mainShare: 0, repeatedShare: 0 };
      const seen = new Set();
      for (let i = 1; i < points.length; i++) {
        const roads = roadsUnder(points[i - 1], points[i]);
        const road = roads.find(({ fault }) => !fault);
        const isThroughGate =
          i < points.length - 1 &&
          road?.ends.some((end) => isPrivate(end.tags) && haversineM(end, points[i]) < ON_ROAD_M);
        if (!road || isThroughGate)
          found.faults.push({ ...points[i], fault: road ? 'closed gate' : (roads[0]?.fault ?? 'no road') });
        const share = (alongM[i] - alongM[i - 1]) / lengthM;
        const key = String(boundsOf([points[i - 1], points[i]]));
        if (/^(trunk|primary)/.test(road?.tags.highway)) found.mainShare += share;
        if (seen.has(key)) found.repeatedShare += share;
        seen.add(key);
      }
      return found;
    },
    /** Seeded random points, each about 20 m from a node of the town's roads. */
    starts(town, count, seed) {
      const inTown = [...nodes.values()].filter((node) => haversineM(node, town) <= town.radiusM);
      return fc
        .sample(fc.noBias(fc.nat(inTown.length - 1)), { numRuns: count, seed })
        .map((pick) => offsetPoint(inTown[pick], 12, 16));
    },
  };
}
