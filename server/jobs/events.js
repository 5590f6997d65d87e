export const eventsJobs = [];
