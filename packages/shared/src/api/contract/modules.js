import { defineDomain } from '../define.js';

export const modules = defineDomain('modules', {});
