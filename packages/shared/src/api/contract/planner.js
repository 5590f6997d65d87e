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

export const planner = defineDomain('planner', {
  loop: endpoint('POST /routes/loop', {
    summary: 'A loop of about that distance on bike-friendly roads, with the hazards that it meets',
    body: loopRequest,
    response: plannedLoop,
  }),
  directions: endpoint('POST /routes/directions', {
    summary: 'A route through waypoints, with its turns',
    body: directionsRequest,
    response: plannedRoute,
  }),
  streets: endpoint('GET /streets', {
    summary: 'The streets of an area as polylines, for pictures',
    query: streetsQuery,
    rateLimit: { count: 120, perSec: 60 },
    response: z.object({ major: polylines, minor: polylines }),
  }),
});
