import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { nearestPlace } from '../geo/places.js';
import { notFound } from '../lib/errors.js';
import { findAlerts, markAlertSeen } from '../repositories/sosAlerts.js';
import { pushGateway } from './pushGateway.js';

const ALERT_LIFETIME_MS = 7 * DAY_MS;
const MAX_ALERTS = 100;

/** The nearest place and its province, or else no place and the rider's own province. */
export function whereabouts(event, homeRegionCode) {
  const nearest = event.lat === null ? null : nearestPlace(event);
  return { place: nearest?.name ?? null, regionCode: nearest?.regionCode ?? homeRegionCode };
}

export async function listAlerts({ db, clock }, contact) {
  const alerts = await findAlerts(db, contact.id, {
    since: clock.iso(-ALERT_LIFETIME_MS),
    limit: MAX_ALERTS,
  });
  return alerts.map((alert) => ({ ...alert, ...whereabouts(alert, alert.regionCode) }));
}

export async function acknowledgeAlert(ctx, contact, sosId) {
  const seen = await markAlertSeen(ctx.db, contact.id, sosId);
  if (!seen) throw notFound('alert');
  await pushGateway.announceStatus(ctx, { userId: seen.userId, sosId });
}
