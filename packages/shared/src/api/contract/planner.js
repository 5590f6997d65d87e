import { defineDomain } from '../define.js';

export const planner = defineDomain('planner', {});
