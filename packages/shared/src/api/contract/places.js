import { defineDomain } from '../define.js';

export const places = defineDomain('places', {});
