import cors from '@fastify/cors';
import { systemClock } from '../src/core/clock';
import { runCommand } from '../src/core/command';
import { createDatabase } from '../src/core/database/database';
import { migrateDatabase } from '../src/core/database/migrate';
import { startServer } from '../src/lifecycle';
import { createServer } from '../src/server';
import { readDevelopmentConfig } from './config';
import { createDatabaseIfMissing } from './databases';
import { printingMailer } from './mailers';
import { createOfflineMapStyle } from './offline-map-style';
import { printingPusher } from './printing-pusher';

await runCommand(async () => {
  // Every interface, so that a phone on the same network can connect.
  const config = readDevelopmentConfig({ HOST: '0.0.0.0', ...process.env });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const server = await createServer({
    config,
    db: createDatabase(config),
    mailer: printingMailer,
    pusher: printingPusher,
    clock: systemClock,
  });
  // Expo serves the app from another port, which is another origin.
  await server.app.register(cors, { methods: '*', exposedHeaders: 'retry-after' });
  for (const theme of ['light', 'dark'] as const)
    server.app.get(`/map/${theme}.json`, { schema: { hide: true } }, () =>
      createOfflineMapStyle(theme),
    );
  await startServer(server);
  process.send?.('listening');
});
