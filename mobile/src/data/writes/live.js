import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { unlessGone } from '../outbox/unlessGone.js';

export const liveStop = defineWrite(contract.live.stop, {
  lane: 'live',
  isUrgent: true,
  send: (rider, payload) => rider.api(contract.live.stop, payload).catch(unlessGone),
});
