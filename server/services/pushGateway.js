import { publish } from '../db/bus.js';
import { findLinkedUsers } from '../repositories/sosAlerts.js';
import { findNextWaiting, insertNotice } from '../repositories/sosNotices.js';
import { enqueueJob } from './jobQueue.js';

export const TEXT_CHANNELS = ['sms', 'email'];

/** First alerts have queues of their own, so that neither a dead gateway nor a flood of repeats delays them. */
export const noticeQueue = (channel, isFirstAlert) => `${isFirstAlert ? 'firstAlert' : 'notice'}:${channel}`;

export const addressesOf = ({ name, phone, email }) => [
  { name, channel: 'sms', address: phone },
  ...(email ? [{ name, channel: 'email', address: email }] : []),
];

/** The server's side of `PushGateway`: every word to a contact leaves through here. */
export const pushGateway = {
  /** Calls `onMessage({type, id?})` when an SOS that this account raised or was alerted to changes, on any server. */
  register({ bus }, userId, onMessage) {
    const stops = ['sos', 'alerts'].map((type) =>
      bus.subscribe(`${type}:${userId}`, (id) => onMessage({ type, id })),
    );
    return () => stops.forEach((stop) => stop());
  },

  /** Tells the rider's open app and live page, once the transaction commits. */
  announceStatus: ({ db }, { userId, sosId }) => publish(db, `sos:${userId}`, sosId),

  /** Also tells the open apps of the contacts who were alerted. */
  async announce({ db }, event, changedIds = [event.id]) {
    for (const { id } of await findLinkedUsers(db, changedIds)) await publish(db, `alerts:${id}`);
    await pushGateway.announceStatus({ db }, { userId: event.userId, sosId: event.id });
  },

  /**
   * Queues a text or e-mail, once. One event's notices reach an address in order, because a notice gets its
   * job only when the one before it is done. Hold `lockRiderSos`.
   */
  async enqueue(ctx, { status = 'waiting', isFirstAlert, ...notice }) {
    const queued = await insertNotice(ctx.db, { ...notice, status, createdAt: ctx.clock.iso() });
    if (queued?.status !== 'waiting') return;
    const isNext = queued.kind === 'alert' || (await findNextWaiting(ctx.db, queued)).id === queued.id;
    if (isNext) await enqueueJob(ctx, noticeQueue(queued.channel, isFirstAlert), queued.id);
  },
};
