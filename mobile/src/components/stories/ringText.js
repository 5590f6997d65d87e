import { i18n } from '../../i18n/index.js';
import { nameOf } from '../social/RiderRow.js';

export const ringName = (ring) => (ring.isOwn ? i18n.t('stories.yours') : nameOf(ring.latest));

export function ringLabel(ring) {
  const state = ring.latest.isPending ? 'pending' : ring.hasUnseen ? 'unseen' : 'seen';
  return i18n.t('stories.ring', {
    name: ringName(ring),
    count: ring.stories.length,
    state: i18n.t(`stories.state.${state}`),
  });
}
