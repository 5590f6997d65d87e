export const sosJobs = [];
