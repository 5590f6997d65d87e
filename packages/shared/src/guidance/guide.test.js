import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineM, offsetPoint } from '../calc/geo.js';
import { toPosition } from '../calc/geometry.js';
import { encodePolyline } from '../calc/polyline.js';
import { measureRoute, pointAt } from '../calc/routeMeasure.js';
import { advance, createGuide, outlook, START } from './guide.js';

const at = (eastM, northM) => offsetPoint({ lat: -6.2, lng: 106.8 }, eastM, northM);
/** A line from `'east,north east,north'` in metres. */
const line = (text) => text.split(' ').map((pair) => at(...pair.split(',').map(Number)));
const guideFor = (text, plan) => createGuide({ polyline: encodePolyline(line(text)), ...plan });

/** Rides a line at 6 m a second. `disturb(point, second)` gives the fix that the phone reports, if any. */
function ride(guide, text, disturb = (point) => point) {
  const path = measureRoute(line(text));
  const heard = [];
  let state = START;
  for (let second = 0; second * 6 < path.lengthM + 6; second++) {
    const point = pointAt(path, second * 6);
    const fix = disturb(point, second);
    if (!fix) continue;
    const step = advance(guide, JSON.parse(JSON.stringify(state)), { ...fix, t: second * 1000 });
    state = step.state;
    heard.push(...step.notices.map((notice) => ({ ...notice, point })));
  }
  return { state, heard, said: heard.map(({ kind, direction }) => direction ?? kind) };
}

const SQUARE = '0,0 1000,0 1000,1000 0,1000 0,0';
const EIGHT = '0,0 500,0 500,500 1000,500 1000,0 500,0 500,-500';

test('each turn is prompted once, within 50 m before it', () => {
  const { heard, said } = ride(guideFor(SQUARE), SQUARE);
  expect(said).toEqual(['left', 'left', 'left', 'finished']);
  for (const [index, corner] of line('1000,0 1000,1000 0,1000').entries()) {
    expect(haversineM(heard[index].point, corner)).toBeGreaterThan(42);
    expect(haversineM(heard[index].point, corner)).toBeLessThan(51);
  }
});

test('a loop begun 5 m from its last point and 15 m from its first is at 0 km', () => {
  const guide = guideFor('0,0 1000,0 1000,1000 -20,1000 -20,0');
  const { state, notices } = advance(guide, START, { ...at(-15, 0), t: 0 });
  expect(notices).toEqual([]);
  expect(outlook(guide, state)).toMatchObject({ status: 'following', remainingM: guide.route.lengthM });
});

test("riding to a loop's start along its last stretch does not finish it", () => {
  expect(ride(guideFor(SQUARE), `-400,600 0,600 ${SQUARE}`).said).toEqual([
    'left',
    'left',
    'left',
    'finished',
  ]);
});

test('a round trip that ends a street short of its start is not finished on the way there', () => {
  const almostClosed = '0,0 1000,0 1000,1000 0,1000 0,200';
  const { said } = ride(guideFor(almostClosed), `-400,600 0,600 ${almostClosed}`);
  expect(said).toEqual(['left', 'left', 'left', 'finished']);
});

test('a rider who passes the finish on the way to the start is still guided', () => {
  const oneWay = '0,0 1000,0 1000,1000 0,1000';
  const { said } = ride(guideFor(oneWay), `300,1400 300,1000 0,1000 ${oneWay} 0,0 1000,0`);
  expect(said).toEqual(['finished', 'left', 'left', 'finished']);
});

test('a rider is shown which way a loop sets off, and how far away the route is', () => {
  const guide = guideFor(SQUARE);
  const after = (text) => outlook(guide, ride(guide, text).state);
  const { stretch, awayM } = after('0,0 6,0');
  expect(awayM).toBeNull();
  expect(haversineM(stretch.at(-1), at(506, 0))).toBeLessThan(2);
  expect(after('0,0 800,0').stretch).toHaveLength(3);
  expect(after('3000,500 2500,500')).toMatchObject({
    status: 'approaching',
    awayM: expect.closeTo(1500, -2),
  });
  expect(after('0,0 500,0 500,-700')).toMatchObject({ status: 'offRoute', awayM: expect.closeTo(700, -2) });
});

test('a junction that is passed twice has a prompt for each pass', () => {
  expect(ride(guideFor(EIGHT), EIGHT).said).toEqual(['left', 'right', 'right', 'right', 'left', 'finished']);
});

test('a detour from km 20 to 25 that crosses the route gets one notice, and guidance resumes', () => {
  const guide = guideFor('0,0 22000,0 22000,1000 26000,1000 26000,2000');
  const { said } = ride(
    guide,
    '0,0 20000,0 20000,-300 21000,-300 21000,1500 24000,1500 24000,1000 26000,1000 26000,2000',
  );
  expect(said).toEqual(['offRoute', 'left', 'finished']);
});

test('every lap of a circuit is guided', () => {
  const laps = `0,0${SQUARE.slice(3).repeat(3)}`;
  expect(ride(guideFor(laps), laps).said).toEqual([...Array(11).fill('left'), 'finished']);
});

test('turning back early on an out-and-back route follows its way home', () => {
  const guide = guideFor('0,0 0,1500 1000,1500 0,1500 0,0');
  expect(ride(guide, '0,0 0,1500 500,1500 0,1500 0,0').said).toEqual(['right', 'left', 'finished']);
});

test('a loop ridden the wrong way round is noticed', () => {
  expect(ride(guideFor(SQUARE), '0,0 0,1000 500,1000').said).toEqual(['offRoute']);
});

test('a rider who joins halfway hears nothing until then', () => {
  expect(ride(guideFor(SQUARE), '2000,500 1000,500 1000,1000 500,1000').said).toEqual(['left']);
});

test('turns passed during a gap in the fixes are not prompted late', () => {
  const { said } = ride(guideFor(SQUARE), SQUARE, (point, second) => (second < 100 || second > 380) && point);
  expect(said).toEqual(['left', 'finished']);
});

test('hazards are announced ahead of every pass, and checkpoints ahead of theirs', () => {
  const there = '0,0 2000,0 2000,10 0,10';
  const geometry = { type: 'Point', coordinates: toPosition(at(800, 5)) };
  const guide = guideFor(there, {
    warnings: [{ code: 'lights' }, { code: 'hazard', type: 'pothole', place: 'Gambir', geometry }],
    checkpoints: [{ name: 'Warung', ...at(1500, -20) }],
  });
  const { heard, said } = ride(guide, there);
  expect(said).toEqual(['hazard', 'checkpoint', 'u_turn', 'hazard', 'finished']);
  expect(heard.slice(0, 2)).toMatchObject([{ type: 'pothole', place: 'Gambir' }, { name: 'Warung' }]);
  for (const { point } of [heard[0], heard[3]]) expect(haversineM(point, at(800, 5))).toBeGreaterThan(150);
  expect(outlook(guide, ride(guide, '0,0 700,0').state)).toMatchObject({
    alert: { kind: 'hazard', inM: expect.closeTo(70, -1) },
    turn: { direction: 'u_turn', inM: expect.closeTo(1300, -1) },
  });
});

test('GPS noise and single stray fixes change no prompt', () => {
  const guide = guideFor(EIGHT);
  const noise = fc.array(fc.integer({ min: -7, max: 7 }), { minLength: 31, maxLength: 31 });
  fc.assert(
    fc.property(
      noise,
      fc.integer({ min: 1, max: 490 }),
      fc.integer({ min: -60, max: 60 }),
      (by, strayAt, strayM) => {
        const { said } = ride(guide, EIGHT, (point, second) =>
          offsetPoint(point, by[second % 31] + (second === strayAt ? strayM : 0), by[(second * 7) % 29]),
        );
        expect(said).toEqual(['left', 'right', 'right', 'right', 'left', 'finished']);
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});
