import { localDate } from '@cyclist-safety/shared/calc/localTime';
import { rideTotals } from '@cyclist-safety/shared/calc/rideTotals';
import { standingDates } from '@cyclist-safety/shared/calc/streak';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { readTimeCursor, toPage } from '../lib/paging.js';
import { findAchievements } from '../repositories/achievements.js';
import { findAllFollowees, findSuggestions } from '../repositories/acquaintances.js';
import { countFollows, findListedRiders } from '../repositories/riderLists.js';
import { findRideTotals } from '../repositories/rideTotals.js';
import { requireVisibleRider } from './follows.js';
import { readStreak, todayIn } from './streaks.js';

const SUGGESTION_COUNT = 20;

// The exact moment would tell others when a rider gets home, and which approved hazard they reported.
const toDayOnly = (zone) => (earned) => ({
  ...earned,
  earnedAt: toIso(Date.parse(localDate(earned.earnedAt, zone)) - zone.offsetHours * HOUR_MS),
});

export async function readRiderProfile(ctx, user, riderId) {
  const rider = await requireVisibleRider(ctx, user, riderId);
  const [counts, totals, streak, achievements] = await Promise.all([
    countFollows(ctx.db, riderId),
    findRideTotals(ctx.db, riderId),
    readStreak(ctx, rider),
    findAchievements(ctx.db, riderId),
  ]);
  return {
    ...rider,
    ...counts,
    totals: totals ?? rideTotals([]),
    streak,
    achievements:
      riderId === user.id ? achievements : achievements.map(toDayOnly(zoneOfRegion(rider.regionCode))),
  };
}

/** A page of `ownerId`'s `followers`, `following` or `blocked`. */
export async function listRiders(ctx, user, { list, ownerId, cursor, limit }) {
  const after = readTimeCursor(cursor);
  await requireVisibleRider(ctx, user, ownerId);
  const riders = await findListedRiders(ctx.db, user.id, { list, ownerId, after, limit: limit + 1 });
  return toPage(riders, limit, (rider) => [rider.listedAt, rider.id]);
}

export const listTaggable = async (ctx, user) => ({
  items: await findAllFollowees(ctx.db, user.id),
  nextCursor: null,
});

export async function suggestRiders(ctx, user) {
  const dates = standingDates(todayIn(ctx, user.regionCode));
  return { items: await findSuggestions(ctx.db, user, { dates, limit: SUGGESTION_COUNT }), nextCursor: null };
}
