import { defineDomain } from '../define.js';

export const events = defineDomain('events', {});
