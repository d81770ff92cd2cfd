import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type ParsedCronItem, type TaskList } from 'graphile-worker';
import { createPool, getTimeoutOptions } from './database/pool';
import type { Services } from './services';

export interface Job {
  name: string;
  /** A cron expression in UTC. Each occurrence runs in one process only. */
  schedule?: string;
  /** A rejection is retried with exponential backoff. */
  run(services: Services, payload: unknown): Promise<void>;
}

const CONCURRENCY = 2;
const MAX_SCHEDULED_ATTEMPTS = 3;
const RESTART_DELAY_MS = 1000;

function createTaskList(services: Services, jobs: Job[]): TaskList {
  async function runJob(job: Job, payload: unknown): Promise<void> {
    await job.run(services, payload).catch((error: unknown) => {
      services.log.error({ err: error, job: job.name }, 'Job failed');
      // The queue stores and logs the message, and the original one may quote members' data.
      throw new Error(`Job ${job.name} failed`);
    });
  }
  return Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => runJob(job, payload)]),
  );
}

function createCronItems(jobs: Job[]): ParsedCronItem[] {
  const options = { maxAttempts: MAX_SCHEDULED_ATTEMPTS };
  return parseCronItems(
    jobs.flatMap(({ name, schedule }) =>
      schedule ? [{ task: name, match: schedule, options }] : [],
    ),
  );
}

/** Runs until `signal` aborts, or until the runner stops because it could not record a result. */
async function runJobs(services: Services, jobs: Job[], signal: AbortSignal): Promise<void> {
  const { config, log } = services;
  const pgPool = createPool(config.databaseUrl, {
    max: CONCURRENCY + 1,
    ...getTimeoutOptions(config.databaseTimeoutMs),
  });
  try {
    const runner = await run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      // Unbatched, a failure to record a result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(
        () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
      ),
      taskList: createTaskList(services, jobs),
      parsedCronItems: createCronItems(jobs),
    });
    // `stop` rejects only if the runner is already stopping.
    const stopRunner = (): void => void runner.stop().catch(() => undefined);
    if (signal.aborted) stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
  } finally {
    await pgPool.end();
  }
}

/**
 * Starts running `jobs` from the queue in PostgreSQL, and restarts after an outage. Returns a
 * function that stops, once the jobs in progress have finished.
 */
export function startJobRunner(services: Services, jobs: Job[]): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runJobs(services, jobs, signal).catch((error: unknown) =>
        services.log.warn({ err: error }, 'Job runner failed'),
      );
      if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilAborted();
  return () => {
    controller.abort();
    return completion;
  };
}
