export const storiesJobs = [];
