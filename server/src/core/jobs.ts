import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { createPool } from './database/pool';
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

/** Starts running `jobs` from the queue in PostgreSQL. Returns a function that stops it. */
export async function startJobRunner(
  services: Services,
  jobs: Job[],
): Promise<() => Promise<void>> {
  const { config, log } = services;
  const pgPool = createPool(config.databaseUrl, { max: CONCURRENCY + 1 });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: createTaskList(services, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: MAX_SCHEDULED_ATTEMPTS } }]
          : [],
      ),
    ),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
