import { isFullRide, rideTotals } from '@cyclist-safety/shared/calc/rideTotals';
import { measureStreak } from '@cyclist-safety/shared/calc/streak';
import { lockRider } from '../repositories/locks.js';
import { findRankedRides, saveRideTotals } from '../repositories/rideTotals.js';
import { saveStreak } from '../repositories/streaks.js';
import { awardAchievements } from './achievements.js';

/** Works out these riders' streaks, totals and badges afresh. Call it in the transaction that changed their rides. */
export async function recountRides(ctx, userIds) {
  // In one order everywhere, or two riders who tag each other at once would deadlock.
  for (const userId of userIds.toSorted()) {
    await lockRider(ctx.db, userId);
    const rides = await findRankedRides(ctx.db, userId);
    await saveStreak(ctx.db, userId, measureStreak(rides.filter(isFullRide).map((ride) => ride.localDate)));
    await saveRideTotals(ctx.db, userId, rideTotals(rides));
    await awardAchievements(ctx, userId);
  }
}
