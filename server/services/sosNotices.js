import { DAY_MS, HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { findContact } from '../repositories/contacts.js';
import { insertAppNotices } from '../repositories/sosAlerts.js';
import { findAlertedAddresses, findAlertTimes } from '../repositories/sosNotices.js';
import { addressesOf, pushGateway } from './pushGateway.js';

const MAX_ALERTS_AN_HOUR = 6;
const MAX_ALERTS_A_DAY = 20;

/**
 * Each rider, channel and trigger is counted alone, so that stray presses cannot use up the automatic alert.
 * The first alert in an hour always goes out.
 */
async function admit(ctx, event, channel) {
  if (ctx.messenger.channels[channel] === 'off') return { status: 'off' };
  const today = await findAlertTimes(ctx.db, event, channel, ctx.clock.iso(-DAY_MS));
  const hourAgo = ctx.clock.iso(-HOUR_MS);
  const thisHour = today.filter(({ createdAt }) => createdAt > hourAgo);
  if (thisHour.length === 0) return { isFirstAlert: true };
  return thisHour.length < MAX_ALERTS_AN_HOUR && today.length < MAX_ALERTS_A_DAY ? {} : { status: 'capped' };
}

/** Alerts the rider's present contact in every way that they have not been alerted yet. */
export async function alertContact(ctx, event) {
  const contact = await findContact(ctx.db, event.userId);
  if (!contact) return;
  await insertAppNotices(ctx.db, event, contact, ctx.clock.iso());
  for (const to of addressesOf(contact)) {
    const alert = { ...to, kind: 'alert', sosId: event.id, userId: event.userId };
    await pushGateway.enqueue(ctx, { ...alert, ...(await admit(ctx, event, to.channel)) });
  }
}

/** Sends one more notice to each address that was alerted to any of these events. */
export async function followUp(ctx, kind, sosIds) {
  for (const to of await findAlertedAddresses(ctx.db, sosIds))
    await pushGateway.enqueue(ctx, { ...to, kind });
}
