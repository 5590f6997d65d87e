// Approximate location would start the loop in another neighbourhood.
const ACCURATE_TO_M = 500;

/** Where the rider is now. What it throws has the `code` of an `error.*` text. */
export async function locateStart({ locator, device }) {
  const fix = await locator.once({ ask: true });
  if (fix && !(fix.accuracyM > ACCURATE_TO_M)) return { lat: fix.lat, lng: fix.lng };
  const code = (await device.location.permission()) === 'precise' ? 'start_not_found' : 'start_not_allowed';
  throw Object.assign(new Error('No position to start from'), { code });
}
