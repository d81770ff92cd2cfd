import pg from 'pg';
import { onTestFinished } from 'vitest';
import { getConnectionOptions } from '../../../src/core/database/connection';
import { purgeExpiredRowsJob } from '../../../src/features/auth/jobs';
import { hasBlockedQuery, queryDatabase } from '../../support/test-database';
import { waitUntil } from './cluster-test';

/** Blocks every query on `tableName`, which keeps a request or job in progress until the release. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  // Dropping the database terminates the connection.
  client.on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  return {
    waitForBlockedQuery: () => waitUntil(() => hasBlockedQuery(client)),
    releaseLock: () => client.query('ROLLBACK'),
  };
}

/** Adds an expired row, and queues the job that deletes it. */
export async function enqueuePurgeJob(databaseUrl: string) {
  await queryDatabase(
    databaseUrl,
    `WITH expired AS (INSERT INTO quota_usages (key, expires_at) VALUES ('expired', '2000-01-01'))
     SELECT graphile_worker.add_job($1)`,
    [purgeExpiredRowsJob.name],
  );
}

export async function isExpiredRowPurged(databaseUrl: string) {
  const rows = await queryDatabase(databaseUrl, "SELECT FROM quota_usages WHERE key = 'expired'");
  return rows.length === 0;
}

/** Resolves once the purge job is running, blocked ahead of the query that deletes the expired row. */
export async function startBlockedJob(databaseUrl: string) {
  const lock = await lockTable(databaseUrl, 'sign_in_codes');
  await enqueuePurgeJob(databaseUrl);
  await lock.waitForBlockedQuery();
  return lock;
}
