import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createMember, EXPERIENCE_INPUT } from './support/fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let member: MemberClient;

beforeEach(async () => {
  member = await createMember(server);
});

function postRawBody(body: string, contentType = 'application/json') {
  return member.fetchPath('/experiences', {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
}

test.each([
  ['satisfaction', '4'],
  ['satisfaction', '0x4'],
  ['satisfaction', [4]],
  ['satisfaction', 4.5],
  ['satisfaction', 6],
  ['satisfaction', null],
  ['partnerGender', 'unknown'],
  ['body', 12345678901],
  ['body', { toString: 1 }],
  ['body', 'とても楽しい\0デートでした'],
  ['body', 'とても楽しい\uD83Dデートでした'],
])('refuses %s %j and names the field', async (name, value) => {
  const response = await member.sendRequest(api.createExperience, {
    ...EXPERIENCE_INPUT,
    [name]: value,
  });

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    code: 'invalid',
    message: expect.stringContaining(name),
    fields: { [name]: 'invalid' },
  });
});

test('names every missing field', async () => {
  const { fields } = await (await postRawBody('{}')).json();

  expect(fields).toEqual(
    Object.fromEntries(Object.keys(EXPERIENCE_INPUT).map((name) => [name, 'required'])),
  );
});

test('ignores unknown fields, prototype keys included', async () => {
  const unknownFields =
    '"status":"hidden","constructor":{"prototype":1},"__proto__":{"a":1},"toString":1';

  const response = await postRawBody(
    JSON.stringify(EXPERIENCE_INPUT).replace('{', `{${unknownFields},`),
  );

  expect(await response.json()).toMatchObject({ ...EXPERIENCE_INPUT, status: 'visible' });
});

test.each([
  ['malformed JSON', '{"body":', 'application/json'],
  ['null', 'null', 'application/json'],
  [
    'deeply nested arrays',
    `{"body":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    'application/json',
  ],
  ['a form', 'body=text', 'application/x-www-form-urlencoded'],
  ['an image', 'bytes', 'image/png'],
])('refuses %s as the body', async (_name, body, contentType) => {
  expect(await (await postRawBody(body, contentType)).json()).toMatchObject({ code: 'invalid' });
});

test.each([
  ['POST', '/experiences', 'application/json', 256 * 1024],
  ['PUT', '/me/avatar', 'image/jpeg', api.uploadAvatar.upload.maxBytes],
])(
  'refuses an oversized body of %s %s before reading it',
  async (method, path, contentType, maxBytes) => {
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': contentType,
      'content-length': maxBytes + 1,
    };
    const request = createRequest(server.url + path, { method, headers });
    request.flushHeaders();

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  },
);

test.each([
  'cursor=abc',
  'cursor=99999999999999999999',
  'satisfaction=4abc',
  'satisfaction=1&satisfaction=2',
  'appName=%00',
])('refuses the query %s', async (query) => {
  expect((await member.fetchPath(`/experiences?${query}`)).status).toBe(400);
});

test('treats empty query values as absent', async () => {
  expect((await member.fetchPath('/experiences?appName=&satisfaction=&cursor=')).status).toBe(200);
});

test.each(['/experiences/abc', '/experiences/99999999999999999999', '/avatars/1', '/unknown'])(
  'answers %s with not_found',
  async (path) => {
    expect(await (await member.fetchPath(path)).json()).toMatchObject({ code: 'not_found' });
  },
);

test('refuses a path with malformed percent-encoding', async () => {
  expect(await (await member.fetchPath('/experiences/%E3%81')).json()).toMatchObject({
    code: 'invalid',
  });
});

test('refuses an overlong idempotency key', async () => {
  const response = await member.sendRequest(api.createExperience, EXPERIENCE_INPUT, {
    'idempotency-key': 'k'.repeat(256),
  });

  expect(response.status).toBe(400);
});

test('answers any JSON value in any field without a server error', async () => {
  const fieldName = fc.constantFrom(...Object.keys(EXPERIENCE_INPUT));
  const fieldValue = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(fieldName, fieldValue, async (name, value) => {
      const response = await member.sendRequest(api.createExperience, {
        ...EXPERIENCE_INPUT,
        [name]: value,
      });
      expect(response.status, await response.text()).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('throttles a member who sends megabytes of JSON in a minute, even if all of it is invalid', async () => {
  const body = JSON.stringify({ ...EXPERIENCE_INPUT, body: 'a'.repeat(200_000) });
  const statuses = [];

  for (let index = 0; index < 11; index += 1) statuses.push((await postRawBody(body)).status);

  expect(statuses).toEqual([...Array(10).fill(400), 429]);
});
