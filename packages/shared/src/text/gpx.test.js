import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { toGpx } from './gpx.js';

test('an independent parser reads back the title, the points, their times and the pause', () => {
  const points = [0, 0, 1, 1].map((segment, index) => ({
    t: Date.UTC(2026, 0, 1, 0, 0, index),
    lat: [1e-7, -0.0000012, -6.1234567, -6.2][index],
    lng: 109.3333333,
    segment,
  }));
  const text = toGpx({ title: 'Gowes & <Kopi> "pagi" ]]> 🚴\u0007!', points });
  const [{ properties, geometry }] = gpx(
    new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml'),
  ).features;
  const inSegments = (values) => [values.slice(0, 2), values.slice(2)];

  expect(properties).toMatchObject({ name: 'Gowes & <Kopi> "pagi" ]]> 🚴 !', type: 'cycling' });
  expect(geometry.coordinates).toEqual(inSegments(points.map(({ lat, lng }) => [lng, lat])));
  expect(properties.coordinateProperties.times).toEqual(
    inSegments(points.map(({ t }) => new Date(t).toISOString())),
  );
  // GPX's decimals have no exponent, which JavaScript would write near the equator.
  expect(text).toContain('lat="0.0000001"');
});
