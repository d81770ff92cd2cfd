import { HOUR_MS } from '../../src/core/clock';
import type { Config } from '../../src/core/config';
import { createDatabase, type Database } from '../../src/core/database/database';
import { createServer } from '../../src/server';
import { AdjustableClock } from '../adjustable-clock';
import { RecordingMailer } from '../mailers';
import { printingPusher } from '../printing-pusher';
import { getSampleEmail, signUpMembers } from './community';
import { sampleSteps } from './steps';

async function hasSample(db: Database): Promise<boolean> {
  const sampleAccount = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', getSampleEmail('hana'))
    .executeTakeFirst();
  return sampleAccount !== undefined;
}

/**
 * Goes through the API, so that the sample obeys every rule that members' posts do.
 * Returns false if the database already holds the sample.
 */
export async function addSample(config: Config): Promise<boolean> {
  const db = createDatabase(config);
  const clock = new AdjustableClock();
  const mailer = new RecordingMailer();
  const { app } = await createServer({ config, db, clock, mailer, pusher: printingPusher });
  try {
    if (await hasSample(db)) return false;
    const server = { url: await app.listen({ host: '127.0.0.1', port: 0 }), mails: mailer.mails };
    const members = await signUpMembers(server);
    for (const step of sampleSteps.toSorted((first, second) => second.hoursAgo - first.hoursAgo)) {
      clock.offsetMs = -step.hoursAgo * HOUR_MS;
      await step.run({ members, server, db });
    }
    return true;
  } finally {
    await app.close();
    await db.destroy();
  }
}
