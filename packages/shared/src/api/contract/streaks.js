import { z } from 'zod';
import { id } from '../../schemas/common.js';
import { streakLengths } from '../../schemas/social.js';
import { defineDomain, endpoint } from '../define.js';

const date = z.iso.date().nullable();

export const streaks = defineDomain('streaks', {
  mine: endpoint('GET /me/streak', {
    summary: 'The riding streak, and the last date on which a ride extends it',
    response: streakLengths.extend({ userId: id, lastRideDate: date, rideBy: date }),
  }),
});
