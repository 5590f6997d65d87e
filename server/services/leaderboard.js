import { standingDates } from '@cyclist-safety/shared/calc/streak';
import { id } from '@cyclist-safety/shared/schemas/common';
import { z } from 'zod';
import { readCursor, toPage } from '../lib/paging.js';
import { findLeaders, tallyLongerStreaks } from '../repositories/streaks.js';
import { readStreak, todayIn } from './streaks.js';

const position = z.tuple([z.int32(), id]);

/** Ties share a rank. A blocked rider is left off the page but keeps their place, so all see the same ranks. */
export async function readLeaderboard(ctx, user, { regionCode = user.regionCode, cursor, limit }) {
  const board = { regionCode, dates: standingDates(todayIn(ctx, regionCode)) };
  const after = readCursor(cursor, position);
  const [leaders, { current }] = await Promise.all([
    findLeaders(ctx.db, user.id, { ...board, after, limit: limit + 1 }),
    readStreak(ctx, user),
  ]);
  const { items, nextCursor } = toPage(leaders, limit, (leader) => [leader.current, leader.id]);
  const me = regionCode && regionCode === user.regionCode && current > 0 ? { ...user, current } : null;
  const lengths = [...items, me].filter(Boolean).map((rider) => rider.current);
  const tally = lengths.length ? await tallyLongerStreaks(ctx.db, board, Math.min(...lengths)) : [];
  const withRank = (rider) => ({
    ...rider,
    rank: tally.reduce((rank, group) => (group.current > rider.current ? rank + group.count : rank), 1),
  });
  return { items: items.map(withRank), nextCursor, me: me && withRank(me) };
}
