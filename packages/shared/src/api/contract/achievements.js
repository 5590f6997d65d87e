import { defineDomain } from '../define.js';

export const achievements = defineDomain('achievements', {});
