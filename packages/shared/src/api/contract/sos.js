import { defineDomain } from '../define.js';

export const sos = defineDomain('sos', {});
