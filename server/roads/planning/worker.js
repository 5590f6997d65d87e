import { workerData } from 'node:worker_threads';
import { serveTasks } from '../../lib/threadPool.js';
import { createTasks } from './tasks.js';

serveTasks(createTasks(workerData));
