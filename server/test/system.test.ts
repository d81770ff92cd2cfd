import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../dev/api-client';
import { getSiblingDatabaseUrl } from '../dev/databases';
import { serializeError } from '../src/core/logging';
import { createMember } from './support/fixtures';
import { countOutcomes, getOutcome } from './support/outcomes';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const server = await startTestServer({
  settings: {
    LOG_LEVEL: 'silent',
    TRUST_PROXY: 'none',
  },
});

/** Runs `operation` while this file's database refuses connections. */
async function runDuringOutage<Result>(operation: () => Promise<Result>) {
  const [{ name }] = await queryDatabase(server.databaseUrl, 'SELECT current_database() AS name');
  const maintenanceUrl = getSiblingDatabaseUrl('postgres');
  await queryDatabase(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await queryDatabase(
      maintenanceUrl,
      'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    return await operation();
  } finally {
    await queryDatabase(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

describe('while the database is away', () => {
  test('/health is 503, and 200 again afterwards', async () => {
    const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

    expect(await runDuringOutage(getHealthStatus)).toBe(503);
    expect(await getHealthStatus()).toBe(200);
  });

  test('a member gets unavailable, which does not sign them out', async () => {
    const member = await createMember(server);

    expect(await runDuringOutage(() => getOutcome(member.callApi(api.getProfile)))).toBe(
      'unavailable',
    );
  });
});

describe('the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  test('describes the body, token and idempotency key of a create', () => {
    const { requestBody, security, parameters } = paths['/experiences'].post;

    expect(requestBody.content['application/json'].schema.properties.satisfaction).toEqual({
      type: 'integer',
      enum: [1, 2, 3, 4, 5],
    });
    expect(security).toEqual([{ bearer: [] }]);
    expect(parameters).toMatchObject([{ in: 'header', name: 'Idempotency-Key' }]);
  });

  test('describes a path parameter', () => {
    expect(paths['/experiences/{id}'].get.parameters).toMatchObject([
      { in: 'path', name: 'id', required: true },
    ]);
  });

  test('marks the author as nullable', () => {
    const { schema } = paths['/experiences/{id}'].get.responses[200].content['application/json'];

    expect(schema.properties.author.nullable).toBe(true);
  });
});

test('the default content security policy allows no foreign script, and no origin but the map style', async () => {
  const policy = (await fetch(`${server.url}/health`)).headers.get('content-security-policy');

  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toContain('script-src');
  expect(new Set(policy?.match(/https?:[^ ;]*|\*/g))).toEqual(
    new Set([new URL(DEFAULT_MAP_STYLE_URL).origin]),
  );
});

test("no cache may store a member's data", async () => {
  const response = await (await createMember(server)).sendRequest(api.listExperiences);

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('X-Forwarded-For does not evade a limit when no proxy is trusted', async () => {
  const outcomes = await countOutcomes(6, () =>
    new ApiClient(server.url).callApi(api.sendCode, { email: 'koharu@example.com' }),
  );

  expect(outcomes).toEqual({ ok: 5, slow_down: 1 });
});

test('a logged database error holds its code and none of the values that it quotes', async () => {
  const error = await queryDatabase(server.databaseUrl, 'SELECT $1::uuid', [
    'koharu@example.com',
  ]).catch((cause) => cause);

  const loggedError = serializeError(error);

  expect(error.message).toContain('koharu');
  expect(loggedError.message).toBe('22P02');
  expect(JSON.stringify(loggedError)).not.toContain('koharu');
});
