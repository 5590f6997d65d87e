import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { storyView } from './stories.js';

// It follows the view, which is what lets a rider report a Story that they can no longer see.
export const abuseReport = defineWrite(contract.reports.create, {
  lane: storyView.lane,
  refreshes: ['reports', 'stories'],
});
