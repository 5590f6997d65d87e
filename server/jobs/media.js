import { HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { sweepInbox } from '../media/uploads.js';
import { sweepMedia } from '../services/media.js';

export const mediaJobs = [
  { kind: 'sweepMedia', everyMs: MINUTE_MS, run: sweepMedia },
  { kind: 'sweepUploads', everyMs: HOUR_MS, run: sweepInbox },
];
