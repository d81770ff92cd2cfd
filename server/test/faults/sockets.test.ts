import { CLOSE_CODES } from '@atobanashi/contract/live';
import { expect } from 'vitest';
import { LIVE_CHANNEL } from '../../src/core/live/publisher';
import { createMember } from '../support/fixtures';
import { connectLive, openSocket } from '../support/live-client';
import { queryDatabase } from '../support/test-database';
import { readMetrics, type ServerProcess } from './support/cluster';
import { retryUntilResolved, test, waitUntil } from './support/cluster-test';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

async function hasNoSockets(server: ServerProcess) {
  return (await readMetrics(server)).includes('\nlive_sockets 0\n');
}

test('a socket that never authenticates is closed', async ({ cluster }) => {
  const { closeCode } = await openSocket((await cluster.startProcess()).url);

  expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
});

test('a socket that stops answering pings is dropped', async ({ cluster }) => {
  const server = await cluster.startProcess({ SOCKET_HEARTBEAT_MS: '500', METRICS_PORT: '0' });
  const member = await createMember(server);
  const { socket } = await retryUntilResolved(() => connectLive(member));

  socket.pause();

  expect(await waitUntil(() => hasNoSockets(server))).toBe(true);
});

test('a socket that stops reading events is dropped', async ({ cluster }) => {
  const server = await cluster.startProcess({ SOCKET_HEARTBEAT_MS: '600000', METRICS_PORT: '0' });
  const { socket } = await connectLive(await createMember(server));
  // A large event fills the kernel's buffers sooner.
  const event = { type: 'contentChanged', id: '1'.repeat(7000), version: 1 };

  socket.pause();

  const isDropped = await waitUntil(async () => {
    // The padding differs, because PostgreSQL merges equal payloads in one transaction.
    await queryDatabase(
      cluster.databaseUrl,
      "SELECT pg_notify($1, $2 || repeat(' ', padding)) FROM generate_series(1, 200) AS padding",
      [LIVE_CHANNEL, JSON.stringify([{ audience: 'everyone', event }])],
    );
    return hasNoSockets(server);
  });
  expect(isDropped).toBe(true);
});

test.for(['ping', 'pong'] as const)(
  'a socket that floods with %s frames is dropped',
  async (frameType, { cluster }) => {
    const { socket, closeCode } = await connectLive(
      await createMember(await cluster.startProcess()),
    );

    for (let index = 0; index < 1000; index += 1) socket[frameType]();

    expect(await closeCode).toBe(ABNORMAL_CLOSURE);
  },
);

test('a socket that sends an oversized message is dropped', async ({ cluster }) => {
  const { socket, closeCode } = await connectLive(await createMember(await cluster.startProcess()));

  socket.send(JSON.stringify({ type: 'watch', ids: ['1'.repeat(10_000)] }));

  expect(await closeCode).toBeOneOf([MESSAGE_TOO_BIG, ABNORMAL_CLOSURE]);
});
