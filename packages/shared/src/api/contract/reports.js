import { defineDomain } from '../define.js';

export const reports = defineDomain('reports', {});
