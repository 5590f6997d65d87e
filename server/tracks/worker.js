import { serveTasks } from '../lib/threadPool.js';
import { TRACK_TASKS } from './tasks.js';

serveTasks(TRACK_TASKS);
