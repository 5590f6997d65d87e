/** A shorter ride counts for no streak and no tally of rides towards a badge. */
export const FULL_RIDE_M = 1000;
/** Two rest days lie between dates this far apart. */
export const MAX_STREAK_GAP_DAYS = 3;
export const MAX_FOLLOWING = 2000;
