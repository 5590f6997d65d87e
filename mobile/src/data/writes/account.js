import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';

// Its own lane, because a new emergency contact must not wait behind a long upload.
const options = { lane: 'account', onRefused: (rider) => rider.account.refresh() };

// Name, region and language colour nearly every read.
export const profileChange = defineWrite(contract.account.update, {
  ...options,
  refreshes: Object.keys(contract),
});
export const contactChange = defineWrite(contract.account.saveContact, {
  ...options,
  refreshes: ['sos', 'achievements'],
  onSent: (rider) => rider.sos.contactSaved(),
});
export const contactRemoval = defineWrite(contract.account.removeContact, { ...options, refreshes: ['sos'] });
