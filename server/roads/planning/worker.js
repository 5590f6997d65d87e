import os from 'node:os';
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { createTasks } from './tasks.js';

const tasks = createTasks(workerData);

// Planning gives way to an SOS. Only Linux has a priority per thread; elsewhere this would slow the server.
if (process.platform === 'linux')
  os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

parentPort.on('message', ({ task, input }) => {
  try {
    parentPort.postMessage({ result: tasks[task](input) });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    parentPort.postMessage({ refusal: [error.status, error.code, error.message, error.details] });
  }
});
