import { EventEmitter, once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { fastify } from 'fastify';
import { describe, expect, onTestFinished } from 'vitest';
import { sendError } from '../../src/core/http/errors';
import {
  MAX_REQUESTS_UNDER_PRESSURE,
  registerLoadShedding,
} from '../../src/core/http/load-shedding';
import { createMember } from '../support/fixtures';
import { test, waitUntil } from './support/cluster-test';
import { lockTable } from './support/database-control';
import { readResponse, UNAVAILABLE_RESPONSE } from './support/responses';

test('requests beyond the connection queue are shed, and the queued ones complete', async ({
  cluster,
}) => {
  const server = await cluster.startProcess({
    DATABASE_POOL_SIZE: '1',
    DATABASE_QUEUE_SIZE: '5',
    DATABASE_TIMEOUT_MS: '600000',
  });
  const member = await createMember(server);
  const lock = await lockTable(cluster.databaseUrl, 'news_items');
  const blockedRequest = member.sendRequest(api.listNews);
  await lock.waitForBlockedQuery();

  const requests = Array.from({ length: 6 }, () => readResponse(member.sendRequest(api.getHealth)));

  expect(await Promise.race(requests)).toEqual(UNAVAILABLE_RESPONSE);
  await Promise.all([lock.releaseLock(), blockedRequest]);
  expect(await Promise.all(requests)).toContainEqual({ status: 200, body: { status: 'ok' } });
});

// These run in the test's process, because only there can the event loop be delayed on demand.
describe('with a delayed event loop', () => {
  /** Returns the refusals among `requestCount` requests that are all in progress at once. */
  async function collectRefusals(requestCount: number) {
    const gate = new EventEmitter();
    const allArrived = once(gate, 'open');
    let arrivalCount = 0;
    const app = fastify().setErrorHandler(sendError);
    app.addHook('onRequest', async () => {
      arrivalCount += 1;
      if (arrivalCount === requestCount) setImmediate(() => gate.emit('open'));
    });
    await registerLoadShedding(app);
    app.get('/', () => allArrived);
    onTestFinished(() => app.close());
    await app.ready();

    const timer = setInterval(() =>
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 400),
    );
    onTestFinished(() => clearInterval(timer));
    await waitUntil(() => app.isUnderPressure());
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => app.inject('/')),
    );
    return responses
      .map((response) => ({ status: response.statusCode, body: response.json() }))
      .filter(({ status }) => status !== 200);
  }

  test('32 concurrent requests are all served', async () => {
    expect(await collectRefusals(32)).toEqual([]);
  });

  test('only the requests beyond the limit are shed', async () => {
    expect(await collectRefusals(MAX_REQUESTS_UNDER_PRESSURE + 1)).toEqual([UNAVAILABLE_RESPONSE]);
  });
});

test('a chunked body is refused at the size limit, before it ends', async ({ cluster }) => {
  const server = await cluster.startProcess();
  const { method, path } = api.sendCode;
  const request = createRequest(server.url + path, {
    method,
    headers: { 'content-type': 'application/json' },
  });

  request.write(Buffer.alloc(256 * 1024 + 1, ' '));

  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ code: 'too_large' });
  request.destroy();
});
