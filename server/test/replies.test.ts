import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect, test } from 'vitest';
import { insertBlock, markContentHidden } from './support/database-state';
import { createMember, getIds, postExperience, postReply } from './support/fixtures';
import { connectLive } from './support/live-client';
import { countOutcomes, getOutcome, runConcurrently } from './support/outcomes';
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

test.each([
  ['499 kana and one joined emoji', `${'あ'.repeat(499)}🙇‍♀️`, 'ok'],
  ['500 kana and one joined emoji', `${'あ'.repeat(500)}🙇‍♀️`, 'invalid'],
  ['only spaces and invisible characters', ' \u3000\u200B\n', 'invalid'],
  ['a phone number', '090-1234-5678に連絡して', 'personal_info'],
  ['a public help line', '0120-279-889に相談できます', 'ok'],
])('checks a reply of %s', async (_name, body, expectedOutcome) => {
  const { replier, parentId } = await createThread();

  expect(await getOutcome(postReply(replier, parentId, body))).toBe(expectedOutcome);
});

test('refuses an idempotency key that is repeated with other text, and counts nothing', async () => {
  const { replier, parentId, getReplyCount } = await createThread();
  const sendReply = (body: string) =>
    replier.callApi(api.createReply, { parentId, body }, { 'idempotency-key': 'key' });
  await sendReply('いいですね');

  expect(await getOutcome(sendReply('とてもいいですね'))).toBe('already_sent');
  expect(await getReplyCount()).toBe(1);
});

test('continues a thread on a second page', async () => {
  const { replier, parentId } = await createThread();
  await runConcurrently(20, () => postReply(replier, parentId));
  const lastReply = await postReply(replier, parentId);

  const { nextCursor } = await replier.callApi(api.listReplies, { parentId });
  const secondPage = await replier.callApi(api.listReplies, {
    parentId,
    cursor: String(nextCursor),
  });

  expect(getIds(secondPage)).toEqual([lastReply.id]);
});

test("lists the member's own replies newest first, with their parent's excerpt", async () => {
  const { author, replier, parentId } = await createThread();
  const { excerpt } = await author.callApi(api.getExperience, { id: parentId });
  const first = await postReply(replier, parentId);
  await postReply(author, parentId);
  const second = await postReply(replier, parentId);

  expect((await replier.callApi(api.listMyReplies)).items).toMatchObject([
    { id: second.id, parentExcerpt: excerpt },
    { id: first.id, parentExcerpt: excerpt },
  ]);
});

test("does not let the post's author delete another member's reply", async () => {
  const { author, replier, parentId } = await createThread();
  const { id } = await postReply(replier, parentId);

  expect(await getOutcome(author.callApi(api.deleteReply, { id }))).toBe('forbidden');
});

test('does not delete an experience through the reply endpoint', async () => {
  const { author, parentId } = await createThread();

  expect(await getOutcome(author.callApi(api.deleteReply, { id: parentId }))).toBe('not_found');
});

test('decrements the count once for concurrent deletions of one reply', async () => {
  const { replier, parentId, getReplyCount } = await createThread();
  await postReply(replier, parentId);
  const { id } = await postReply(replier, parentId);

  expect(await countOutcomes(5, () => replier.callApi(api.deleteReply, { id }))).toEqual({
    ok: 1,
    not_found: 4,
  });
  expect(await getReplyCount()).toBe(1);
});

test('refuses a reply to a reply', async () => {
  const { replier, parentId } = await createThread();
  const { id } = await postReply(replier, parentId);

  expect(await getOutcome(postReply(replier, id))).toBe('not_found');
});

test('closes the thread of a hidden post to reading and replying', async () => {
  const { replier, parentId } = await createThread();
  await postReply(replier, parentId);

  await markContentHidden(server, parentId);

  expect(await getOutcome(replier.callApi(api.listReplies, { parentId }))).toBe('not_found');
  expect(await getOutcome(postReply(replier, parentId))).toBe('not_found');
  expect(getIds(await replier.callApi(api.listMyReplies))).toEqual([]);
});

test('lets a member delete their reply under a hidden post', async () => {
  const { replier, parentId } = await createThread();
  const { id } = await postReply(replier, parentId);
  await markContentHidden(server, parentId);

  expect(await getOutcome(replier.callApi(api.deleteReply, { id }))).toBe('ok');
});

test("omits a blocked member's replies", async () => {
  const { author, replier, parentId } = await createThread();
  await postReply(replier, parentId);

  await insertBlock(server, author, replier);

  expect(getIds(await author.callApi(api.listReplies, { parentId }))).toEqual([]);
});

test('allows 120 replies an hour', async () => {
  const { replier, parentId } = await createThread();

  expect(await countOutcomes(122, () => postReply(replier, parentId))).toEqual({
    ok: 120,
    slow_down: 2,
  });
});
