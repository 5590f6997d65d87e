import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { deleteRenewedBudgets } from '../lib/rateLimit.js';
import { deleteExpiredSessions } from '../repositories/sessions.js';
import { deleteExpiredCodes } from '../repositories/signInCodes.js';

export const authJobs = [
  {
    kind: 'sweepSignIns',
    everyMs: HOUR_MS,
    async run({ db, clock }) {
      await deleteExpiredCodes(db, clock.iso());
      await deleteExpiredSessions(db, clock.iso());
      await deleteRenewedBudgets(db);
    },
  },
];
