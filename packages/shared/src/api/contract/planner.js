import { z } from 'zod';
import {
  directionsRequest,
  loopRequest,
  plannedLoop,
  plannedRoute,
  streetsQuery,
} from '../../schemas/planner.js';
import { defineDomain, endpoint } from '../define.js';

const polylines = z.array(z.string());
const rateLimit = { count: 300, perSec: 60, isPerServer: true };

export const planner = defineDomain('planner', {
  loop: endpoint('POST /routes/loop', {
    summary: 'A loop of about that distance on bike-friendly roads, with the hazards that it meets',
    body: loopRequest,
    rateLimit,
    response: plannedLoop,
  }),
  directions: endpoint('POST /routes/directions', {
    summary: 'A route through waypoints, with its turns',
    body: directionsRequest,
    rateLimit,
    response: plannedRoute,
  }),
  streets: endpoint('GET /streets', {
    summary: 'The streets of an area as polylines, for pictures',
    query: streetsQuery,
    rateLimit,
    response: z.object({ major: polylines, minor: polylines }),
  }),
});
