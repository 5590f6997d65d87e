import { contract } from '@cyclist-safety/shared/contract';
import { readLeaderboard } from '../services/leaderboard.js';
import { readStreak } from '../services/streaks.js';
import { handle } from './handle.js';

const { streaks } = contract;

export const streaksHandlers = [
  handle(streaks.mine, (ctx, { user }) => readStreak(ctx, user)),
  handle(streaks.leaderboard, (ctx, { user, query }) => readLeaderboard(ctx, user, query)),
];
