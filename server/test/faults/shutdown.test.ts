import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import { describe, expect } from 'vitest';
import { createMember, postExperience } from '../support/fixtures';
import { connectLive } from '../support/live-client';
import { hasLogged, type ServerProcess } from './support/cluster';
import { test, waitUntil } from './support/cluster-test';
import { isExpiredRowPurged, lockTable, startBlockedJob } from './support/database-control';
import { OUTAGE_KINDS } from './support/database-proxy';
import { UNAVAILABLE_RESPONSE } from './support/responses';

/** Sends SIGTERM, and resolves once the port is closed. */
async function beginShutdown(server: ServerProcess) {
  const exitCode = server.stopProcess('SIGTERM');
  await waitUntil(() =>
    fetch(server.url + api.getHealth.path).then(
      () => false,
      () => true,
    ),
  );
  return { exitCode };
}

async function postDuringShutdown(server: ServerProcess) {
  const author = await createMember(server);
  const lock = await lockTable(server.databaseUrl, 'search_documents');
  const request = postExperience(author);
  await lock.waitForBlockedQuery();
  const { exitCode } = await beginShutdown(server);
  await lock.releaseLock();
  return { experience: await request, exitCode };
}

describe('on SIGTERM', () => {
  test('a request in progress completes', async ({ cluster }) => {
    const { experience, exitCode } = await postDuringShutdown(await cluster.startProcess());

    expect(experience.status).toBe('visible');
    expect(await exitCode).toBe(0);
  });

  test("the last request's event reaches the other processes", async ({ cluster }) => {
    const [stopping, other] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
    const live = await connectLive(await createMember(other));

    const { experience } = await postDuringShutdown(stopping);

    expect(await live.waitForMessage({ id: experience.id })).toMatchObject({
      type: 'experienceCreated',
    });
  });

  test("a later request gets 503 in the contract's shape", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(socket, 'connect');
    // Incomplete headers keep the connection from being closed as idle.
    socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n');
    await fetch(server.url + api.getHealth.path);

    await beginShutdown(server);
    socket.write('\r\n');

    const [, status, body = ''] = /^HTTP\/1.1 (\d+).*\r\n\r\n(.*)/s.exec(await text(socket)) ?? [];
    expect({ status: Number(status), body: JSON.parse(body) }).toEqual(UNAVAILABLE_RESPONSE);
  });

  test('sockets are told to reconnect', async ({ cluster }) => {
    const server = await cluster.startProcess();
    const { closeCode } = await connectLive(await createMember(server));

    await server.stopProcess('SIGTERM');

    expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);
  });

  test('an unresponsive socket does not prevent a clean exit', async ({ cluster }) => {
    const server = await cluster.startProcess();
    const { socket } = await connectLive(await createMember(server));
    socket.pause();

    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });

  test('a running job completes', async ({ cluster }) => {
    const server = await cluster.startProcess();
    const lock = await startBlockedJob(cluster.databaseUrl);

    const { exitCode } = await beginShutdown(server);
    await lock.releaseLock();

    expect(await exitCode).toBe(0);
    expect(await isExpiredRowPurged(cluster.databaseUrl)).toBe(true);
  });

  test('a job that outlasts the timeout is abandoned with exit code 1', async ({ cluster }) => {
    const server = await cluster.startProcess({ SHUTDOWN_TIMEOUT_MS: '200' });
    await startBlockedJob(cluster.databaseUrl);

    expect(await server.stopProcess('SIGTERM')).toBe(1);
    expect(hasLogged(server, 'SHUTDOWN_TIMEOUT_MS')).toBe(true);
  });

  test.for(OUTAGE_KINDS)(
    'the process exits without a crash with database connections %s',
    async (kind, { cluster }) => {
      const server = await cluster.startProcess({ SHUTDOWN_TIMEOUT_MS: '1000' });
      await connectLive(await createMember(server));
      cluster.proxy.startOutage(kind);

      const exitCode = await server.stopProcess('SIGTERM');

      expect(exitCode).toBe(hasLogged(server, 'SHUTDOWN_TIMEOUT_MS') ? 1 : 0);
    },
  );
});
