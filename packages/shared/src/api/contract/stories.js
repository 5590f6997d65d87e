import { defineDomain } from '../define.js';

export const stories = defineDomain('stories', {});
