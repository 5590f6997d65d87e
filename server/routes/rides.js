import { contract } from '@cyclist-safety/shared/contract';
import { listRides, readRide, removeRide, saveRide } from '../services/rides.js';
import { writeRideJson } from '../tracks/rideJson.js';
import { readRideUpload } from '../tracks/trackWork.js';
import { handle } from './handle.js';

const { rides } = contract;

export const ridesHandlers = [
  handle(rides.create, (ctx, { user, body }) => saveRide(ctx, user, body), { parseBody: readRideUpload }),
  handle(rides.list, (ctx, { user, query }) => listRides(ctx, user, query)),
  handle(
    rides.get,
    (ctx, { user, params, query }) => readRide(ctx, user, params.id, query.track !== 'none'),
    {
      writeReply: (ride, { query }) => query.track === 'points' && writeRideJson(ride),
    },
  ),
  handle(rides.remove, (ctx, { user, params }) => removeRide(ctx, user, params.id)),
];
