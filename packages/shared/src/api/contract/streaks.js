import { z } from 'zod';
import { id, page, pageQuery, regionCode } from '../../schemas/common.js';
import { namedRider, streakLengths } from '../../schemas/social.js';
import { defineDomain, endpoint } from '../define.js';

const date = z.iso.date().nullable();
const standing = namedRider.extend({ rank: z.int(), current: z.int() });

export const streaks = defineDomain('streaks', {
  mine: endpoint('GET /me/streak', {
    summary: 'The riding streak, and the last date on which a ride extends it',
    response: streakLengths.extend({ userId: id, lastRideDate: date, rideBy: date }),
  }),
  leaderboard: endpoint('GET /leaderboard', {
    summary: "A region's standing streaks, with the caller's own rank on every page",
    query: pageQuery.extend({ regionCode: regionCode.optional() }),
    response: page(standing).extend({ me: standing.nullable() }),
  }),
});
