import { offsetPoint } from '@cyclist-safety/shared/calc/geo';

export const MONAS = { lat: -6.1754, lng: 106.8272 };

/**
 * A body for `POST /rides`: a steady ride due east from `start`, by default one that has just ended.
 * Other fields, such as `id` or `collaboratorIds`, are passed on.
 */
export function rideBody({
  distanceM = 2000,
  kmh = 18,
  start = MONAS,
  fixEverySec = 5,
  startedAt,
  ...fields
} = {}) {
  const durationMs = Math.round((distanceM / kmh) * 3600);
  const startTime = new Date(startedAt ?? Date.now() - durationMs).getTime();
  const steps = Math.ceil(durationMs / 1000 / fixEverySec);
  return {
    title: 'Morning ride',
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(startTime + durationMs).toISOString(),
    points: Array.from({ length: steps + 1 }, (_, step) => ({
      t: startTime + Math.round((durationMs * step) / steps),
      ...offsetPoint(start, (distanceM * step) / steps, 0),
      speedMs: kmh / 3.6,
      accuracyM: 5,
    })),
    ...fields,
  };
}
