import { CLOSE_CODES } from '@atobanashi/contract/live';
import { expect, onTestFinished } from 'vitest';
import { readDevelopmentConfig } from '../../dev/config';
import { createDatabase } from '../../src/core/database/database';
import { createPublisher, MAX_UNSENT_PAYLOADS } from '../../src/core/live/publisher';
import { createMember } from '../support/fixtures';
import { connectLive } from '../support/live-client';
import type { Cluster } from './support/cluster';
import { test, waitUntil } from './support/cluster-test';

const MAX_EVENTS_PER_PAYLOAD = 150;

/** Publishes `eventCount` events during an outage that affects the publisher alone. */
async function publishDuringOutage(cluster: Cluster, eventCount: number) {
  const server = await cluster.startProcess({ DATABASE_URL: cluster.databaseUrl });
  const live = await connectLive(await createMember(server));
  const db = createDatabase(readDevelopmentConfig({ DATABASE_URL: cluster.proxy.url }));
  onTestFinished(() => db.destroy());
  let hasFailed = false;
  const { publishNotification } = createPublisher(db, { warn: () => (hasFailed = true) });

  cluster.proxy.startOutage('reset');
  for (let version = 1; version <= eventCount; version += 1)
    publishNotification({
      audience: 'everyone',
      event: { type: 'contentChanged', id: '1', version },
    });
  await waitUntil(() => hasFailed);
  await cluster.proxy.endOutage();
  return live;
}

test('events whose publication failed are delivered later, in order', async ({ cluster }) => {
  const live = await publishDuringOutage(cluster, 3);

  await live.waitForMessage({ version: 3 });

  expect(live.getEvents()).toMatchObject([{ version: 1 }, { version: 2 }, { version: 3 }]);
});

test('clients are made to refetch if too many events are unsent to keep', async ({ cluster }) => {
  const live = await publishDuringOutage(cluster, MAX_UNSENT_PAYLOADS * MAX_EVENTS_PER_PAYLOAD);

  expect(await live.closeCode).toBe(CLOSE_CODES.tryAgainLater);
});
