/** The server's only source of time, so that tests can move it. SQL takes times as parameters. */
export const createClock = (now = Date.now) => ({
  now,
  iso: (offsetMs = 0) => new Date(now() + offsetMs).toISOString(),
});
