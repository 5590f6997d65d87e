import { maySeeHazard } from './hazards.js';

/**
 * Who may see each kind of photo besides its uploader: `(ctx, user, recordId)` resolves to whether they may see
 * that record. `user` is null for someone who is signed out.
 */
export const MEDIA_AUDIENCES = { hazard: maySeeHazard };
