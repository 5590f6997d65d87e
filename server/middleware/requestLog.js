/** Logs the route's pattern and never its URL, headers or body, which hold slugs, tokens and coordinates. */
export const logRequests = (log) => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const entry = {
      method: req.method,
      route: req.route?.path.toString(),
      status: res.statusCode,
      ms: Math.round(performance.now() - startedAt),
    };
    log[res.statusCode < 400 ? 'debug' : 'info'](entry, 'request');
  });
  next();
};
