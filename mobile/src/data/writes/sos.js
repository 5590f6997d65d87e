import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';

export const sosCreation = defineWrite(contract.sos.create, { lane: 'sos', isUrgent: true });
