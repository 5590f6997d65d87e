import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { unlessGone } from '../outbox/unlessGone.js';
import { follow } from './follows.js';

// Their own lane, because a long ride on a slow uplink takes minutes.
const options = { lane: 'rides', refreshes: ['rides', 'streaks', 'achievements', 'follows'] };

export const rideUpload = defineWrite(contract.rides.create, {
  ...options,
  // A tag holds only if the follow has arrived before the ride.
  waitsFor: follow.lane,
  send: (rider, payload) => rider.rides.upload(payload).catch(unlessGone),
  onSent: (rider, payload, reply) => reply && rider.rides.keepUploaded(payload, reply),
  onRemoved: (rider, payload) => rider.rides.dropUpload(payload),
});

export const rideRemoval = defineWrite(contract.rides.remove, {
  ...options,
  send: (rider, payload) => rider.api(contract.rides.remove, payload).catch(unlessGone),
  onSent: (rider, { params }) => rider.rides.forget(params.id),
});
