import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { createFixTimes } from './fixTimes.js';

test('on a phone that runs behind, a cached fix does not put the next one in the future', () => {
  const now = Date.UTC(2027, 0, 1);
  const onPhoneClock = createFixTimes({ now: () => now });
  onPhoneClock({ t: now + HOUR_MS - 8000 });
  expect(onPhoneClock({ t: now + HOUR_MS }).t).toBe(now);
});

test.each([
  [20_000, true],
  [60_000, false],
])(
  'a clock set back by 20 s during %i ms without fixes puts no fix in the future',
  (silenceMs, isNewWatcher) => {
    let now = 0;
    const onPhoneClock = createFixTimes({ now: () => now });
    onPhoneClock({ t: 0 });
    now = silenceMs - 20_000;
    expect(onPhoneClock({ t: silenceMs }, isNewWatcher).t).toBe(now);
  },
);
