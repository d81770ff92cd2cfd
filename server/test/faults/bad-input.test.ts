import { hasJsonBody, type Endpoint } from '@atobanashi/contract/core/endpoint';
import { STATUS_BY_ERROR_CODE, type ErrorBody } from '@atobanashi/contract/core/errors';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../../dev/api-client';
import { createEmail, createMember, createModerator, postExperience } from '../support/fixtures';
import { createSidewaysPhoto } from '../support/images';
import { connectLive, openSocket } from '../support/live-client';
import { startTestServer } from '../support/test-server';
import { arbitraryValue, getEdgeValues } from './support/edge-values';
import { createInputFixture, getFieldSchemas } from './support/valid-inputs';

const SEED = 20270108;
const ENDPOINTS = Object.entries<Endpoint>(api);

const server = await startTestServer();

/** Asserts a success or a refusal in the contract's shape. Returns 'ok' or the error code. */
async function assertHandled(response: Response, request: unknown) {
  const body = await response.text();
  if (response.ok) return 'ok';
  const description = `${response.url.slice(0, 100)} ${fc.stringify(request).slice(0, 500)}`;
  const { code } = JSON.parse(body) as ErrorBody;
  expect(response.status, description).toBeLessThan(500);
  expect(STATUS_BY_ERROR_CODE[code], description).toBe(response.status);
  return code;
}

/** Replaces what a URL cannot hold: objects and unpaired surrogates. */
function toUrlValue(value: unknown) {
  if (value === undefined) return undefined;
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();
}

async function sendInput(client: ApiClient, endpoint: Endpoint, input: Record<string, unknown>) {
  const entries = Object.entries(input).map(([name, value]) => {
    const isInBody = hasJsonBody(endpoint) && !endpoint.path.includes(`:${name}`);
    return [name, isInBody ? value : toUrlValue(value)];
  });
  const response = await client.sendRequest(endpoint, Object.fromEntries(entries));
  // An exhausted quota would refuse the next inputs before they reach the handler's queries.
  if (response.ok && endpoint.method === 'POST')
    await server.db.deleteFrom('quota_usages').execute();
  return assertHandled(response, input);
}

describe('near-valid input gives no server error', () => {
  test.each(ENDPOINTS.filter(([, { input }]) => input))('in %s', async (_name, endpoint) => {
    const { member, moderator, getValidInput, realIds } = await createInputFixture(server);
    const owner = endpoint.access === 'moderator' ? moderator : member;
    // An account can create its profile only once.
    const getCaller = () =>
      endpoint === api.createProfile ? signIn(server, createEmail()) : owner;
    const validInput = getValidInput(endpoint);
    const fields = getFieldSchemas(endpoint).map(([name, schema]) => ({
      name,
      values: [...getEdgeValues(name, schema, realIds), validInput[name], ...(schema.enum ?? [])],
    }));

    // Every edge value in one field at a time, and then random changes to several fields.
    const outcomes = new Set<string>();
    for (const { name, values } of fields) {
      for (const value of values)
        outcomes.add(
          await sendInput(await getCaller(), endpoint, { ...validInput, [name]: value }),
        );
    }
    const fieldArbitraries = fields.map(({ name, values }) => [
      name,
      fc.oneof(
        { arbitrary: fc.constant(validInput[name]), weight: fields.length },
        { arbitrary: fc.constantFrom(...values), weight: 1 },
        { arbitrary: arbitraryValue, weight: 1 },
      ),
    ]);
    await fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.record<Record<string, unknown>>(Object.fromEntries(fieldArbitraries)),
        async (isModerator, input) => {
          await sendInput(isModerator ? moderator : member, endpoint, input);
        },
      ),
      { seed: SEED, numRuns: 10 * fields.length },
    );

    // Shows that the inputs got past validation. The fixture has no live code and no avatar.
    if (endpoint === api.verifyCode) expect(outcomes).toContain('code_invalid');
    else if (endpoint !== api.getAvatar) expect(outcomes).toContain('ok');
  });
});

test('malformed queries, headers and bodies give no server error in any endpoint', async () => {
  const request = fc.record({
    query: fc.oneof(fc.webQueryParameters(), fc.constantFrom('cursor=1&cursor=2', 'q=%ff%00')),
    headers: fc.record({
      'content-type': fc.constantFrom('application/json', 'image/png', 'text/plain', ';'),
      'idempotency-key': fc.string(),
      'accept-language': fc.string(),
    }),
    body: fc.oneof(
      fc.json(),
      fc.uint8Array().map((bytes) => new Uint8Array(bytes)),
    ),
  });
  let moderator = await createModerator(server);

  for (const [, endpoint] of ENDPOINTS) {
    const { method, path } = endpoint;
    await fc.assert(
      fc.asyncProperty(request, async ({ query, headers, body }) => {
        const init = { method, headers, body: method === 'GET' ? undefined : body };
        const url = `${path.replace(/:\w+/g, '999999')}?${query}`;
        await assertHandled(await moderator.fetchPath(url, init), init);
      }),
      { seed: SEED, numRuns: 10 },
    );
    if (endpoint === api.signOut) moderator = await createModerator(server);
  }
});

test('a JPEG with corrupted bytes gives no server error', async () => {
  const [member, photo] = await Promise.all([createMember(server), createSidewaysPhoto()]);
  const corruption = fc.record({ index: fc.nat(photo.length - 1), byte: fc.nat(255) });

  await fc.assert(
    fc.asyncProperty(fc.array(corruption, { minLength: 1 }), async (corruptions) => {
      const body = new Uint8Array(photo);
      for (const { index, byte } of corruptions) body[index] = byte;
      const init = { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body };
      await assertHandled(await member.fetchPath(api.uploadAvatar.path, init), corruptions);
    }),
    { seed: SEED, numRuns: 15 },
  );
});

describe('the live socket', () => {
  const invalidMessage = fc.oneof(
    fc.json(),
    fc.uint8Array(),
    fc
      .record({
        type: fc.constantFrom('auth', 'watch'),
        token: fc.jsonValue(),
        ids: fc.jsonValue(),
      })
      .map((message) => JSON.stringify(message)),
  );

  test('closes with a protocol code for any invalid first message', async () => {
    await fc.assert(
      fc.asyncProperty(invalidMessage, async (message) => {
        const { socket, closeCode } = await openSocket(server.url);

        socket.send(message);

        expect(await closeCode).toBeOneOf([CLOSE_CODES.policyViolation, CLOSE_CODES.unauthorized]);
      }),
      { seed: SEED, numRuns: 100 },
    );
  });

  test("keeps delivering after another member's invalid messages", async () => {
    const [sender, reader] = await Promise.all([createMember(server), createMember(server)]);
    const live = await connectLive(reader);

    for (const message of fc.sample(invalidMessage, { seed: SEED, numRuns: 50 })) {
      const { socket, closeCode } = await connectLive(sender, ['__proto__', '\0', '']);
      // As a text frame, most byte arrays are invalid UTF-8.
      socket.send(message, { binary: false });
      socket.close();
      await closeCode;
    }
    const { id } = await postExperience(sender);

    expect(await live.waitForMessage({ id })).toMatchObject({ type: 'experienceCreated' });
  });
});
