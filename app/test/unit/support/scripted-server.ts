import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Answers requests on loopback with `responses` in order, then with 204. It stops when the test ends. */
export async function startScriptedServer(responses: Response[] = []) {
  const requests: IncomingMessage[] = [];
  const server = createServer(async (request, reply) => {
    const response = responses[requests.length] ?? new Response(null, { status: 204 });
    requests.push(request);
    reply
      .writeHead(response.status, Object.fromEntries(response.headers))
      .end(await response.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
