export const HAZARD_TYPES = ['accident_prone', 'pothole', 'safe_path'];

/** A route that comes this near an accident-prone zone or a pothole is warned of it. */
export const HAZARD_REACH_M = 30;
