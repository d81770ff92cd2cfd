import {
  getPathParameterNames,
  type Access,
  type Endpoint,
} from '@atobanashi/contract/core/endpoint';
import { allEndpoints } from '@atobanashi/contract/endpoints';
import { describe, expect, test } from 'vitest';
import { ApiClient, signIn } from '../dev/api-client';
import { createEmail, createMember, createModerator } from './support/fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

// These lists restate the policy independently of the contract. An endpoint that is in none of
// them is expected to be closed to guests, and if it writes, to suspended members too.
const GUEST_ROUTES = [
  'GET /avatars/:id',
  'GET /health',
  'GET /openapi.json',
  'GET /pages/:name',
  'POST /auth/otp/send',
  'POST /auth/otp/verify',
];
const ROUTES_WITHOUT_PROFILE = ['POST /auth/sign-out', 'POST /me'];
const WRITES_WHILE_SUSPENDED = [
  'PUT /blocks/:userId',
  'DELETE /blocks/:userId',
  'DELETE /experiences/:id',
  'DELETE /me',
  'PUT /inbox/read',
  'DELETE /me/avatar',
  'PUT /me/push-device',
  'DELETE /me/push-device',
  'DELETE /questions/:id',
  'DELETE /replies/:id',
  'DELETE /spot-comments/:id',
  'DELETE /spots/:id',
];

function formatRoute({ method, path }: Endpoint) {
  return `${method} ${path}`;
}

function getExpectedAccess(endpoint: Endpoint): Access {
  const route = formatRoute(endpoint);
  if (endpoint.path.startsWith('/moderation')) return 'moderator';
  if (GUEST_ROUTES.includes(route)) return 'guest';
  if (ROUTES_WITHOUT_PROFILE.includes(route)) return 'account';
  if (endpoint.method === 'GET' || WRITES_WHILE_SUSPENDED.includes(route)) return 'member';
  return 'activeMember';
}

async function createSuspendedUser(createUser: typeof createModerator) {
  const client = await createUser(server);
  await server.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', client.user.id)
    .execute();
  return client;
}

interface Caller {
  name: string;
  createClient(): Promise<ApiClient>;
  refusedLevels: Access[];
  expectedRefusal?: string;
}

const CALLERS: Caller[] = [
  {
    name: 'a guest',
    createClient: async () => new ApiClient(server.url),
    refusedLevels: ['account', 'member', 'activeMember', 'moderator'],
    expectedRefusal: '401 unauthorized',
  },
  {
    name: 'an account without a profile',
    createClient: () => signIn(server, createEmail()),
    refusedLevels: ['member', 'activeMember', 'moderator'],
    expectedRefusal: '403 profile_required',
  },
  {
    name: 'a suspended member',
    createClient: () => createSuspendedUser(createMember),
    refusedLevels: ['activeMember', 'moderator'],
    expectedRefusal: '403 suspended',
  },
  {
    name: 'a suspended moderator',
    createClient: () => createSuspendedUser(createModerator),
    refusedLevels: ['activeMember', 'moderator'],
    expectedRefusal: '403 suspended',
  },
  {
    name: 'a member',
    createClient: () => createMember(server),
    refusedLevels: ['moderator'],
    expectedRefusal: '403 forbidden',
  },
  { name: 'a moderator', createClient: () => createModerator(server), refusedLevels: [] },
];

async function getGuardResult(client: ApiClient, endpoint: Endpoint) {
  const parameters = Object.fromEntries(
    getPathParameterNames(endpoint).map((name) => [name, '999999']),
  );
  const response = await client.sendRequest(endpoint, parameters);
  const body = await response.text();
  const isRefused = response.status === 401 || response.status === 403 || response.status >= 500;
  return isRefused ? `${response.status} ${JSON.parse(body).code}` : 'admitted';
}

describe.each(CALLERS)('$name', ({ createClient, refusedLevels, expectedRefusal }) => {
  test('is admitted to exactly the expected endpoints', async () => {
    for (const endpoint of Object.values(allEndpoints)) {
      // A new client for each endpoint, because some endpoints end the session.
      const result = await getGuardResult(await createClient(), endpoint);
      const expected = refusedLevels.includes(getExpectedAccess(endpoint))
        ? expectedRefusal
        : 'admitted';
      expect.soft(result, formatRoute(endpoint)).toBe(expected);
    }
  });
});

test('the OpenAPI document lists exactly the endpoints of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  const operationIds = Object.values<object>(paths).flatMap((operations) =>
    Object.values(operations).map((operation) => operation.operationId),
  );

  expect(operationIds.sort()).toEqual(Object.keys(allEndpoints).sort());
});
