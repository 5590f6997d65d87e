import { localDate } from '@cyclist-safety/shared/calc/localTime';
import { measureStreak, streakOn } from '@cyclist-safety/shared/calc/streak';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { findStreak } from '../repositories/streaks.js';

export const todayIn = (ctx, regionCode) => localDate(ctx.clock.now(), zoneOfRegion(regionCode));

export async function readStreak(ctx, rider) {
  const measured = (await findStreak(ctx.db, rider.id)) ?? measureStreak([]);
  return { userId: rider.id, ...streakOn(todayIn(ctx, rider.regionCode), measured) };
}
