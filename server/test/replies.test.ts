import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { createMember, getIds, postExperience, postReply } from './support/fixtures';
import { connectLive } from './support/live-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createThread() {
  const author = await createMember(server);
  const replier = await createMember(server);
  const { id } = await postExperience(author);
  const getReplyCount = async () => (await author.callApi(api.getExperience, { id })).replyCount;
  return { author, replier, parentId: id, getReplyCount };
}

test('lists replies oldest first', async () => {
  const { author, replier, parentId } = await createThread();
  const first = await postReply(replier, parentId);
  const second = await postReply(author, parentId);

  expect(getIds(await author.callApi(api.listReplies, { parentId }))).toEqual([
    first.id,
    second.id,
  ]);
});

test('counts every one of 30 concurrent replies', async () => {
  const { replier, parentId, getReplyCount } = await createThread();

  await Promise.all(Array.from({ length: 30 }, () => postReply(replier, parentId)));

  expect(await getReplyCount()).toBe(30);
});

test('creates one reply for concurrent requests with one idempotency key', async () => {
  const { replier, parentId, getReplyCount } = await createThread();
  const sendReply = () =>
    replier.callApi(
      api.createReply,
      { parentId, body: 'いいですね' },
      { 'idempotency-key': 'key' },
    );

  const replies = await Promise.all(Array.from({ length: 5 }, sendReply));

  expect(new Set(replies.map((reply) => reply.id)).size).toBe(1);
  expect(await getReplyCount()).toBe(1);
});

test('decrements the count when a reply is deleted', async () => {
  const { replier, parentId, getReplyCount } = await createThread();
  const { id } = await postReply(replier, parentId);

  await replier.callApi(api.deleteReply, { id });

  expect(await getReplyCount()).toBe(0);
});

test('sends the new count, without text, to a socket that watches the parent', async () => {
  const { author, replier, parentId } = await createThread();
  const live = await connectLive(author, [parentId]);

  await postReply(replier, parentId);

  expect(await live.waitForMessage({ type: 'repliesChanged' })).toEqual({
    type: 'repliesChanged',
    id: parentId,
    replyCount: 1,
    replyVersion: 1,
  });
});
