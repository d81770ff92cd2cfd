import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { createDecoder, createSigner } from 'fast-jwt';
import { describe, expect, test } from 'vitest';
import { ApiClient, signIn } from '../dev/api-client';
import { DAY_MS, HOUR_MS } from '../src/core/clock';
import { purgeExpiredRowsJob } from '../src/features/auth/jobs';
import { createEmail, createMember } from './support/fixtures';
import { getOutcome } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const decodeToken = createDecoder();

function getSessionOutcome(client: ApiClient) {
  return getOutcome(client.callApi(api.getProfile));
}

describe('a token', () => {
  test('carries the user id and role, and no address', async () => {
    const { token, user } = await createMember(server);

    expect(decodeToken(token)).toEqual({
      uid: user.id,
      role: 'member',
      sid: expect.any(String),
      iat: expect.any(Number),
    });
  });

  test.each([
    ['signed with another key', createSigner({ key: 'another-key' })],
    ['without a signature', createSigner({ algorithm: 'none' })],
  ])('%s is refused', async (_name, signToken) => {
    const { token } = await createMember(server);

    const client = new ApiClient(server.url, signToken(decodeToken(token)));

    expect(await getSessionOutcome(client)).toBe('unauthorized');
  });
});

describe('a session', () => {
  test('expires after 30 days without use', async () => {
    const member = await createMember(server);
    server.clock.advanceTime(30 * DAY_MS);

    expect(await getSessionOutcome(member)).toBe('unauthorized');
  });

  test('lasts 30 days from its last use', async () => {
    const member = await createMember(server);
    server.clock.advanceTime(29 * DAY_MS);
    await member.callApi(api.getProfile);
    server.clock.advanceTime(29 * DAY_MS);

    expect(await getSessionOutcome(member)).toBe('ok');
  });

  test('is not extended within a day', async () => {
    const member = await createMember(server);
    const readExpiry = () =>
      server.db.selectFrom('sessions').select('expires_at').executeTakeFirstOrThrow();
    const initialExpiry = await readExpiry();

    server.clock.advanceTime(23 * HOUR_MS);
    await member.callApi(api.getProfile);

    expect(await readExpiry()).toEqual(initialExpiry);
  });

  test('is revoked by signing out, on that device only', async () => {
    const phone = await createMember(server);
    const tablet = await signIn(server, phone.email);

    await phone.callApi(api.signOut);

    expect(await getSessionOutcome(phone)).toBe('unauthorized');
    expect(await getSessionOutcome(tablet)).toBe('ok');
  });
});

describe('the purge job', () => {
  test.each(['sign_in_codes', 'quota_usages', 'sessions'] as const)(
    'deletes expired %s',
    async (table) => {
      const member = await createMember(server);
      await member.callApi(api.sendCode, { email: member.email });
      server.clock.advanceTime(30 * DAY_MS);

      await purgeExpiredRowsJob.run(server.services, undefined);

      expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    },
  );

  test('erases an address only if it has neither a profile nor a session', async () => {
    const member = await createMember(server);
    await signIn(server, createEmail());
    server.clock.advanceTime(30 * DAY_MS);
    const newcomer = await signIn(server, createEmail());

    await purgeExpiredRowsJob.run(server.services, undefined);

    const accounts = await server.db
      .selectFrom('accounts')
      .select('email')
      .orderBy('created_at')
      .execute();
    expect(accounts).toEqual([{ email: member.email }, { email: newcomer.email }]);
  });
});
