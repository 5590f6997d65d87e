import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';

/** The payload is the other rider, so that lists can show them before the server knows. */
const writeAbout = (endpoint) =>
  defineWrite(endpoint, {
    lane: 'follows',
    send: (rider, other) => rider.api(endpoint, { params: { userId: other.id } }),
    refreshes: ['follows', 'stories', 'streaks', 'rides'],
  });

export const follow = writeAbout(contract.follows.follow);
export const unfollow = writeAbout(contract.follows.unfollow);
export const followerRemoval = writeAbout(contract.follows.removeFollower);
export const block = writeAbout(contract.follows.block);
export const unblock = writeAbout(contract.follows.unblock);
