import { contract } from '@cyclist-safety/shared/contract';
import { eventRead } from '../eventReads.js';
import { definePhotoWrite } from '../outbox/definePhotoWrite.js';
import { defineWrite } from '../outbox/defineWrite.js';

const options = {
  onSent: (rider) => void rider.joinedEvents.download(0),
  refreshes: ['events', 'achievements'],
};

export const eventRequestWrite = defineWrite(contract.events.request, options);
export const eventJoin = defineWrite(contract.events.join, {
  ...options,
  async onSent(rider, _, event) {
    await rider.queries.keepReply(eventRead(event.id), event);
    options.onSent(rider);
  },
});
export const eventLeave = defineWrite(contract.events.leave, options);
export const eventCancellation = defineWrite(contract.events.cancel, options);
export const posterUpload = definePhotoWrite(contract.events.setPoster, 'posterKey', { lane: 'posters' });
