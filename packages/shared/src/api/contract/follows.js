import { defineDomain } from '../define.js';

export const follows = defineDomain('follows', {});
