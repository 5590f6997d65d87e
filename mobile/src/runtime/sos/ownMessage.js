import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { sosMessage } from '@cyclist-safety/shared/text/sosMessage';
import { i18n } from '../../i18n/index.js';

/** The text that riders send themselves. It uses their own region's zone, so that it waits for no place table. */
export function ownMessage({ store, device }, kind, event) {
  const { displayName, regionCode } = store.getState().session.user;
  const sender = { name: displayName, language: i18n.language, zone: zoneOfRegion(regionCode) };
  return sosMessage(kind, event, { ...sender, now: device.clock.now() }).text;
}
