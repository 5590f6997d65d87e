import { contract } from '@cyclist-safety/shared/contract';
import { block, follow, removeFollower, unblock, unfollow } from '../services/follows.js';
import { handle } from './handle.js';

const { follows } = contract;

const onRider =
  (change) =>
  (ctx, { user, params }) =>
    change(ctx, user, params.userId);

export const followsHandlers = [
  handle(follows.follow, onRider(follow)),
  handle(follows.unfollow, onRider(unfollow)),
  handle(follows.removeFollower, onRider(removeFollower)),
  handle(follows.block, onRider(block)),
  handle(follows.unblock, onRider(unblock)),
];
