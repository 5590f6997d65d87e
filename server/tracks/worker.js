// First, so that the schemas below are compiled: one of them checks every point of a ride.
import 'zod/compile';
import { serveTasks } from '../lib/threadPool.js';
import { TRACK_TASKS } from './tasks.js';

serveTasks(TRACK_TASKS);
