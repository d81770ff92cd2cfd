import { SetupError } from './core/config';
import { startJobRunner } from './core/jobs';
import { featureJobs } from './features';
import type { Server } from './server';

/** Listens and runs jobs. On SIGINT or SIGTERM, finishes the work in progress and lets the process exit. */
export async function startServer({ app, services }: Server): Promise<void> {
  const { host, port } = services.config;
  const stopJobRunner = await startJobRunner(services, featureJobs);

  let shutdown: Promise<void> | undefined;
  async function stopServer(): Promise<void> {
    await stopJobRunner();
    await app.close();
    await services.db.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (shutdown ??= stopServer()));

  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== 'listen') throw error;
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT.`);
  });
}
