import { contract } from '@cyclist-safety/shared/contract';
import { previewBriefing } from '../services/briefings.js';
import {
  readEvent,
  readEventQueue,
  readInvitation,
  readOwnEvents,
  readUpcomingEvents,
} from '../services/eventReads.js';
import { cancelEvent, joinEvent, leaveEvent, requestEvent, reviewEvent } from '../services/events.js';
import { setPoster } from '../services/posters.js';
import { handle } from './handle.js';

const { events } = contract;

export const eventsHandlers = [
  handle(events.upcoming, (ctx, { user, query }) => readUpcomingEvents(ctx, user, query)),
  handle(events.mine, (ctx, { user, query }) => readOwnEvents(ctx, user, query)),
  handle(events.preview, (ctx, { body }) => previewBriefing(ctx, body)),
  handle(events.request, (ctx, { user, body }) => requestEvent(ctx, user, body)),
  handle(events.get, (ctx, { user, params }) => readEvent(ctx, user, params.id)),
  handle(events.invitation, (ctx, { params }) => readInvitation(ctx, params.id)),
  handle(events.join, (ctx, { user, params }) => joinEvent(ctx, user, params.id)),
  handle(events.leave, (ctx, { user, params }) => leaveEvent(ctx, user, params.id)),
  handle(events.cancel, (ctx, { user, params }) => cancelEvent(ctx, user, params.id)),
  handle(events.setPoster, (ctx, { user, params, body }) => setPoster(ctx, user, params.id, body)),
  handle(events.queue, (ctx, { user, query }) => readEventQueue(ctx, user, query)),
  handle(events.review, (ctx, { user, params, body }) => reviewEvent(ctx, user, params.id, body)),
];
