import { writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { countPackedPoints, packTrack, unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRide } from '@cyclist-safety/shared/calc/ride';
import { packPlaceTable, placeNear } from '@cyclist-safety/shared/places/placeTable';
import { bboxQuery } from '@cyclist-safety/shared/schemas/bbox';
import { moduleInput } from '@cyclist-safety/shared/schemas/modules';
import { rideInput } from '@cyclist-safety/shared/schemas/ride';
import { routeLine } from '@cyclist-safety/shared/schemas/routeLine';
import { expect, test } from 'vitest';
import { generateRide, laps, seededRandom } from '../../../packages/shared/test/generatedRides.js';
import { mutantsOf } from '../../../packages/shared/test/mutations.js';
import { readTrack } from '../../../scripts/lib/readTrack.js';
import { parseLesson } from '../../lessons/parseLesson.js';
import { useDataDir } from '../support/useRoads.js';

const fixes = generateRide([[200, 6]], { shape: laps(300), everySec: 10, scatterM: 2 });
const isPosition = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** `read` gives nothing for text that it refuses. What it takes must pass `check`, and both must happen. */
function tryMutants(valid, count, read, check) {
  const taken = mutantsOf(valid, count).map(read).filter(Boolean);
  taken.forEach((result) => check(result));
  expect(taken.length).toBeGreaterThan(count / 50);
  expect(taken.length).toBeLessThan(count);
}

const refusingWith = (message, read) => (text) => {
  try {
    return read(text);
  } catch (error) {
    expect(error.message).toMatch(message);
  }
};

test('a mutated packed track is refused, or gives points on earth and whole figures', () => {
  const [startedAt, endedAt] = [fixes[0], fixes.at(-1)].map(({ t }) => new Date(t).toISOString());
  const read = (chunk) => rideInput.safeParse({ startedAt, endedAt, packedPoints: [chunk] }).data;
  tryMutants(packTrack(fixes)[0], 1500, read, (ride) => {
    const points = unpackTrack(ride.packedPoints);
    expect(points.filter(isPosition)).toHaveLength(countPackedPoints(ride.packedPoints[0]));
    expect(unpackTrack(packTrack(points)).map(({ t, lat, lng }) => [t, lat, lng])).toEqual(
      points.map(({ t, lat, lng }) => [t, lat, lng]),
    );
    const { distanceM, movingSec, avgKmh, maxKmh } = measureRide(ride);
    expect([distanceM, movingSec, avgKmh, maxKmh].every((figure) => figure >= 0 && figure < Infinity)).toBe(
      true,
    );
  });
});

test('a mutated route line is refused, or is a line on earth that survives encoding again', () => {
  tryMutants(
    encodePolyline(fixes),
    1500,
    (text) => routeLine.safeParse(text).data,
    (line) => {
      const points = decodePolyline(line);
      expect(points.every(isPosition)).toBe(true);
      expect(pathLengthM(points)).toBeGreaterThanOrEqual(100);
      expect(decodePolyline(encodePolyline(points))).toEqual(points);
    },
  );
});

test('a mutated box is refused, or is a box on earth', () => {
  tryMutants(
    '106.7,-6.3,106.9,-6.1',
    1000,
    (text) => bboxQuery.safeParse(text).data,
    (box) => {
      const [west, south, east, north] = box;
      expect(box).toHaveLength(4);
      expect([
        isPosition({ lat: south, lng: west }),
        isPosition({ lat: north, lng: east }),
        west <= east,
        south <= north,
      ]).not.toContain(false);
    },
  );
});

test('a mutated track file is refused with its cause, or gives timed fixes on earth', () => {
  const file = path.join(useDataDir(), 'ride.csv');
  const rows = fixes.slice(0, 5).map(({ t, lat, lng }) => [t, lat.toFixed(6), lng.toFixed(6), 6.5, 5]);
  const read = refusingWith(/^Cannot read .*ride\.csv: .*(line \d|header|no fixes)/s, (text) => {
    writeFileSync(file, text);
    return readTrack(file);
  });
  tryMutants(['t,lat,lng,speedMs,accuracyM', ...rows].join('\n'), 600, read, (track) => {
    const isSound = (fix) =>
      isPosition(fix) && fix.t > 0 && Object.values(fix).every((value) => Number.isFinite(value ?? 0));
    expect(track.filter((fix) => !isSound(fix))).toEqual([]);
  });
});

test('a mutated lesson file is refused by name, or is a lesson whose quiz can be answered', async () => {
  const valid = await readFile(new URL('../../lessons/maintenance.en.md', import.meta.url), 'utf8');
  expect(parseLesson(`\ufeff${valid.replaceAll('\n', '\r\n')}`, 'a.md')).toEqual(parseLesson(valid, 'a.md'));
  const read = refusingWith(/^The lesson a\.md cannot be read: \S/, (text) => parseLesson(text, 'a.md'));
  tryMutants(valid, 150, read, (lesson) => {
    expect(moduleInput.parse(lesson)).toEqual(lesson);
    expect(lesson.quiz.every(({ options, answerIdx }) => options[answerIdx])).toBe(true);
  });
});

test('the place table refuses a mutated village, or gives back its name and those of its neighbours', () => {
  const random = seededRandom(3);
  const neighbours = Array.from({ length: 20 }, (_, index) => ({
    name: `Desa ${index}`,
    lat: -7 - random(),
    lng: 110 + random(),
  }));
  const read = refusingWith(/does not fit|cannot be in a name/, (row) => {
    const [name, lat, lng] = row.split(',');
    const villages = [{ name, lat: Number(lat), lng: Number(lng) }, ...neighbours].map((each) => ({
      ...each,
      district: 0,
      regency: 0,
    }));
    return {
      villages,
      table: packPlaceTable({
        villages,
        districts: ['Depok'],
        regencies: [['34', 'Kabupaten Sleman']],
        outline: [],
      }),
    };
  });
  tryMutants('Condong Catur,-6.7561,109.3952', 1000, read, ({ villages, table }) => {
    expect(villages.map((village) => placeNear(table, village).village)).toEqual(
      villages.map(({ name }) => name),
    );
  });
});
