import { afterAll, afterEach, inject } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock';
import { readDevelopmentConfig } from '../../dev/config';
import { dropDatabase } from '../../dev/databases';
import { RecordingMailer } from '../../dev/mailers';
import { printingPusher } from '../../dev/printing-pusher';
import { createDatabase } from '../../src/core/database/database';
import type { Dependencies } from '../../src/core/services';
import { createServer } from '../../src/server';
import { createTestDatabase, deleteMemberData, STALL_TOLERANT_SETTINGS } from './test-database';

interface TestServerOptions {
  settings?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

/** Starts a server on a database of its own for one test file. Each test starts without members. */
export async function startTestServer({ settings, dependencies }: TestServerOptions = {}) {
  const databaseUrl = await createTestDatabase(inject('templateDatabaseName'));
  const config = readDevelopmentConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    ...STALL_TOLERANT_SETTINGS,
    TRUST_PROXY: '127.0.0.1',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const db = createDatabase(config);
  const clock = new AdjustableClock();
  const mailer = new RecordingMailer();
  const { app, services } = await createServer({
    config,
    db,
    clock,
    mailer,
    pusher: printingPusher,
    ...dependencies,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  afterEach(async () => {
    clock.offsetMs = 0;
    mailer.mails.length = 0;
    await deleteMemberData(databaseUrl);
  });
  afterAll(async () => {
    await app.close();
    await db.destroy();
    await dropDatabase(databaseUrl);
  });
  return { url, databaseUrl, db, clock, services, mails: mailer.mails };
}
