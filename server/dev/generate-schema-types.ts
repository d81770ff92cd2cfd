import { execFileSync } from 'node:child_process';
import { runCommand } from '../src/core/command';
import { getConnectionOptions } from '../src/core/database/connection';
import { migrateDatabase } from '../src/core/database/migrate';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from './databases';

// Arguments go to kysely-codegen: `--verify` fails if the committed types are out of date.
await runCommand(async () => {
  const databaseUrl = getSiblingDatabaseUrl(`atobanashi_codegen_${process.pid}`);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    const options = [
      '--dialect=postgres',
      '--include-pattern=public.*',
      '--exclude-pattern=migrations',
      '--out-file=src/core/database/schema.generated.ts',
    ];
    execFileSync('kysely-codegen', [...options, ...process.argv.slice(2)], {
      stdio: 'inherit',
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PGUSER: getConnectionOptions(databaseUrl).user,
      },
    });
  } finally {
    await dropDatabase(databaseUrl);
  }
});
