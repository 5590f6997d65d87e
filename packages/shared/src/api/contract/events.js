import { z } from 'zod';
import { idParams, page, pageQuery, regionCode } from '../../schemas/common.js';
import {
  briefing,
  event,
  eventPlan,
  eventPoster,
  eventRequest,
  eventSummary,
  invitation,
} from '../../schemas/events.js';
import { reviewInput } from '../../schemas/review.js';
import { ROUTE_BODY_LIMIT_BYTES } from '../../schemas/routeLine.js';
import { defineDomain, endpoint } from '../define.js';

const oneEvent = { params: idParams, response: event };
const eventList = { query: pageQuery, response: page(eventSummary) };

export const events = defineDomain('events', {
  upcoming: endpoint('GET /events', {
    summary: "Approved events that have not started, in a region or the rider's own",
    query: pageQuery.extend({ regionCode: regionCode.optional() }),
    response: page(eventSummary).extend({ total: z.int() }),
  }),
  mine: endpoint('GET /me/events', {
    summary: 'Events that the rider requested or joined, until a week after their start',
    ...eventList,
  }),
  preview: endpoint('POST /events/briefing', {
    summary: 'The briefing that a route, time and checkpoints would get',
    body: eventPlan,
    bodyLimitBytes: ROUTE_BODY_LIMIT_BYTES,
    response: briefing,
  }),
  request: endpoint('POST /events', {
    summary: 'Request an event, which stays pending until an admin decides',
    body: eventRequest,
    bodyLimitBytes: ROUTE_BODY_LIMIT_BYTES,
    response: event,
  }),
  get: endpoint('GET /events/:id', { summary: 'An event, with its briefing as of now', ...oneEvent }),
  invitation: endpoint('GET /events/:id/invitation', {
    summary: "What an approved event's public page shows",
    access: 'public',
    params: idParams,
    response: invitation,
  }),
  join: endpoint('PUT /events/:id/membership', { summary: 'Join an approved event', ...oneEvent }),
  leave: endpoint('DELETE /events/:id/membership', { summary: 'Leave an event', params: idParams }),
  cancel: endpoint('POST /events/:id/cancel', {
    summary: 'Cancel an event, as its organiser or an admin',
    ...oneEvent,
  }),
  setPoster: endpoint('PUT /events/:id/poster', {
    summary: "Put an uploaded poster on an approved event's public page, as its organiser",
    params: idParams,
    body: eventPoster,
    response: eventPoster,
  }),
  queue: endpoint('GET /admin/events', {
    summary: 'Pending requests, soonest first',
    access: 'admin',
    ...eventList,
  }),
  review: endpoint('POST /admin/events/:id/review', {
    summary: 'Approve a request, or reject it with a reason',
    access: 'admin',
    body: reviewInput,
    ...oneEvent,
  }),
});
