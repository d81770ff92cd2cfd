import { HOUR_MS } from '../../src/core/clock';
import { runCommand } from '../../src/core/command';
import { SetupError } from '../../src/core/config';
import { getConnectionOptions } from '../../src/core/database/connection';
import { createDatabase, type Database } from '../../src/core/database/database';
import { migrateDatabase } from '../../src/core/database/migrate';
import { createServer } from '../../src/server';
import { AdjustableClock } from '../adjustable-clock';
import type { ReachableServer } from '../api-client';
import { readDevelopmentConfig } from '../config';
import { createDatabaseIfMissing } from '../databases';
import { RecordingMailer } from '../mailers';
import { printingPusher } from '../printing-pusher';
import { getSampleEmail, signUpMembers } from './community';
import { SAMPLE_MODERATOR_EMAIL } from './moderation';
import { sampleSteps } from './steps';

/** Goes through the API, so that the sample obeys every rule that members' posts do. */
async function addSample(
  db: Database,
  server: ReachableServer,
  clock: AdjustableClock,
): Promise<void> {
  const sampleAccount = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', getSampleEmail('hana'))
    .executeTakeFirst();
  if (sampleAccount) return console.log('The database already holds the sample.');

  const members = await signUpMembers(server);
  for (const step of sampleSteps.toSorted((first, second) => second.hoursAgo - first.hoursAgo)) {
    clock.offsetMs = -step.hoursAgo * HOUR_MS;
    await step.run({ members, server, db });
  }
  console.log(`Added the sample. Sign in with any address, or as ${getSampleEmail('hana')}.`);
  console.log(`To moderate, sign in as ${SAMPLE_MODERATOR_EMAIL}. npm run dev prints each code.`);
}

await runCommand(async () => {
  const config = readDevelopmentConfig(process.env);
  const { database = '' } = getConnectionOptions(config.databaseUrl);
  if (!database.endsWith('_dev')) {
    throw new SetupError(
      `Refusing to add the sample to "${database}": the database's name must end in _dev.`,
    );
  }
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const db = createDatabase(config);
  const clock = new AdjustableClock();
  const mailer = new RecordingMailer();
  const { app } = await createServer({ config, db, clock, mailer, pusher: printingPusher });
  try {
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await addSample(db, { url, mails: mailer.mails }, clock);
  } finally {
    await app.close();
    await db.destroy();
  }
});
