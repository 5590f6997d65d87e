import { contract } from '@cyclist-safety/shared/contract';
import { readStreak } from '../services/streaks.js';
import { handle } from './handle.js';

const { streaks } = contract;

export const streaksHandlers = [handle(streaks.mine, (ctx, { user }) => readStreak(ctx, user))];
