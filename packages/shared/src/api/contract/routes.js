import { defineDomain } from '../define.js';

export const routes = defineDomain('routes', {});
