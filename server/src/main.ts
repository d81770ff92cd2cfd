import { systemClock } from './core/clock';
import { runCommand } from './core/command';
import { readConfig } from './core/config';
import { createDatabase } from './core/database/database';
import { migrateDatabase } from './core/database/migrate';
import { createSmtpMailer } from './core/mail/smtp-mailer';
import { createExpoPusher } from './core/push/expo-pusher';
import { startServer } from './lifecycle';
import { createServer } from './server';

await runCommand(async () => {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const server = await createServer({
    config,
    db: createDatabase(config),
    mailer: createSmtpMailer(config),
    pusher: createExpoPusher(config),
    clock: systemClock,
  });
  await startServer(server);
});
