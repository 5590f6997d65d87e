import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { endExpiredStories, forgetEndedStories } from '../repositories/stories.js';

const LATEST_RETRY_MS = 90 * DAY_MS;

export const storiesJobs = [
  {
    kind: 'sweepStories',
    everyMs: MINUTE_MS,
    async run({ db, clock }) {
      await endExpiredStories(db, clock.iso());
      await forgetEndedStories(db, clock.iso(-LATEST_RETRY_MS));
    },
  },
];
