import { contract } from '@cyclist-safety/shared/contract';
import { listAchievements, markSeen } from '../services/achievements.js';
import { handle } from './handle.js';

const { achievements } = contract;

export const achievementsHandlers = [
  handle(achievements.mine, (ctx, { user }) => listAchievements(ctx, user)),
  handle(achievements.markSeen, (ctx, { user, body }) => markSeen(ctx, user, body.codes)),
];
