import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { originOf } from './config/index.js';
import { openContext } from './context.js';
import { jobKinds } from './jobs/index.js';
import { startJobRunner } from './jobs/runner.js';
import { OperatorError } from './lib/errors.js';
import { serveSockets } from './realtime/sockets.js';
import { loadBundledModules } from './services/modules.js';

const DRAIN_MS = 10_000;

/** Opens the database, starts background work and listens. `overrides` are those of `openContext`. */
export async function startServer(config, overrides) {
  const ctx = await openContext({ ...config }, overrides);
  await loadBundledModules(ctx);
  const httpServer = createServer(createApp(ctx));
  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await ctx.close();
    throw new OperatorError(
      `Cannot listen on ${config.host}:${config.port} (${error.code}). Set HOST or PORT.`,
    );
  }
  const url = originOf(config.host, httpServer.address().port);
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

  return { url, ctx, jobs, close };
}
