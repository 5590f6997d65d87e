import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { sosMessage } from '@cyclist-safety/shared/text/sosMessage';
import { inTransaction } from '../lib/context.js';
import { findSos, lockRiderSos } from '../repositories/sos.js';
import { findNextWaiting, findWaitingNotice, setNoticeStatus } from '../repositories/sosNotices.js';
import { enqueueJob } from './jobQueue.js';
import { noticeQueue, pushGateway } from './pushGateway.js';
import { whereabouts } from './sosAlerts.js';

const GIVE_UP_AFTER_MS = 3 * DAY_MS;
const STATUS_BY_CHANNEL_STATE = { live: 'accepted', test: 'test', off: 'off' };

/** Hands a message to its gateway, and resolves to the recipient's status. It throws if the gateway fails. */
export async function handOver({ messenger }, { channel, address }, message) {
  const state = messenger.channels[channel];
  if (state !== 'off') await messenger.send({ to: address, channel, ...message });
  return STATUS_BY_CHANNEL_STATE[state];
}

// Worded only now, so that a notice that had to wait tells the newest position and says that it is late.
async function send(ctx, notice) {
  if (notice.createdAt < ctx.clock.iso(-GIVE_UP_AFTER_MS)) return 'failed';
  // A delayed "is safe" must never call off a newer alarm, nor an old position replace its own.
  if (notice.kind !== 'alert' && notice.isOvertaken) return 'dropped';
  const event = await findSos(ctx.db, notice.userId, notice.sosId);
  const message = sosMessage(notice.kind, event, {
    name: notice.displayName,
    language: notice.language,
    zone: zoneOfRegion(whereabouts(event, notice.regionCode).regionCode),
    now: ctx.clock.now(),
  });
  return handOver(ctx, notice, message);
}

/** The job of one queued notice. */
export async function deliverNotice(ctx, noticeId) {
  const notice = await findWaitingNotice(ctx.db, noticeId);
  if (!notice) return;
  const status = await send(ctx, notice);
  await inTransaction(ctx, async (ctx) => {
    await lockRiderSos(ctx.db, notice.userId);
    await setNoticeStatus(ctx.db, notice.id, status);
    const next = await findNextWaiting(ctx.db, notice);
    if (next) await enqueueJob(ctx, noticeQueue(next.channel), next.id);
    await pushGateway.announceStatus(ctx, notice);
  });
}
