import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { toPosition } from '@cyclist-safety/shared/calc/geometry';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lacksRealData } from '../../../packages/shared/test/realData.js';
import { realExtract, street, streetGrid, townPoint } from '../../test/support/extracts.js';
import { openAudit, TOWNS } from '../../test/support/roadAudit.js';
import { openPlanner, useDataDir, useRoads } from '../../test/support/useRoads.js';
import { importExtract } from '../import/importExtract.js';

const [WEST, EAST] = [
  [-100, 0],
  [1100, 0],
];
const [DIRECT_M, AROUND_M] = [1200, 1400];
const pointsOf = (text) => street(text).points.map((point) => townPoint(...point));

/** Two ways from WEST to EAST: a direct one, and one around it. */
const useChoice = (direct, around) =>
  useRoads([
    street('-100,0 0,0'),
    street('0,0 500,0! 1000,0', direct),
    street('0,0 0,100 1000,100 1000,0', around),
    street('1000,0 1100,0'),
  ]);

describe('the bicycle profile', () => {
  test.each([
    ...['motorway', 'motorway_link', 'steps', 'footway', 'construction', 'trunk', 'primary'].map(
      (highway) => ({ highway }),
    ),
    { toll: 'yes' },
    { motorroad: 'yes' },
    { route: 'ferry' },
    { access: 'private' },
    { access: 'no' },
    { vehicle: 'no' },
    { bicycle: 'no' },
    { oneway: 'reversible' },
    { surface: 'dirt' },
    { node: { barrier: 'wall' } },
    { node: { barrier: 'gate', access: 'private' } },
    { node: { barrier: 'gate', locked: 'yes' } },
  ])('goes around %j', async (tags) => {
    expect((await useChoice(tags)).between(WEST, EAST)).toBe(AROUND_M);
  });

  test.each([
    { access: 'no', bicycle: 'designated' },
    { access: 'destination' },
    { highway: 'footway', bicycle: 'designated' },
    { node: { barrier: 'lift_gate' } },
    { node: { barrier: 'bollard', access: 'no', bicycle: 'yes' } },
  ])('goes through %j', async (tags) => {
    expect((await useChoice(tags)).between(WEST, EAST)).toBe(DIRECT_M);
  });

  test.each([
    [{ oneway: 'yes' }, [DIRECT_M, AROUND_M]],
    [{ oneway: '-1' }, [AROUND_M, DIRECT_M]],
    [{ junction: 'roundabout' }, [DIRECT_M, AROUND_M]],
    [{ oneway: 'yes', 'oneway:bicycle': 'no' }, [DIRECT_M, DIRECT_M]],
  ])('obeys %j', async (tags, expected) => {
    const { between } = await useChoice(tags);
    expect([between(WEST, EAST), between(EAST, WEST)]).toEqual(expected);
  });

  test('prefers a cycleway that is a little longer', async () => {
    expect((await useChoice({}, { highway: 'cycleway' })).between(WEST, EAST)).toBe(AROUND_M);
  });

  test('favours the streets of a safe area for that request only', async () => {
    const { directions } = await useRoads(streetGrid(15));
    const ring = pointsOf('-50,150 3050,150 3050,250 -50,250 -50,150').map(toPosition);
    const safePaths = [{ id: 'park', geoJson: JSON.stringify({ type: 'Polygon', coordinates: [ring] }) }];
    const waypoints = pointsOf('0,0 3000,0');
    expect(directions({ waypoints, safePaths }).turns[0].street).toBe('Jalan Mawar 1');
    expect(directions({ waypoints }).turns).toEqual([]);
  });
});

describe('directions', () => {
  test('begin and end in the middle of a street, and go round the block against a one-way', async () => {
    const { between } = await useChoice({ oneway: 'yes' });
    expect([between([200, -9], [300, 9]), between([300, 9], [200, -9])]).toEqual([100, 2100]);
  });

  test('ignore a waypoint just inside a side street, but ride out to a far one', async () => {
    const { between } = await useRoads([street('0,0 500,0 1000,0'), street('500,0 500,400')]);
    expect(between([0, 0], [502, 20], [1000, 0])).toBe(1000);
    expect(between([0, 0], [502, 300], [1000, 0])).toBe(1600);
  });

  test('start on the connected street when a walled-off one is nearer', async () => {
    const { between } = await useRoads([street('0,0 2000,0'), street('0,90 100,90')]);
    expect(between([0, 85], [2000, 0])).toBe(2000);
  });

  test('are as short as an exhaustive search finds, in random one-way grids', async () => {
    const grid = streetGrid(3);
    const rules = fc.array(fc.constantFrom('yes', '-1', 'no'), {
      minLength: grid.length,
      maxLength: grid.length,
    });
    const isOnRim = ({ points: [from, to] }) =>
      [0, 1].some((axis) => from[axis] === to[axis] && from[axis] % 600 === 0);
    await fc.assert(
      fc.asyncProperty(rules, async (oneways) => {
        const roads = grid.map((each, i) => ({
          ...each,
          tags: { ...each.tags, oneway: isOnRim(each) ? 'no' : oneways[i] },
        }));
        const shortest = { '0,200': 0 };
        const relax = (from, to) =>
          (shortest[to] = Math.min(shortest[to] ?? Infinity, (shortest[from] ?? Infinity) + 200));
        for (const { points, tags } of roads.flatMap(() => roads)) {
          if (tags.oneway !== '-1') relax(points[0], points[1]);
          if (tags.oneway !== 'yes') relax(points[1], points[0]);
        }
        expect((await useRoads(roads)).between([0, 200], [600, 200])).toBe(shortest['600,200']);
      }),
      { seed: 2, numRuns: 30 },
    );
  });
});

describe('describing a line', () => {
  const ROADS = [
    street('0,0 300,0 300,300 600,300', { name: 'Jalan Kelok' }),
    street('600,-900 600,300 600,1000', { highway: 'primary', name: 'Jalan Sudirman' }),
    street('600,1000 600,1300', { highway: 'trunk', name: 'Jalan Thamrin' }),
  ];

  test('prompts at junctions and not at bends, and joins a main road across its names', async () => {
    const planner = await useRoads(ROADS);
    expect(planner.describe(planner.through([0, 0], [600, 1300]))).toMatchObject({
      turns: [{ atM: expect.closeTo(900, -1), direction: 'left', street: 'Jalan Sudirman' }],
      mainRoadStretches: [{ fromKm: 0.9, toKm: expect.closeTo(1.9), name: 'Jalan Sudirman' }],
    });
  });

  test('keeps the turns of a line off the roads, and does not count crossing a main road', async () => {
    const polyline = encodePolyline(pointsOf('0,700 2000,700 2000,0'));
    expect((await useRoads(ROADS)).describe({ polyline })).toMatchObject({
      turns: [{ direction: 'right', street: null }],
      mainRoadStretches: [],
    });
  });
});

describe('loops', () => {
  test('start on the street 60 m off when a ferry and a toll flyover are nearer', async () => {
    const { loop } = await useRoads([
      ...streetGrid(10),
      street('0,0 -60,0 -60,2000 0,2000', { highway: 'trunk', toll: 'yes' }),
      street('0,200 -65,200 -65,1800 0,1800', { route: 'ferry' }),
    ]);
    const [start] = decodePolyline(loop({ origin: townPoint(-60, 900), targetM: 5000 }).polyline);
    expect(haversineM(start, townPoint(0, 900))).toBeLessThan(2);
  });

  test('wind through a town that is too small for a ring of that length', async () => {
    const { loop } = await useRoads(streetGrid(15));
    const { lengthM, repeatedM } = loop({ origin: townPoint(1400, 1500), targetM: 20_000 });
    expect(Math.abs(lengthM - 20_000)).toBeLessThanOrEqual(2000);
    expect(repeatedM).toBeLessThan(2000);
  });

  test('are refused where one road only leads out and back', async () => {
    const { loop } = await useRoads([street('0,0 2500,0'), street('2500,0 9000,0')]);
    expect(() => loop({ origin: townPoint(0, 0), targetM: 5000 })).toThrow(/no loop/);
  });
});

describe.skipIf(lacksRealData)('on real roads', () => {
  async function useTown(name) {
    const dataDir = useDataDir();
    await importExtract(dataDir, realExtract(name));
    return { planner: await openPlanner(dataDir), audit: await openAudit(realExtract(name)) };
  }

  test.each([
    ['jakarta-2012', [5, 10, 20, 30, 50, 100]],
    ['kendari', [5, 10, 20, 30, 50]],
    ['luwu', [5, 10, 20, 30, 50, 100]],
    ['denpasar-centre', [5, 8, 10, 20]],
    ['bandung-centre', [5, 10, 20, 30]],
    ['north-bayreuth', [5, 20, 50]],
  ])('loops in %s fit, close, repeat little and break no rule of the extract', async (name, distancesKm) => {
    const { planner, audit } = await useTown(name);
    const repeated = audit.starts(TOWNS[name], 12, 1).map((origin, index) => {
      const targetM = distancesKm[index % distancesKm.length] * 1000;
      const { polyline } = planner.loop({ origin, targetM });
      const { faults, lengthM, repeatedShare } = audit.check(polyline);
      const points = decodePolyline(polyline);
      expect(faults).toEqual([]);
      expect(points.at(-1)).toEqual(points[0]);
      expect(Math.abs(lengthM / targetM - 1)).toBeLessThanOrEqual(0.1);
      return repeatedShare;
    });
    expect(repeated.filter((share) => share < 0.1).length).toBeGreaterThan(6);
  });

  test.each(['denpasar-centre', 'bandung-centre'])(
    'directions in %s break no rule, which most of them would in reverse',
    async (name) => {
      const { planner, audit } = await useTown(name);
      const stops = audit.starts(TOWNS[name], 61, 2);
      const lines = stops.slice(1).map((to, i) => planner.directions({ waypoints: [stops[i], to] }).polyline);
      expect(lines.flatMap((line) => audit.check(line).faults)).toEqual([]);
      const reversed = lines.map((line) => audit.check(encodePolyline(decodePolyline(line).reverse())));
      expect(reversed.filter(({ faults }) => faults.length > 0).length).toBeGreaterThan(30);
    },
  );
});
