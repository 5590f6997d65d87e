import { contract } from '@cyclist-safety/shared/contract';
import {
  countHazards,
  listHazardQueue,
  listHazards,
  listOwnReports,
  readHazard,
  reportHazard,
  retireHazard,
  reviewHazard,
} from '../services/hazards.js';
import { handle } from './handle.js';

const { hazards } = contract;

export const hazardsHandlers = [
  handle(hazards.report, (ctx, { user, body }) => reportHazard(ctx, user, body)),
  handle(hazards.list, (ctx, { user, query }) => listHazards(ctx, user, query)),
  handle(hazards.count, (ctx, { user, query }) => countHazards(ctx, query.regionCode ?? user.regionCode)),
  handle(hazards.get, (ctx, { user, params }) => readHazard(ctx, user, params.id)),
  handle(hazards.mine, (ctx, { user, query }) => listOwnReports(ctx, user, query)),
  handle(hazards.queue, (ctx, { user, query }) => listHazardQueue(ctx, user, query)),
  handle(hazards.review, (ctx, { user, params, body }) => reviewHazard(ctx, user, params.id, body)),
  handle(hazards.retire, (ctx, { params }) => retireHazard(ctx, params.id)),
];
