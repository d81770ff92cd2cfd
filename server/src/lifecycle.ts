import type { FastifyInstance } from 'fastify';
import { SetupError } from './core/config';
import { startJobRunner } from './core/jobs';
import { createMetricsServer } from './core/metrics';
import { featureJobs } from './features';
import type { Server } from './server';

const METRICS_HOST = '127.0.0.1';
const IDLE_CLOSE_INTERVAL_MS = 100;

/** Returns the URL that `app` listens at. The error for an unusable address names `settingNames`. */
function startListening(
  app: FastifyInstance,
  { host, port }: { host: string; port: number },
  settingNames: string,
): Promise<string> {
  return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen') throw error;
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set ${settingNames}.`);
  });
}

/** Exits with 0 once requests and jobs in progress have finished, or with 1 at the timeout. */
async function stopServer({ app, services: { config, db, log } }: Server): Promise<void> {
  log.info('Shutting down');
  setTimeout(() => {
    log.error('Shutdown exceeded SHUTDOWN_TIMEOUT_MS');
    process.exit(1);
  }, config.shutdownTimeoutMs);
  // Closing ends only the keep-alive connections that are idle at that moment.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CLOSE_INTERVAL_MS);
  await app.close();
  await db.destroy();
  process.exit(0);
}

/** Listens and runs jobs until SIGINT or SIGTERM. */
export async function startServer(server: Server): Promise<void> {
  const { app, services } = server;
  const { config, log } = services;

  // These hooks run in reverse order, so the jobs end before the last notifications are flushed.
  app.addHook('onClose', startJobRunner(services, featureJobs));
  if (config.metricsPort !== undefined) {
    const address = { host: METRICS_HOST, port: config.metricsPort };
    const url = await startListening(createMetricsServer(app), address, 'METRICS_PORT');
    log.info(`Metrics at ${url}/metrics`);
  }

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (shutdown ??= stopServer(server)));
  await startListening(app, config, 'HOST or PORT');
}
