import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { listen } from './lib/listen.js';
import { countDueJobs } from './repositories/jobs.js';
import { findOldestUndeliveredNoticeTime } from './repositories/sosNotices.js';

/** Serves Prometheus metrics about `httpServer` on a port of their own, so that the proxy never exposes them. */
export async function serveMetrics({ config, db, clock, onClose }, httpServer) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const define = (Kind, name, help, labelNames = []) =>
    new Kind({ name: `cyclist_safety_${name}`, help, labelNames, registers: [registry] });
  const requests = define(Histogram, 'request_seconds', 'Time to answer a request', [
    'method',
    'route',
    'status',
  ]);
  const sockets = define(Gauge, 'open_sockets', 'Open WebSocket connections');
  const databaseUp = define(Gauge, 'database_up', '1 if the database answered this scrape');
  const noticeAge = define(
    Gauge,
    'oldest_undelivered_sos_notice_seconds',
    'Age of the oldest SOS text or mail that no gateway has taken, or 0',
  );
  const dueJobs = define(Gauge, 'due_jobs', 'Background jobs that are waiting for a server');

  httpServer.prependListener('request', (req, res) => {
    const stop = requests.startTimer();
    res.on('finish', () =>
      stop({ method: req.method, route: String(req.route?.path ?? 'other'), status: res.statusCode }),
    );
  });
  httpServer.on('upgrade', (req, connection) => {
    sockets.inc();
    connection.once('close', () => sockets.dec());
  });

  async function readDatabase() {
    const oldest = await findOldestUndeliveredNoticeTime(db);
    noticeAge.set(oldest ? (clock.now() - Date.parse(oldest)) / 1000 : 0);
    dueJobs.set(await countDueJobs(db, clock.iso()));
  }

  const metricsServer = createServer(async (req, res) => {
    databaseUp.set(
      await readDatabase().then(
        () => 1,
        () => 0,
      ),
    );
    res
      .writeHead(200, { 'Content-Type': registry.contentType, Connection: 'close' })
      .end(await registry.metrics());
  });
  const origin = await listen(metricsServer, config.metrics, 'METRICS_HOST or METRICS_PORT');
  onClose(() => metricsServer.close());
  return `${origin}/metrics`;
}
