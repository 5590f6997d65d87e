import { build } from './buildSteps.js';

/** Vitest's global set-up: the server cannot be imported without its place table. */
export const setup = () => build(['packages', 'places']);
