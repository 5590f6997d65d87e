import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { haversineM, offsetPoint } from '../calc/geo.js';
import { boundsOf } from '../calc/geometry.js';
import { measureRoute, nearestOnSegment } from '../calc/routeMeasure.js';
import { simplifyLine } from '../calc/simplify.js';
import { frameView, fromScreen, scaleBarOf, toScreen, viewBoxOf, zoomBy } from './camera.js';
import { describeOverlays } from './frameOverlays.js';
import { overlayAt } from './hitTest.js';
import { linePath, visibleRuns } from './linePaths.js';
import { pinBatches } from './pinBatches.js';
import { followRequest, movesFor, UNFRAMED_VIEW } from './viewState.js';

const MONAS = { lat: -6.1754, lng: 106.8272 };
const size = { width: 400, height: 600 };
const at = (eastM, northM) => offsetPoint(MONAS, eastM, northM);
const metrePerPixel = frameView(size, { center: MONAS, spanM: 400 });

const metres = fc.integer({ min: -20_000, max: 20_000 });
const somePoints = fc.array(
  fc.tuple(metres, metres).map((offset) => at(...offset)),
  { minLength: 1, maxLength: 40 },
);
const check = (property) => fc.assert(property, { seed: 7 });

describe('the camera', () => {
  test('a fitted view shows every point clear of the edges', () =>
    check(
      fc.property(somePoints, (points) => {
        const camera = frameView(size, { bounds: boundsOf(points) });
        return points
          .map((point) => toScreen(camera, size, point))
          .every(({ x, y }) => Math.min(x, y, size.width - x, size.height - y) > 39.9);
      }),
    ));

  test('a fitted view leaves no point under the zoom buttons', () =>
    check(
      fc.property(somePoints, (points) => {
        const camera = frameView(size, { bounds: boundsOf(points), hasButtons: true });
        return points
          .map((point) => toScreen(camera, size, point))
          .every(({ x }) => x > 39.9 && size.width - x > 71.9);
      }),
    ));

  test('with nothing to show it holds Indonesia', () => {
    const [west, south, east, north] = viewBoxOf(frameView(size, { bounds: null }), size);
    expect([west < 95, south < -11, east > 141, north > 6]).toEqual([true, true, true, true]);
  });

  test('a zoom keeps its focus in place, and the scale bar true', () =>
    check(
      fc.property(fc.integer({ min: -8, max: 30 }), fc.nat(400), fc.nat(600), (power, x, y) => {
        const camera = zoomBy(metrePerPixel, size, 2 ** power, { x, y });
        expect(
          haversineM(fromScreen(camera, size, { x, y }), fromScreen(metrePerPixel, size, { x, y })),
        ).toBeLessThan(0.001);
        const { label, widthPx } = scaleBarOf(camera);
        const ends = [0, widthPx].map((px) => fromScreen(camera, size, { x: px, y: 300 }));
        expect(haversineM(...ends) / (parseFloat(label) * (label.endsWith('km') ? 1000 : 1))).toBeCloseTo(
          1,
          3,
        );
      }),
    ));

  test("a follower keeps its reader's zoom and waits for the finger, and a new key frames it afresh", () => {
    let view = followRequest(UNFRAMED_VIEW, { size, center: MONAS, spanM: 400 });
    const moves = movesFor((change) => (view = change(view)), size);
    const onward = { size, center: at(50, 0), spanM: 400 };
    moves.zoom(2);
    expect(followRequest(view, { size, center: { ...MONAS }, spanM: 400 })).toBe(view);
    moves.hold(true);
    expect(followRequest(view, onward)).toBe(view);
    moves.hold(false);
    expect(toScreen(followRequest(view, onward).camera, size, MONAS).x).toBeCloseTo(100);
    expect(toScreen(followRequest(view, { ...onward, viewKey: 1 }).camera, size, MONAS).x).toBeCloseTo(150);
  });
});

describe('drawing', () => {
  test('a simplified line keeps its ends and stays within the tolerance', () =>
    check(
      fc.property(somePoints, fc.nat(10_000), (inner, toleranceM) => {
        const points = [MONAS, ...inner, MONAS];
        const route = measureRoute(simplifyLine(points, toleranceM));
        const offM = (point) =>
          Math.min(...route.points.slice(1).map((_, i) => nearestOnSegment(route, i, point).offM));
        expect([route.points[0], route.points.at(-1)]).toEqual([MONAS, MONAS]);
        expect(Math.max(...points.map(offM))).toBeLessThanOrEqual(toleranceM * 1.001 + 0.001);
      }),
    ));

  test('a line is cut at the edges of the view, and broken where it leaves', () => {
    const hairpin = [at(-50_000, 0), at(50_000, 0), at(50_000, 100), at(0, 100)];
    expect(linePath(hairpin, metrePerPixel, size)).toBe('M-16 300L416 300M416 200L200 200');
  });

  test('a ride of 144,000 points is one unbroken run of a few hundred', () => {
    const ride = Array.from({ length: 144_000 }, (_, i) => at(i * 5, 20_000 * Math.sin(i / 9000)));
    const runs = visibleRuns(ride, frameView(size, { bounds: boundsOf(ride) }), size);
    expect(runs).toHaveLength(1);
    expect(runs[0].length).toBeLessThan(400);
  });

  test('500 pins of two looks are two batches, without those out of view', () => {
    const pins = Array.from({ length: 500 }, (_, i) => ({
      ...at(i * 20, 0),
      shape: i % 2 ? 'dot' : 'square',
    }));
    expect(pinBatches(pins, metrePerPixel, size).map(({ spots }) => spots.length)).toEqual([7, 6]);
  });
});

const square = (half) => [at(-half, -half), at(half, -half), at(half, half), at(-half, half)];
const overlays = {
  pins: [
    { id: 'west', ...at(-110, 0), label: 'Home', text: '<1' },
    { id: 'east', ...at(-90, 0) },
  ],
  lines: [{ id: 'line', points: [at(-100, -200), at(-100, 200)], dashed: true }],
  areas: [{ id: 'area', rings: [square(150), square(40)] }],
};

test.each([
  [-103, 0, 'west'],
  [-97, 0, 'east'],
  [-90, 100, 'line'],
  [100, 100, 'area'],
  [0, 0, undefined],
])('a tap %i m east and %i m north selects %s', (eastM, northM, id) => {
  expect(overlayAt(toScreen(metrePerPixel, size, at(eastM, northM)), overlays, metrePerPixel, size)?.id).toBe(
    id,
  );
});

test("Yandex's frame gets every overlay with no id or label, and a pin's text stays text", () => {
  const described = [...describeOverlays(overlays).values()].map((describeOne) => describeOne());
  expect(described.map(({ kind }) => kind)).toEqual(['area', 'line', 'pin', 'pin']);
  expect(JSON.stringify(described)).not.toMatch(/west|Home/);
  expect(decodeURIComponent(described[2].options.iconImageHref)).toContain('>&#60;1</text>');
  const copied = { ...overlays, lines: overlays.lines.map((line) => ({ ...line })) };
  expect([...describeOverlays(copied).keys()]).toEqual([...describeOverlays(overlays).keys()]);
});
