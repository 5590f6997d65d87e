import { ACHIEVEMENTS } from '@cyclist-safety/shared/constants/achievements';
import { expect, test } from 'vitest';
import { nearestBadges } from './nearestBadges.js';

function nearestCodes(facts) {
  const badges = ACHIEVEMENTS.map((badge) => {
    const progress = facts[badge.fact] ?? 0;
    return { ...badge, progress, earnedAt: progress >= badge.target ? '2027-01-07T00:00:00.000Z' : null };
  });
  return nearestBadges(badges)
    .map(({ code }) => code)
    .slice(0, 2);
}

test('a new rider is pointed to safety first', () => {
  expect(nearestCodes({})).toEqual(['contact_saved', 'sos_rehearsed']);
});

test('a higher tier is not offered before the one under it', () => {
  expect(nearestCodes({ longestKm: 45, streakDays: 1 })).toEqual(['long_50', 'streak_3']);
});
