import { readdir } from 'node:fs/promises';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';
import { createMember, postExperience } from '../support/fixtures';
import { connectLive, openSocket } from '../support/live-client';
import { countOutcomes, runConcurrently } from '../support/outcomes';
import { queryDatabase } from '../support/test-database';
import { createCluster, switchServer, type Cluster } from './support/cluster';
import { test, waitUntil } from './support/cluster-test';

async function startTwoProcesses(cluster: Cluster) {
  const [first, second] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
  return { first, second, selectServer: (index: number) => (index % 2 === 0 ? first : second) };
}

test('processes that start together on an empty database apply each migration once', async () => {
  const cluster = await createCluster();
  onTestFinished(cluster.destroyCluster);

  await startTwoProcesses(cluster);

  const rows = await queryDatabase(cluster.databaseUrl, 'SELECT name FROM migrations ORDER BY id');
  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(
    (await readdir(MIGRATIONS_DIRECTORY)).sort(),
  );
});

test('a post on one process reaches a socket on the other', async ({ cluster }) => {
  const { first, second } = await startTwoProcesses(cluster);
  const live = await connectLive(await createMember(second));

  const { id } = await postExperience(await createMember(first));

  expect(await live.waitForMessage({ id })).toMatchObject({ type: 'experienceCreated' });
});

test('the hourly limit on posts counts across processes', async ({ cluster }) => {
  const { first, selectServer } = await startTwoProcesses(cluster);
  const member = await createMember(first);

  const outcomes = await countOutcomes(14, (index) =>
    postExperience(switchServer(member, selectServer(index))),
  );

  expect(outcomes).toEqual({ ok: 10, slow_down: 4 });
});

test('the limit on sign-in codes counts across processes', async ({ cluster }) => {
  const { selectServer } = await startTwoProcesses(cluster);

  const outcomes = await countOutcomes(8, (index) => {
    const guest = new ApiClient(selectServer(index).url, undefined, '192.0.2.1');
    return guest.callApi(api.sendCode, { email: 'koharu@example.com' });
  });

  expect(outcomes).toEqual({ ok: 5, slow_down: 3 });
});

test('a reply that is sent to both processes with one key is stored once', async ({ cluster }) => {
  const { first, selectServer } = await startTwoProcesses(cluster);
  const member = await createMember(first);
  const { id } = await postExperience(member);

  await runConcurrently(6, (index) =>
    switchServer(member, selectServer(index)).callApi(
      api.createReply,
      { parentId: id, body: 'すてきですね' },
      { 'idempotency-key': 'draft-1' },
    ),
  );

  expect(await member.callApi(api.getExperience, { id })).toMatchObject({ replyCount: 1 });
});

test('a sign-out closes a socket that is authenticating on the other process', async ({
  cluster,
}) => {
  const [proxied, direct] = await Promise.all([
    cluster.startProcess(),
    cluster.startProcess({ DATABASE_URL: cluster.databaseUrl }),
  ]);
  const member = await createMember(proxied);
  const { socket, closeCode } = await openSocket(proxied.url);
  cluster.proxy.holdResponses();
  socket.send(JSON.stringify({ type: 'auth', token: member.token }));
  // PostgreSQL has found the session, but the process has not received that answer.
  await waitUntil(() => cluster.proxy.hasHeldText(member.user.id));

  await switchServer(member, direct).callApi(api.signOut);

  expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
});
