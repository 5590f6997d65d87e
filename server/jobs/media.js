export const mediaJobs = [];
