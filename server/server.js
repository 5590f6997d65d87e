import { once } from 'node:events';
import { createApp } from './app.js';
import { openContext } from './context.js';
import { jobKinds } from './jobs/index.js';
import { startJobRunner } from './jobs/runner.js';
import { createExpressServer } from './lib/expressServer.js';
import { listen } from './lib/listen.js';
import { serveMetrics } from './metrics.js';
import { serveSockets } from './realtime/sockets.js';
import { loadBundledModules } from './services/modules.js';

const DRAIN_MS = 10_000;
const SLOWEST_UPLOAD_MS = 30 * 60_000;
const LONGEST_SILENCE_MS = 2 * 60_000;
// Longer than a proxy's usual minute, and than the 5 s between live positions, which is Node's default.
const KEEP_ALIVE_MS = 75_000;

/**
 * Opens the database, starts background work and listens. `beforeApi` is middleware that sees each request
 * first, and the other `overrides` are those of `openContext`.
 */
export async function startServer(config, { beforeApi = [], ...overrides } = {}) {
  const ctx = await openContext({ ...config }, overrides);
  const httpServer = createExpressServer(createApp(ctx, beforeApi), {
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: SLOWEST_UPLOAD_MS,
  }).setTimeout(LONGEST_SILENCE_MS);
  let url, metricsUrl;
  try {
    await loadBundledModules(ctx);
    metricsUrl = config.metrics && (await serveMetrics(ctx, httpServer));
    url = await listen(httpServer, config, 'HOST or PORT');
  } catch (error) {
    await ctx.close();
    throw error;
  }
  ctx.config.publicUrl ??= url;

  const jobs = startJobRunner(ctx, jobKinds);
  const closeSockets = serveSockets(ctx, httpServer);

  async function close() {
    closeSockets();
    const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => httpServer.closeAllConnections(), DRAIN_MS);
    await Promise.all([once(httpServer.close(), 'close'), jobs.stop()]);
    clearInterval(closeIdle);
    clearTimeout(cutOff);
    await ctx.close();
  }

  return { url, metricsUrl, ctx, jobs, httpServer, close };
}
