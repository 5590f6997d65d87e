import { noticeQueue, TEXT_CHANNELS } from '../services/pushGateway.js';
import { deliverNotice } from '../services/sosDelivery.js';

export const sosJobs = TEXT_CHANNELS.flatMap((channel) => [
  { kind: noticeQueue(channel, true), concurrency: 8, isUrgent: true, run: deliverNotice },
  { kind: noticeQueue(channel, false), concurrency: 4, run: deliverNotice },
]);
