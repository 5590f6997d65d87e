import { defineDomain } from '../define.js';

export const deletion = defineDomain('deletion', {});
