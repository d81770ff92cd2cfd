import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { MAX_VERSION_IDS } from '@atobanashi/contract/features/content';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createMember, createModerator, postExperience, postReply } from './support/fixtures';
import { applyAction } from './support/moderation';
import { getOutcome } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let author: MemberClient;
let reader: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  post = await postExperience(author);
});

async function listVersions(ids: string[]) {
  return (await reader.callApi(api.listContentVersions, { ids: ids.join(',') })).items;
}

test('lists the new version of an edited post', async () => {
  const { version } = await author.callApi(api.updateExperience, { id: post.id, satisfaction: 1 });

  expect(await listVersions([post.id])).toEqual([{ id: post.id, version }]);
});

test('omits a hidden post and its replies', async () => {
  const reply = await postReply(reader, post.id);

  await applyAction(await createModerator(server), 'hide', post);

  expect(await listVersions([post.id, reply.id])).toEqual([]);
});

test('omits a post by a blocked member', async () => {
  await reader.callApi(api.blockUser, { userId: author.user.id });

  expect(await listVersions([post.id])).toEqual([]);
});

test.each([
  ['a malformed id', ['1', 'x']],
  ['an empty id', ['1', '']],
  ['too many ids', Array<string>(MAX_VERSION_IDS + 1).fill('1')],
])('refuses %s', async (_name, ids) => {
  expect(await getOutcome(listVersions(ids))).toBe('invalid');
});
