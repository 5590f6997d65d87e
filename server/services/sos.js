import { randomUUID } from 'node:crypto';
import { isPrecise } from '@cyclist-safety/shared/calc/fix';
import { gradePosition } from '@cyclist-safety/shared/calc/sosPosition';
import { z } from 'zod';
import { idTaken, notFound } from '../lib/errors.js';
import { readCursor, toPage } from '../lib/paging.js';
import { inTurn } from '../lib/turns.js';
import {
  findSos,
  findSosPage,
  insertSos,
  lockRiderSos,
  moveSos,
  resolveSosUpTo,
} from '../repositories/sos.js';
import { findRecipients } from '../repositories/sosNotices.js';
import { pushGateway } from './pushGateway.js';
import { alertContact, followUp } from './sosNotices.js';
import { readReport } from './sosReport.js';

async function withDelivery({ db }, events) {
  const recipients = await findRecipients(
    db,
    events.map(({ id }) => id),
  );
  return events.map((event) => ({
    ...event,
    delivered: 'sent',
    recipients: recipients.filter(({ sosId }) => sosId === event.id),
  }));
}

async function requireOwn({ db }, user, id) {
  const event = await findSos(db, user.id, id);
  if (!event) throw notFound('SOS');
  return event;
}

export const readSos = async (ctx, user, id) =>
  (await withDelivery(ctx, [await requireOwn(ctx, user, id)]))[0];

export async function listSos(ctx, user, { cursor, limit }) {
  const rows = await findSosPage(ctx.db, user.id, { before: readCursor(cursor, z.int()), limit: limit + 1 });
  const { items, nextCursor } = toPage(rows, limit, (row) => row.arrival);
  return { items: await withDelivery(ctx, items), nextCursor };
}

async function change(ctx, user, id, work) {
  await inTurn(ctx, `sos:${user.id}`, async (ctx) => {
    await lockRiderSos(ctx.db, user.id);
    await work(ctx);
  });
  return readSos(ctx, user, id);
}

/** The event and its notices are one transaction, so a repeat finds both or neither. */
export const raiseSos = (ctx, user, { id = randomUUID(), trigger, ...body }) =>
  change(ctx, user, id, async (ctx) => {
    const { createdAt, position } = readReport(body, ctx.clock.now());
    const receivedAt = ctx.clock.iso();
    const event = await insertSos(ctx.db, {
      id,
      userId: user.id,
      trigger,
      ...position,
      createdAt,
      receivedAt,
    });
    if (event) {
      await alertContact(ctx, event);
      await pushGateway.announce(ctx, event);
    } else if (!(await findSos(ctx.db, user.id, id))) {
      throw idTaken();
    }
  });

async function move(ctx, event, position) {
  const isSame = ['lat', 'lng', 'accuracyM'].every((field) => event[field] === position[field]);
  if (isSame && gradePosition(event) !== 'stale') return;
  await moveSos(ctx.db, event.id, position);
  // A rough position is news only to someone who has none, and must not use up the follow-up for the good one.
  if (isPrecise(position)) await followUp(ctx, 'good', [event.id]);
  else if (['none', 'stale'].includes(gradePosition(event))) await followUp(ctx, 'rough', [event.id]);
}

export const updateSos = (ctx, user, id, body) =>
  change(ctx, user, id, async (ctx) => {
    const event = await requireOwn(ctx, user, id);
    if (event.resolvedAt) return;
    const { position, resolvedAt } = readReport(body, ctx.clock.now());
    if (position.lat !== null) await move(ctx, event, position);
    if (!resolvedAt) return pushGateway.announce(ctx, event);
    const endedIds = await resolveSosUpTo(ctx.db, event, resolvedAt);
    await followUp(ctx, 'safe', endedIds);
    await pushGateway.announce(ctx, event, endedIds);
  });

export const alertNewContact = (ctx, user, id) =>
  change(ctx, user, id, async (ctx) => {
    const event = await requireOwn(ctx, user, id);
    if (event.resolvedAt) return;
    await alertContact(ctx, event);
    await pushGateway.announce(ctx, event);
  });
