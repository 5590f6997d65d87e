import { defineDomain } from '../define.js';

export const streaks = defineDomain('streaks', {});
