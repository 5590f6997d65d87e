import { expect, test } from 'vitest';
import { colors, tones } from './colors.js';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test.each(Object.entries(tones))('text keeps a contrast of 4.5 in the %s tone', (_, tone) => {
  const meanings = ['accent', 'success', 'warning', 'danger'];
  const pairs = [
    ...['text', 'muted', ...meanings].flatMap((ink) =>
      ['page', 'card', 'tile'].map((ground) => [tone[ink], tone[ground]]),
    ),
    ...meanings.flatMap((meaning) =>
      [meaning, 'text', 'muted'].map((ink) => [tone[ink], tone[`${meaning}Tint`]]),
    ),
    [colors.white, colors.accent],
    [colors.white, colors.sos],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
