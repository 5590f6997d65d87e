import { contract } from '@cyclist-safety/shared/contract';
import { definePhotoWrite } from '../outbox/definePhotoWrite.js';

export const hazardReport = definePhotoWrite(contract.hazards.report, 'photoKey');
