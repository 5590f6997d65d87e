import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';

export const celebration = defineWrite(contract.achievements.markSeen, {
  // Should the next read fail, the cached one would bring the same celebration back.
  onSent({ queries }, { body: { codes } }) {
    const markSeen = (badge) => (codes.includes(badge.code) ? { ...badge, isNew: false } : badge);
    queries.client.setQueryData(
      queries.optionsFor(contract.achievements.mine).queryKey,
      (cached) => cached && { ...cached, items: cached.items.map(markSeen) },
    );
  },
});
