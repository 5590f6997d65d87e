import { DAY_MS } from './time.js';

export const STORY_LIFE_MS = DAY_MS;
export const MAX_LIVE_STORIES = 100;
