import { randomUUID } from 'node:crypto';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createMember, getIds, postExperience, postReply } from './support/fixtures';
import { connectLive } from './support/live-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let blocker: MemberClient;
let blocked: MemberClient;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([createMember(server), createMember(server)]);
});

function blockUser(userId = blocked.user.id) {
  return blocker.callApi(api.blockUser, { userId });
}

async function getFeedIds(viewer: MemberClient) {
  return getIds(await viewer.callApi(api.listExperiences, {}));
}

test('hides content in one direction only', async () => {
  const blockerPost = await postExperience(blocker);
  const blockedPost = await postExperience(blocked);

  await blockUser();

  expect(await getFeedIds(blocker)).toEqual([blockerPost.id]);
  expect(await getFeedIds(blocked)).toEqual([blockedPost.id, blockerPost.id]);
});

test('shows the content again after unblocking', async () => {
  const post = await postExperience(blocked);
  await blockUser();

  await blocker.callApi(api.unblockUser, { userId: blocked.user.id });

  expect(await getFeedIds(blocker)).toEqual([post.id]);
});

test('lists each blocked user once, latest first', async () => {
  const other = await createMember(server);
  for (const member of [blocked, other, blocked]) await blockUser(member.user.id);

  expect(getIds(await blocker.callApi(api.listBlockedUsers, {}))).toEqual([
    other.user.id,
    blocked.user.id,
  ]);
});

test('sends no event of a member who was blocked while the socket was open', async () => {
  const thread = await postExperience(blocker);
  const live = await connectLive(blocker, [thread.id]);
  await blockUser();

  const blockedPost = await postExperience(blocked);
  await postReply(blocked, thread.id);
  // Events arrive in order, so this one marks the end.
  const laterPost = await postExperience(await createMember(server));

  await live.waitForMessage({ type: 'experienceCreated', id: laterPost.id });
  expect(live.getEvents()).not.toContainEqual(expect.objectContaining({ id: blockedPost.id }));
  expect(live.getEvents()).not.toContainEqual(expect.objectContaining({ type: 'repliesChanged' }));
});

test("tells the blocker's other devices", async () => {
  const live = await connectLive(blocker);

  await blockUser();

  expect(await live.waitForMessage({ type: 'blockChanged' })).toMatchObject({
    userId: blocked.user.id,
    isBlocked: true,
  });
});

test("refuses the member's own id", async () => {
  await expect(blockUser(blocker.user.id)).rejects.toMatchObject({ code: 'invalid' });
});

test('refuses an unknown user', async () => {
  await expect(blockUser(randomUUID())).rejects.toMatchObject({ code: 'not_found' });
});
