import { DAY_MS } from './time.js';

export const DEFAULT_PACE_KMH = 20;
export const CHECKPOINT_STOP_MIN = 10;
export const MAX_CHECKPOINTS = 50;
export const FARTHEST_CHECKPOINT_M = 300;
export const DONE_AFTER_MS = DAY_MS;
