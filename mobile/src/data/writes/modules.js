import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';

const { answer } = contract.modules;

/** The payload's `expected` score is only shown while the answers wait. The server works out its own. */
export const quizAttempt = defineWrite(answer, {
  lane: 'quizzes',
  send: (rider, { params, body }) => rider.api(answer, { params, body }),
  refreshes: ['modules', 'achievements'],
});
