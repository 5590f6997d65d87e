import { maySeeHazard } from './hazards.js';
import { maySeePoster } from './posters.js';

import { isAwaitingReview } from '../repositories/reports.js';
import { findVisibleStory } from '../repositories/stories.js';

/**
 * Who may see each kind of photo besides its uploader: `(ctx, user, recordId)` resolves to whether they may see
 * that record. `user` is null for someone who is signed out.
 */
export const MEDIA_AUDIENCES = {
  async story({ db, clock }, user, id) {
    if (!user) return false;
    if (await findVisibleStory(db, user.id, id, clock.iso())) return true;
    return user.role === 'admin' && isAwaitingReview(db, id);
  },
  hazard: maySeeHazard,
  poster: maySeePoster,
};
