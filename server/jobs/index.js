import { authJobs } from './auth.js';
import { deletionJobs } from './deletion.js';
import { liveJobs } from './live.js';
import { mediaJobs } from './media.js';
import { sosJobs } from './sos.js';
import { storiesJobs } from './stories.js';

export const jobKinds = [...authJobs, ...deletionJobs, ...liveJobs, ...mediaJobs, ...sosJobs, ...storiesJobs];
