import { setImmediate } from 'node:timers/promises';
import type { User } from '@atobanashi/contract/features/profiles';
import { assert, expect, onTestFinished, test } from 'vitest';
import { Connectivity } from '../../src/core/connectivity';
import { Session } from '../../src/core/session';
import type { Platform } from '../../src/platform/platform';
import { AUTHOR } from './support/content-fixtures';
import { MemoryStore } from './support/memory-store';
import { startScriptedServer } from './support/scripted-server';

const USER = { ...AUTHOR, role: 'member', status: 'active' } as User;
const OTHER_USER = { ...USER, id: 'other', nickname: 'なつき' };

function createUnauthorizedResponse() {
  return Response.json({ code: 'unauthorized' }, { status: 401 });
}

/** A device on which `USER` is signed in and has a draft. */
async function createDevice(responses: Response[] = []) {
  const { serverUrl, requests } = await startScriptedServer(responses);
  const stores = { storage: new MemoryStore(), secrets: new MemoryStore() };
  const connectivity = new Connectivity();
  // In the background the account opens no socket.
  connectivity.isForeground = false;

  async function startApp() {
    const session = new Session(stores as unknown as Platform, { serverUrl, connectivity });
    onTestFinished(() => session.close());
    await setImmediate();
    await session.restoreSession();
    return session;
  }

  const session = await startApp();
  await session.signIn('first-token', USER);
  const { account } = session;
  assert(account);
  account.storage.setItem('draft', '下書き');
  return { ...stores, session, account, requests, startApp };
}

test('restores the member and their draft without a request', async () => {
  const { startApp, requests } = await createDevice();

  const { account } = await startApp();

  expect(account?.user).toEqual(USER);
  expect(account?.storage.getItem('draft')).toBe('下書き');
  expect(requests).toEqual([]);
});

test('keeps the token out of the ordinary storage', async () => {
  const { storage } = await createDevice();

  expect([...storage.items.values()].join()).not.toContain('first-token');
});

test('ignores a token that the keychain kept across a reinstall', async () => {
  const { storage, startApp } = await createDevice();
  storage.items.clear();

  expect((await startApp()).state.status).toBe('signedOut');
});

test('returns to profile setup after a restart', async () => {
  const { session, startApp } = await createDevice();
  await session.signIn('new-token', null);

  expect((await startApp()).state).toEqual({ status: 'needsProfile', token: 'new-token' });
});

test('leaves nothing on the device after signing out, despite late writes', async () => {
  const { session, account, storage, secrets } = await createDevice();

  await session.signOut();
  account.storage.setItem('draft', '遅れた書き込み');
  account.setUser({ ...USER, version: 2 });
  await setImmediate();

  expect([...storage.items.keys()]).toEqual([]);
  expect([...secrets.items.values()].join()).not.toContain('first-token');
});

test('revokes a token after a restart if signing out could not', async () => {
  const { session, requests, startApp } = await createDevice([new Response(null, { status: 503 })]);
  await session.signOut();

  await (await startApp()).revokePendingTokens();

  expect(requests[1]).toMatchObject({
    url: '/auth/sign-out',
    headers: { authorization: 'Bearer first-token' },
  });
});

test('stays signed in while the server fails', async () => {
  const failures = Array.from({ length: 3 }, () =>
    Response.json({ code: 'unavailable' }, { status: 503 }),
  );
  const { session, account } = await createDevice(failures);

  await account.refetchUser();

  expect(session.state.status).toBe('signedIn');
});

test.each([
  ['the same account', USER, '下書き'],
  ['another account', OTHER_USER, undefined],
])('after an expiry, %s gets only its own drafts', async (_name, user, expectedDraft) => {
  const { session, account } = await createDevice([createUnauthorizedResponse()]);
  await account.refetchUser();
  expect(session.state.status).toBe('expired');

  await session.signIn('second-token', user);

  expect(session.account?.storage.getItem('draft')).toBe(expectedDraft);
});

test("ignores the refusal of the previous member's token", async () => {
  const { session, account } = await createDevice([
    new Response(null, { status: 204 }),
    createUnauthorizedResponse(),
  ]);
  await session.signOut();
  await session.signIn('second-token', OTHER_USER);

  await account.refetchUser();

  expect(session.account?.user).toEqual(OTHER_USER);
});
