import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { createDatabaseIfMissing, getSiblingDatabaseUrl } from '../../dev/databases';
import { getConnectionOptions, withConnection } from '../../src/core/database/connection';

/** Keeps a server from taking a stall of a loaded test machine for an outage. */
export const STALL_TOLERANT_SETTINGS = { DATABASE_PROBE_TIMEOUT_MS: '60000' };

export function createTestDatabaseName() {
  return `atobanashi_test_${randomBytes(6).toString('hex')}`;
}

/** Creates a throw-away database, empty or cloned from `templateName`, and returns its URL. */
export async function createTestDatabase(templateName?: string) {
  const databaseUrl = getSiblingDatabaseUrl(createTestDatabaseName());
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

export async function queryDatabase(databaseUrl: string, text: string, values?: unknown[]) {
  const result = await withConnection(getConnectionOptions(databaseUrl), (client) =>
    client.query(text, values),
  );
  return result.rows;
}

/** Tests whether another session waits for a lock that `client` holds. */
export async function hasBlockedQuery(client: pg.Client) {
  const { rowCount } = await client.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rowCount !== 0;
}

/** The tables that hold nothing about members. */
const RETAINED_TABLES = [
  'migrations',
  'talk_genres',
  'talk_topics',
  'talk_revision',
  'news_items',
  'known_articles',
  'feed_validators',
];

/** Locks all tables or none, so it cannot deadlock with a transaction that the server has open. */
async function lockTables(client: pg.Client, tableNames: string[]) {
  await client.query(`
    DO $$ BEGIN
      LOOP
        BEGIN
          LOCK ${tableNames.join()} IN EXCLUSIVE MODE NOWAIT;
          RETURN;
        EXCEPTION WHEN lock_not_available THEN
          PERFORM pg_sleep(0.01);
        END;
      END LOOP;
    END $$`);
}

/** Empties every table but `RETAINED_TABLES`. TRUNCATE would take ten times as long on so few rows. */
export function deleteMemberData(databaseUrl: string) {
  return withConnection(getConnectionOptions(databaseUrl), async (client) => {
    const { rows } = await client.query<{ tablename: string }>(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
      [RETAINED_TABLES],
    );
    const tableNames = rows.map(({ tablename }) => tablename);
    const deletions = tableNames.map((name) => `deleted_${name} AS (DELETE FROM ${name})`);
    await client.query('BEGIN');
    await lockTables(client, tableNames);
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    await client.query(`WITH ${deletions.join()} SELECT`);
    await client.query('COMMIT');
  });
}
