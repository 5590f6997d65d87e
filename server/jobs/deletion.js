import { PURGE_JOB, purgeAccount } from '../services/deletion.js';

export const deletionJobs = [{ kind: PURGE_JOB, run: purgeAccount }];
