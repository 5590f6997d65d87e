import { z } from 'zod';
import { idParams, page, pageQuery } from '../../schemas/common.js';
import { ride, rideInput, rideWithTrack } from '../../schemas/ride.js';
import { defineDomain, endpoint } from '../define.js';

export const rides = defineDomain('rides', {
  create: endpoint('POST /rides', {
    summary: 'Save a ride. The server works out its figures from the points',
    body: rideInput,
    bodyLimitBytes: 32 * 1024 * 1024,
    response: ride,
  }),
  list: endpoint('GET /rides', {
    summary: 'Own rides, newest first',
    query: pageQuery,
    response: page(ride),
  }),
  get: endpoint('GET /rides/:id', {
    summary: 'One own ride with its accepted points',
    params: idParams,
    query: z.object({ track: z.enum(['points', 'packed', 'none']).default('points') }),
    response: rideWithTrack,
  }),
  remove: endpoint('DELETE /rides/:id', {
    summary: 'Delete a ride and its points for good',
    params: idParams,
  }),
});
