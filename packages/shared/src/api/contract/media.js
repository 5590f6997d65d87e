import { defineDomain } from '../define.js';

export const media = defineDomain('media', {});
