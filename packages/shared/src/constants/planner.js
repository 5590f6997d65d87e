export const MIN_LOOP_KM = 5;
export const MAX_LOOP_KM = 100;
/** How far a loop's length may be from the request, as a share of the request. */
export const LOOP_TOLERANCE = 0.1;
export const MAX_WAYPOINTS = 100;

/** The road data's licence asks for this wherever its lines are shown. */
export const ROAD_DATA_CREDIT = '© OpenStreetMap contributors';
