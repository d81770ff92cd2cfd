import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { createApi } from '../../src/core/api';
import { Connectivity } from '../../src/core/connectivity';
import { startScriptedServer } from './support/scripted-server';

function createHtmlResponse(status: number) {
  return new Response('<html></html>', { status, headers: { 'content-type': 'text/html' } });
}

async function createClient(responses: Response[] = []) {
  const { serverUrl, requests } = await startScriptedServer(responses);
  const connectivity = new Connectivity();
  return { callApi: createApi({ serverUrl, connectivity }), connectivity, requests };
}

test("retries a create with the same key after a proxy's error page", async () => {
  const { callApi, requests } = await createClient([
    createHtmlResponse(502),
    Response.json({ id: '2' }),
  ]);

  const reply = await callApi(
    api.createReply,
    { parentId: '1', body: 'はい' },
    { idempotencyKey: 'key' },
  );

  expect(reply).toEqual({ id: '2' });
  expect(requests.map((request) => request.headers['idempotency-key'])).toEqual(['key', 'key']);
});

test('does not retry a POST that is unsafe to repeat', async () => {
  const { callApi, requests } = await createClient([createHtmlResponse(502)]);

  await expect(callApi(api.sendCode, { email: 'koharu@example.com' })).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(requests).toHaveLength(1);
});

test("treats a Wi-Fi portal's page as a failure", async () => {
  const { callApi } = await createClient([createHtmlResponse(200)]);

  await expect(callApi(api.deleteReply, { id: '1' })).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each(['{"items":[{"id', ''])('retries after the truncated body "%s"', async (body) => {
  const page = { items: [], nextCursor: null };
  const { callApi } = await createClient([
    new Response(body, { headers: { 'content-type': 'application/json' } }),
    Response.json(page),
  ]);

  expect(await callApi(api.listExperiences, {})).toEqual(page);
});

test('passes a refusal on with its Retry-After time', async () => {
  const refusal = Response.json(
    { code: 'slow_down', message: 'Slow down' },
    { status: 429, headers: { 'retry-after': '90' } },
  );
  const { callApi } = await createClient([refusal]);

  await expect(callApi(api.getProfile, {})).rejects.toMatchObject({
    code: 'slow_down',
    retryAfterSeconds: 90,
  });
});

test('fails without a request while offline', async () => {
  const { callApi, connectivity, requests } = await createClient();
  connectivity.isOnline = false;

  await expect(callApi(api.getProfile, {})).rejects.toMatchObject({ code: 'unavailable' });
  expect(requests).toEqual([]);
});
