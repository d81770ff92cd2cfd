import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { createEmail } from '../support/fixtures';
import type { Cluster } from './support/cluster';
import { test, waitUntil } from './support/cluster-test';
import { readResponse } from './support/responses';

/** Greets, and then never finishes its answer to EHLO, while never being idle either. */
function sendEndlessResponse(socket: Socket) {
  socket.write('220 ready\r\n');
  socket.once('data', () => {
    const timer = setInterval(() => socket.write('250-more\r\n'), 50);
    socket.on('close', () => clearInterval(timer));
  });
}

async function requestCode(cluster: Cluster, handleConnection: (socket: Socket) => void) {
  const relaySockets: Socket[] = [];
  const relay = createServer((socket) => {
    // The server may reset the connection when it gives up.
    socket.on('error', () => {});
    relaySockets.push(socket);
    handleConnection(socket);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const server = await cluster.startProcess({
    SMTP_URL: `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    SMTP_TIMEOUT_MS: '1000',
  });
  const request = new ApiClient(server.url).sendRequest(api.sendCode, { email: createEmail() });
  return { response: await readResponse(request), relaySockets };
}

test.for<[string, (socket: Socket) => void]>([
  ['resets the connection', (socket) => socket.resetAndDestroy()],
  ['reports that it is out of service', (socket) => socket.end('421 out of service\r\n')],
  ['never greets', (socket) => socket.resume()],
  ['never finishes a response', sendEndlessResponse],
])('sign-in is unavailable if the relay %s', async ([, handleConnection], { cluster }) => {
  const { response } = await requestCode(cluster, handleConnection);

  expect(response).toEqual({
    status: 503,
    body: { code: 'unavailable', message: 'Sign-in unavailable, try again' },
  });
});

test('a connection that timed out is closed', async ({ cluster }) => {
  const { relaySockets } = await requestCode(cluster, sendEndlessResponse);

  expect(await waitUntil(() => relaySockets.every((socket) => socket.closed))).toBe(true);
});
