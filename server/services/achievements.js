import { ACHIEVEMENTS } from '@cyclist-safety/shared/constants/achievements';
import { inTransaction } from '../lib/context.js';
import { findFacts } from '../repositories/achievementFacts.js';
import { findAchievements, insertAchievements, markAchievementsSeen } from '../repositories/achievements.js';
import { lockRider } from '../repositories/locks.js';

/** Awards whatever the stored facts have earned, each once and for good. Resolves to the facts. */
export const awardAchievements = (ctx, userId) =>
  inTransaction(ctx, async (ctx) => {
    await lockRider(ctx.db, userId);
    const facts = await findFacts(ctx.db, userId);
    const codes = ACHIEVEMENTS.filter(({ fact, target }) => facts[fact] >= target).map(({ code }) => code);
    await insertAchievements(ctx.db, userId, codes, ctx.clock.iso());
    return facts;
  });

export async function listAchievements(ctx, user) {
  // Awarding here too gives a badge that is new in the catalogue to riders who already qualify.
  const facts = await awardAchievements(ctx, user.id);
  const earned = await findAchievements(ctx.db, user.id);
  const items = ACHIEVEMENTS.map((badge) => {
    const award = earned.find(({ code }) => code === badge.code);
    return {
      ...badge,
      earnedAt: null,
      isNew: false,
      ...award,
      progress: award ? badge.target : facts[badge.fact],
    };
  });
  return { items, nextCursor: null };
}

export const markSeen = (ctx, user, codes) => markAchievementsSeen(ctx.db, user.id, codes);
