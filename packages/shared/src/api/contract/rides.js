import { defineDomain } from '../define.js';

export const rides = defineDomain('rides', {});
