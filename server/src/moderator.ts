import { normalizeEmail } from '@atobanashi/contract/features/auth';
import { systemClock } from './core/clock';
import { runCommand } from './core/command';
import { readConfig, SetupError } from './core/config';
import { createDatabase } from './core/database/database';
import { migrateDatabase } from './core/database/migrate';
import { runTransaction } from './core/database/transaction';
import { createPublisher } from './core/live/publisher';
import { changeRole } from './features/moderation/roles';

await runCommand(async () => {
  const [command, address, ...extraArguments] = process.argv.slice(2);
  if ((command !== 'grant' && command !== 'revoke') || !address || extraArguments.length > 0)
    throw new SetupError('Usage: npm run moderator -- grant|revoke EMAIL');
  const email = normalizeEmail(address);
  const role = command === 'grant' ? 'moderator' : 'member';

  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const db = createDatabase(config);
  const { publishNotification, flushNotifications } = createPublisher(db, console);
  try {
    await runTransaction({ db, clock: systemClock, publishNotification }, (transaction) =>
      changeRole(transaction, email, role),
    );
    await flushNotifications();
    console.log(`${email} is now a ${role}.`);
  } finally {
    await db.destroy();
  }
});
