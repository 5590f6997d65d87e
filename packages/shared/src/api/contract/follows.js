import { z } from 'zod';
import { id, idParams, line, page, pageQuery, timestamp } from '../../schemas/common.js';
import { namedRider, relatedRider, streakLengths } from '../../schemas/social.js';
import { defineDomain, endpoint } from '../define.js';

const params = z.object({ userId: id });
const ridersOfOne = { params: idParams, query: pageQuery, response: page(relatedRider) };

export const follows = defineDomain('follows', {
  search: endpoint('GET /users', {
    summary: "Search riders by display name, the caller's region first",
    query: pageQuery.extend({ q: line(100) }),
    response: page(relatedRider),
  }),
  profile: endpoint('GET /users/:id', {
    summary: "A rider's totals, streak and earned achievements",
    params: idParams,
    response: relatedRider.extend({
      followerCount: z.int(),
      followingCount: z.int(),
      totals: z.object({ rideCount: z.int(), distanceM: z.int(), movingSec: z.int() }),
      streak: streakLengths,
      achievements: z.array(z.object({ userId: id, code: z.string(), earnedAt: timestamp })),
    }),
  }),
  followers: endpoint('GET /users/:id/followers', { summary: 'Who follows a rider', ...ridersOfOne }),
  following: endpoint('GET /users/:id/following', { summary: 'Whom a rider follows', ...ridersOfOne }),
  taggable: endpoint('GET /me/following', {
    summary: 'Everyone the caller follows and so can tag, on one page, recent co-riders first',
    response: page(namedRider),
  }),
  suggestions: endpoint('GET /me/suggestions', {
    summary: 'Riders worth following, each with the reason',
    response: page(
      relatedRider.extend({
        reason: z.enum(['coRider', 'follower', 'mutual', 'region']),
        mutualCount: z.int(),
      }),
    ),
  }),
  follow: endpoint('PUT /follows/:userId', { summary: 'Follow a rider', params }),
  unfollow: endpoint('DELETE /follows/:userId', { summary: 'Stop following a rider', params }),
  removeFollower: endpoint('DELETE /followers/:userId', { summary: 'Remove a follower', params }),
  blocked: endpoint('GET /blocks', {
    summary: 'The riders whom the caller has blocked',
    query: pageQuery,
    response: page(namedRider),
  }),
  block: endpoint('PUT /blocks/:userId', { summary: 'Block a rider, which ends follows both ways', params }),
  unblock: endpoint('DELETE /blocks/:userId', { summary: 'Unblock a rider', params }),
});
