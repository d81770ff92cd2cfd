import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { getConnectionOptions, withConnection } from './connection';
import { createPool } from './pool';

function discardLogMessage(): void {}

/** Applies pending migrations. An advisory lock serialises concurrent processes. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const options = getConnectionOptions(databaseUrl);
  await withConnection(options, async (client) => {
    // One session lock covers the job queue's migrations too. Disconnecting releases it.
    await client.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: discardLogMessage,
    });
    const pgPool = createPool(databaseUrl);
    try {
      await runMigrations({ pgPool, logger: new Logger(() => discardLogMessage) });
    } finally {
      await pgPool.end();
    }
  });
}
