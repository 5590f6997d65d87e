import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { boundsOf, toPosition } from '@cyclist-safety/shared/calc/geometry';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { contract } from '@cyclist-safety/shared/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { describeRoute } from '../../services/roads.js';
import { safePathsIn } from '../../services/safePaths.js';
import { importBytes, road, sketchExtract, streetGrid, townPoint } from '../support/extracts.js';
import { approvedHazard } from '../support/hazards.js';
import { useTestServer } from '../support/useTestServer.js';

const PROGRAM = fileURLToPath(new URL('../../../bin/cyclist-safety.js', import.meta.url));

const server = await useTestServer();
const [rider, admin] = [await server.signIn(), await server.signInAdmin()];
const line = (...points) => points.map((point) => townPoint(...point));
const loop = (input, who = rider) =>
  who.post('/routes/loop', { ...townPoint(2000, 2050), distanceKm: 10, ...input });
const directions = (...points) => rider.post('/routes/directions', { waypoints: line(...points) });
const streets = (...corners) => rider.get(`/streets?bbox=${boundsOf(line(...corners))}`);

function importByCommand(bytes) {
  const file = path.join(server.dataDir, 'town.osm.pbf');
  writeFileSync(file, bytes);
  const options = { cwd: server.dataDir, env: { DATA_DIR: server.dataDir } };
  return promisify(execFile)(process.execPath, [PROGRAM, 'roads', 'import', file], options);
}

test('a server without roads says so, draws no line, and still finds the turns of a drawn one', async () => {
  expect(await loop()).toMatchObject({ status: 422, body: { code: 'no_roads' } });
  expect(await directions([0, 0], [400, 0])).toMatchObject({ status: 422, body: { code: 'no_roads' } });
  expect((await streets([0, 0], [400, 400])).body).toEqual({ major: [], minor: [] });
  expect(await describeRoute(server.ctx, line([0, 0], [400, 0], [400, 400]))).toMatchObject({
    turns: [{ atM: 400, direction: 'left', street: null }],
    mainRoadStretches: [],
  });
});

describe('after an import beside the running server', () => {
  beforeAll(async () => {
    const highway = road(
      [
        [0, 0],
        [0, -3000],
      ],
      { highway: 'trunk', name: 'Jalan Raya' },
    );
    const { stdout } = await importByCommand(sketchExtract([...streetGrid(20), highway]));
    expect(stdout).toMatch(/Reading roads[^]*Done: 171 km/);
  });

  test('a loop is closed, fits a distance typed with a comma, and names the pothole at its start', async () => {
    expect((await loop()).body.warnings).toEqual([]);
    const pothole = await approvedHazard(admin, townPoint(2010, 2050), { type: 'pothole' });
    const { body } = await loop({ distanceKm: '12,5' });
    const points = decodePolyline(body.polyline);
    expect(points.at(-1)).toEqual(points[0]);
    expect(haversineM(points[0], townPoint(2000, 2050))).toBeLessThan(2);
    expect(Math.abs(body.lengthM - 12_500)).toBeLessThan(1250);
    expect(body.warnings).toMatchObject([
      { code: 'hazard', hazardId: pothole.id, type: 'pothole', place: pothole.place, atKm: 0 },
    ]);
    expect((await loop({ distanceKm: 12.5 })).body).toEqual(body);
    expect((await loop({ distanceKm: 12.5, variant: 1 })).body.polyline).not.toBe(body.polyline);
  });

  test('directions take a small detour for a safe path from its approval until it is retired', async () => {
    expect((await directions([0, 400], [3000, 400])).body.turns).toEqual([]);
    const geometry = { type: 'LineString', coordinates: line([0, 605], [3000, 605]).map(toPosition) };
    const { id } = await approvedHazard(admin, townPoint(0, 605), { type: 'safe_path', geometry });
    expect((await directions([0, 400], [3000, 400])).body.turns).toMatchObject([
      { direction: 'right', street: 'Jalan Mawar 3' },
      { direction: 'right', street: 'Jalan Melati 15' },
    ]);
    await admin.post(`/admin/hazards/${id}/retire`);
    expect((await directions([0, 400], [3000, 400])).body.turns).toEqual([]);
  });

  test("another server's copy of the safe paths follows a decision made here", async () => {
    const other = { ...server.ctx };
    other.root = other;
    const bbox = boundsOf(line([-50, 50_000], [50, 50_100]));
    expect(await safePathsIn(other, bbox)).toEqual([]);
    const { id } = await approvedHazard(admin, townPoint(0, 50_050), { type: 'safe_path' });
    await expect.poll(() => safePathsIn(other, bbox)).toMatchObject([{ id }]);
    expect(await safePathsIn(other, boundsOf(line([10, 50_000], [50, 50_100])))).toEqual([]);
  });

  test('the streets of an area come as major and minor lines', async () => {
    const { body } = await streets([-50, -50], [50, 50]);
    expect([body.major.length, body.minor.length]).toEqual([1, 2]);
    expect(haversineM(decodePolyline(body.major[0])[1], townPoint(0, -3000))).toBeLessThan(2);
  });

  test('what cannot be planned is refused with its cause', async () => {
    await importBytes(server.dataDir, sketchExtract(streetGrid(2, 20_000)));
    expect((await loop(townPoint(20_000, 0))).body.code).toBe('no_loop');
    expect((await loop({ lat: 90, lng: 180 })).body.code).toBe('no_roads');
    expect((await directions([0, 0], [20_000, 0])).body.code).toBe('no_route');
    expect((await directions([0, 0], [10_000, 0])).body).toMatchObject({
      code: 'no_roads',
      details: { waypoint: 1 },
    });
    const invalid = await Promise.all([
      ...[4.9, 100.1, 'ten', null].map((distanceKm) => loop({ distanceKm })),
      ...[[null, 3], 'here'].map((waypoints) => rider.post('/routes/directions', { waypoints })),
      directions([0, 0]),
      directions([0, 0], [1_100_000, 0]),
      streets([0, 0], [600_000, 10]),
      rider.get('/streets?bbox=1,2'),
    ]);
    expect(invalid.map(({ status }) => status)).toEqual(invalid.map(() => 400));
    expect((await loop({}, server.guest)).status).toBe(401);
  });

  test('a failed import explains itself and leaves the roads in service', async () => {
    await expect(importByCommand(sketchExtract(streetGrid(3)).subarray(0, -9))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /town.osm.pbf is cut off; download it again. The road data is unchanged.\n$/,
      ),
    });
    expect((await loop()).status).toBe(200);
  });

  test('a rider is slowed past the budget of calls, which is counted without a database write', async () => {
    const eager = await server.signIn();
    const ask = async (client) => (await client.post('/routes/directions', {})).body.code;
    for (let call = 0; call < contract.planner.directions.rateLimit.count; call++)
      expect(await ask(eager)).toBe('invalid_input');
    expect([await ask(eager), await ask(rider)]).toEqual(['rate_limited', 'invalid_input']);
    expect(await server.ctx.db.query("SELECT key FROM rate_limits WHERE key LIKE 'planner.%'")).toEqual([]);
  });

  test("one rider's flood is refused past its share, while others plan and lines are still described", async () => {
    const flooder = await server.signIn();
    const flood = Array.from({ length: 80 }, () => loop({ distanceKm: 100 }, flooder));
    await Promise.any(flood.map(async (reply) => expect((await reply).body.code).toBe('planner_busy')));
    const [described, other] = await Promise.all([
      describeRoute(server.ctx, line([0, -2000], [0, 0], [400, 0])),
      loop(),
    ]);
    expect(described).toMatchObject({
      turns: [{ direction: 'right', street: 'Jalan Mawar 0' }],
      mainRoadStretches: [{ fromKm: 0, toKm: 2, name: 'Jalan Raya' }],
    });
    expect(other.status).toBe(200);
    const refused = (await Promise.all(flood)).filter(({ status }) => status === 429);
    expect(refused.length).toBeLessThanOrEqual(60);
    expect(refused[0].headers.get('retry-after')).toBe('2');
  });
});
