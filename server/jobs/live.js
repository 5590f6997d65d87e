import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { endExpiredShares } from '../repositories/liveShares.js';

export const liveJobs = [
  { kind: 'endExpiredShares', everyMs: MINUTE_MS, run: ({ db, clock }) => endExpiredShares(db, clock.iso()) },
];
