import { defineDomain } from '../define.js';

export const live = defineDomain('live', {});
