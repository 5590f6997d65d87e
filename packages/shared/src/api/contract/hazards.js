import { defineDomain } from '../define.js';

export const hazards = defineDomain('hazards', {});
