import { isOnEarth } from '@cyclist-safety/shared/calc/fix';
import { NO_POSITION } from '@cyclist-safety/shared/calc/sosPosition';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';

const CLOCK_TOLERANCE_MS = MINUTE_MS;
const LONGEST_BELIEVABLE_DELAY_MS = 365 * DAY_MS;

/** Reads what a phone reports of an SOS. Its clock is corrected and never held against it. */
export function readReport(body, now) {
  const differenceMs = body.sentAt ? now - Date.parse(body.sentAt) : 0;
  const skewMs = Math.abs(differenceMs) > CLOCK_TOLERANCE_MS ? differenceMs : 0;

  function onServerClock(phoneTime) {
    const time = Date.parse(phoneTime) + skewMs;
    return time <= now && time > now - LONGEST_BELIEVABLE_DELAY_MS ? time : now;
  }

  const createdAt = onServerClock(body.createdAt);

  // A fix keeps its age at the time of the SOS, whatever became of that time.
  function fixTime() {
    if (!body.fixAt) return createdAt;
    if (!body.createdAt) return onServerClock(body.fixAt);
    const ageMs = Date.parse(body.createdAt) - Date.parse(body.fixAt);
    return Math.min(now, createdAt - Math.min(ageMs, LONGEST_BELIEVABLE_DELAY_MS));
  }

  return {
    createdAt: toIso(createdAt),
    resolvedAt: body.resolvedAt ? toIso(onServerClock(body.resolvedAt)) : null,
    position: isOnEarth(body)
      ? { lat: body.lat, lng: body.lng, accuracyM: body.accuracyM ?? null, fixAt: toIso(fixTime()) }
      : NO_POSITION,
  };
}
