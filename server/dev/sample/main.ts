import { runCommand } from '../../src/core/command';
import { SetupError } from '../../src/core/config';
import { getConnectionOptions } from '../../src/core/database/connection';
import { migrateDatabase } from '../../src/core/database/migrate';
import { readDevelopmentConfig } from '../config';
import { createDatabaseIfMissing } from '../databases';
import { addSample } from './add-sample';
import { getSampleEmail } from './community';
import { SAMPLE_MODERATOR_EMAIL } from './moderation';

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

  const isAdded = await addSample(config);
  console.log(isAdded ? 'Added the sample.' : 'The database already holds the sample.');
  console.log(`Sign in with any address, or as ${getSampleEmail('hana')}.`);
  console.log(`To moderate, sign in as ${SAMPLE_MODERATOR_EMAIL}. npm run dev prints each code.`);
});
