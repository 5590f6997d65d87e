import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { keyOfWarning } from '@cyclist-safety/shared/briefing/changes';
import { pastStartProblem } from '@cyclist-safety/shared/schemas/events';
import { inTransaction } from '../lib/context.js';
import { idTaken, invalidInput } from '../lib/errors.js';
import { alreadyReviewed } from '../lib/review.js';
import {
  decideEvent,
  deleteMember,
  findEvent,
  insertEvent,
  insertMember,
  markEventCancelled,
} from '../repositories/events.js';
import { awardAchievements } from './achievements.js';
import { briefPlan, surveyPlan } from './briefings.js';
import { findVisibleEvent, mayManage, readEvent } from './eventReads.js';

export const notOpen = (status) => new ApiError(409, 'event_closed', `This event is ${status}`);

async function addMember(ctx, user, event) {
  const { warnings } = await briefPlan(ctx, event);
  await insertMember(ctx.db, {
    eventId: event.id,
    userId: user.id,
    now: ctx.clock.iso(),
    knownWarnings: warnings.map(keyOfWarning),
  });
}

export async function requestEvent(ctx, user, { id = randomUUID(), ...plan }) {
  // Looked up first, so that a retry which arrives after the start still finds its event.
  if (!(await findEvent(ctx.db, user.id, id))) {
    const problem = pastStartProblem(plan.startsAt, ctx.clock.now());
    if (problem) throw invalidInput([problem]);
    const event = { ...(await surveyPlan(ctx, plan)), id, requesterId: user.id, createdAt: ctx.clock.iso() };
    await inTransaction(
      ctx,
      async (ctx) => (await insertEvent(ctx.db, event)) && addMember(ctx, user, event),
    );
  }
  if ((await findEvent(ctx.db, user.id, id)).requesterId !== user.id) throw idTaken();
  return readEvent(ctx, user, id);
}

export async function reviewEvent(ctx, admin, id, decision) {
  const { status, startsAt, requesterId } = await findVisibleEvent(ctx, admin, id);
  if (status === 'cancelled') throw notOpen(status);
  if (status === 'pending' && decision.status === 'approved' && startsAt <= ctx.clock.iso()) {
    throw new ApiError(409, 'event_started', 'Its start has passed, so it can only be rejected');
  }
  if (!(await decideEvent(ctx.db, id, decision))) throw alreadyReviewed();
  await awardAchievements(ctx, requesterId);
  return readEvent(ctx, admin, id);
}

export async function joinEvent(ctx, user, id) {
  const event = await findVisibleEvent(ctx, user, id);
  if (!event.isMember) {
    if (event.status !== 'approved') throw notOpen(event.status);
    await addMember(ctx, user, event);
  }
  return readEvent(ctx, user, id);
}

export const leaveEvent = (ctx, user, id) => deleteMember(ctx.db, id, user.id);

export async function cancelEvent(ctx, user, id) {
  const event = await findVisibleEvent(ctx, user, id);
  if (!mayManage(user, event)) throw new ApiError(403, 'forbidden', 'Only its organiser can cancel an event');
  if (event.status === 'done' || event.status === 'rejected') throw notOpen(event.status);
  await markEventCancelled(ctx.db, id, ctx.clock.iso());
  return readEvent(ctx, user, id);
}
