import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postQuestion,
  postReply,
} from './support/fixtures';
import { getLatestEntryId, markAllRead, setLike } from './support/inbox';
import { connectLive } from './support/live-client';
import { runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const EMPTY_INBOX = { items: [], unreadCount: 0 };

async function getInbox(member: MemberClient) {
  const { items } = await member.callApi(api.listInbox);
  return { items, ...(await member.callApi(api.countUnread)) };
}

function getStoredEntries(postId: string) {
  return server.db.selectFrom('inbox_entries').selectAll().where('post_id', '=', postId).execute();
}

async function createThread() {
  const [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postExperience(author);
  return { author, reader, id, target: { targetType: 'experience', targetId: id } as const };
}

async function createAnsweredQuestion() {
  const [asker, answerer] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postQuestion(asker);
  const { id: replyId } = await postReply(answerer, id, '翌日がおすすめです');
  return { asker, answerer, id, replyId };
}

/** Returns a function that counts the `inboxChanged` events published to `member` so far. */
async function watchInbox(member: MemberClient) {
  const live = await connectLive(member);
  return async function countEvents() {
    // Events arrive in order, so this one marks the end.
    server.services.publishNotification({
      audience: { userIds: [member.user.id] },
      event: { type: 'queueChanged' },
    });
    await live.waitForMessage({ type: 'queueChanged' });
    return live.getEvents().filter(({ type }) => type === 'inboxChanged').length;
  };
}

describe('replies', () => {
  test('a reply gives the author an unread entry with its excerpt', async () => {
    const { author, reader, id } = await createThread();
    await postReply(reader, id, 'わかります');

    expect(await getInbox(author)).toMatchObject({
      unreadCount: 1,
      items: [
        {
          kind: 'reply',
          excerpt: 'わかります',
          isUnread: true,
          postId: id,
          postKind: 'experience',
          author: { id: reader.user.id },
        },
      ],
    });
  });

  test('a retried reply gives one entry', async () => {
    const { author, reader, id } = await createThread();
    await runConcurrently(3, () =>
      reader.callApi(api.createReply, { parentId: id, body: 'はい' }, { 'idempotency-key': 'a' }),
    );

    expect((await getInbox(author)).items).toHaveLength(1);
  });

  test('a reply and its deletion each send a live event', async () => {
    const { author, reader, id } = await createThread();
    const countEvents = await watchInbox(author);
    const reply = await postReply(reader, id);
    await reader.callApi(api.deleteReply, { id: reply.id });

    expect(await countEvents()).toBe(2);
  });

  test('a deleted reply leaves the inbox', async () => {
    const { author, reader, id } = await createThread();
    const reply = await postReply(reader, id);
    await reader.callApi(api.deleteReply, { id: reply.id });

    expect(await getInbox(author)).toEqual(EMPTY_INBOX);
  });

  test('a hidden reply leaves the inbox until it is restored', async () => {
    const { author, reader, id } = await createThread();
    const moderator = await createModerator(server);
    const target = { targetType: 'reply', targetId: (await postReply(reader, id)).id } as const;

    await moderator.callApi(api.applyAction, { ...target, action: 'hide' });
    expect(await getInbox(author)).toEqual(EMPTY_INBOX);
    await moderator.callApi(api.applyAction, { ...target, action: 'restore' });
    expect((await getInbox(author)).unreadCount).toBe(1);
  });

  test('deleting a post deletes its entries', async () => {
    const { author, reader, id } = await createThread();
    await postReply(reader, id);
    await setLike(reader, id, true);
    await author.callApi(api.deleteExperience, { id });

    expect(await getStoredEntries(id)).toEqual([]);
  });
});

describe('questions', () => {
  test('an answer gives the asker an entry', async () => {
    const { asker, id } = await createAnsweredQuestion();

    expect((await getInbox(asker)).items).toMatchObject([
      { kind: 'answer', postId: id, postKind: 'question' },
    ]);
  });

  test('the helpful entry follows the mark', async () => {
    const { asker, answerer, id, replyId } = await createAnsweredQuestion();
    const other = await createMember(server);
    const otherReply = await postReply(other, id, '当日でも大丈夫です');
    await asker.callApi(api.setHelpfulAnswer, { id, replyId });
    await asker.callApi(api.setHelpfulAnswer, { id, replyId: otherReply.id });

    expect(await getInbox(answerer)).toEqual(EMPTY_INBOX);
    expect((await getInbox(other)).items).toMatchObject([
      { kind: 'helpful', excerpt: '当日でも大丈夫です', postId: id },
    ]);
  });

  test('deleting a question removes its helpful entry', async () => {
    const { asker, answerer, id, replyId } = await createAnsweredQuestion();
    await asker.callApi(api.setHelpfulAnswer, { id, replyId });
    await asker.callApi(api.deleteQuestion, { id });

    expect(await getInbox(answerer)).toEqual(EMPTY_INBOX);
  });
});

describe('reactions', () => {
  test('concurrent reactions give one anonymous entry and one live event', async () => {
    const { author, id } = await createThread();
    const readers = await runConcurrently(8, () => createMember(server));
    const countEvents = await watchInbox(author);
    await Promise.all(readers.map((reader) => setLike(reader, id, true)));

    expect(await getInbox(author)).toMatchObject({
      unreadCount: 1,
      items: [{ kind: 'reaction', reactionCount: 8, author: null, excerpt: EXPERIENCE_INPUT.body }],
    });
    expect(await countEvents()).toBe(1);
  });

  test('a new reaction moves a read entry to the top as unread', async () => {
    const { author, reader, id } = await createThread();
    await setLike(reader, id, true);
    await postReply(reader, id);
    await markAllRead(author);
    await setLike(await createMember(server), id, true);

    expect((await getInbox(author)).items).toMatchObject([
      { kind: 'reaction', isUnread: true },
      { kind: 'reply', isUnread: false },
    ]);
  });

  test('undoing the only reaction removes the entry', async () => {
    const { author, reader, id } = await createThread();
    await setLike(reader, id, true);
    await setLike(reader, id, false);

    expect(await getInbox(author)).toEqual(EMPTY_INBOX);
  });

  test('undoing the only unread reaction makes the entry read again', async () => {
    const { author, reader, id } = await createThread();
    await setLike(await createMember(server), id, true);
    await markAllRead(author);
    await setLike(reader, id, true);
    await setLike(reader, id, false);

    expect(await getInbox(author)).toMatchObject({ unreadCount: 0, items: [{ reactionCount: 1 }] });
  });

  test('undoing the first of two unread reactions leaves the entry unread', async () => {
    const { author, reader, id } = await createThread();
    await setLike(reader, id, true);
    await setLike(await createMember(server), id, true);
    await setLike(reader, id, false);

    expect((await getInbox(author)).unreadCount).toBe(1);
  });
});

test("one's own reply and reaction give no entry", async () => {
  const { author, id } = await createThread();
  await postReply(author, id);
  await setLike(author, id, true);

  expect(await getInbox(author)).toEqual(EMPTY_INBOX);
});

test('deleting an account deletes its entries', async () => {
  const { author, reader, id } = await createThread();
  await postReply(reader, id);
  await author.callApi(api.deleteAccount, { posts: 'keep' });

  expect(await getStoredEntries(id)).toEqual([]);
});

describe('blocks', () => {
  test('a member blocked while connected causes no event, entry or badge', async () => {
    const { asker: blocked, answerer: blocker, ...mark } = await createAnsweredQuestion();
    const { id } = await postExperience(blocker);
    const countEvents = await watchInbox(blocker);
    await blocker.callApi(api.blockUser, { userId: blocked.user.id });

    await postReply(blocked, id);
    await blocked.callApi(api.deleteReply, { id: (await postReply(blocked, id)).id });
    await setLike(blocked, id, true);
    await blocked.callApi(api.setHelpfulAnswer, mark);

    expect(await countEvents()).toBe(0);
    expect(await getInbox(blocker)).toEqual(EMPTY_INBOX);
  });

  test('blocking removes the earlier entries of that member', async () => {
    const { author, reader, id } = await createThread();
    await postReply(reader, id);
    await setLike(reader, id, true);
    await author.callApi(api.blockUser, { userId: reader.user.id });

    expect(await getInbox(author)).toEqual(EMPTY_INBOX);
  });
});

describe('moderation outcomes', () => {
  test('the author learns of each action, with the rule for a sanction', async () => {
    const { author, target } = await createThread();
    const moderator = await createModerator(server);
    for (const action of ['hide', 'restore', 'suspend', 'unsuspend', 'resetNickname'] as const)
      await moderator.callApi(api.applyAction, { ...target, action, reason: 'slander' });

    expect((await getInbox(author)).items.map(({ kind, reason }) => [kind, reason])).toEqual([
      ['nicknameReset', 'slander'],
      ['unsuspended', undefined],
      ['suspended', 'slander'],
      ['restored', undefined],
      ['hidden', 'slander'],
    ]);
  });

  test('an automatic hide names neither a reporter nor a note', async () => {
    const { author, id, target } = await createThread();
    for (const reporter of await runConcurrently(3, () => createMember(server)))
      await reporter.callApi(api.createReport, { ...target, reason: 'sexual', note: '内緒のメモ' });

    expect((await getInbox(author)).items).toEqual([
      {
        id: expect.any(String),
        createdAt: expect.any(String),
        kind: 'autoHidden',
        reason: 'sexual',
        excerpt: EXPERIENCE_INPUT.body,
        postId: id,
        postKind: 'experience',
        author: null,
        isUnread: true,
      },
    ]);
  });

  test('a dismissal reaches the reporter and not the author', async () => {
    const { author, reader, target } = await createThread();
    const moderator = await createModerator(server);
    await reader.callApi(api.createReport, { ...target, reason: 'other' });
    await moderator.callApi(api.applyAction, { ...target, action: 'dismiss' });

    expect((await getInbox(reader)).items).toMatchObject([{ kind: 'reportReviewed', excerpt: '' }]);
    expect(await getInbox(author)).toEqual(EMPTY_INBOX);
  });
});

describe('read state', () => {
  test('an entry that arrives after the loaded page stays unread', async () => {
    const { author, reader, id } = await createThread();
    await postReply(reader, id);
    const lastReadId = await getLatestEntryId(author);
    await postReply(reader, id);

    expect(await author.callApi(api.markInboxRead, { lastReadId })).toEqual({ unreadCount: 1 });
  });

  test('a lastReadId past the newest entry does not cover later entries', async () => {
    const { author, reader, id } = await createThread();
    await author.callApi(api.markInboxRead, { lastReadId: '999999999999' });
    await postReply(reader, id);

    expect((await getInbox(author)).unreadCount).toBe(1);
  });

  test('a delayed request does not make entries unread again', async () => {
    const { author, reader, id } = await createThread();
    await runConcurrently(2, () => postReply(reader, id));
    await markAllRead(author);

    expect(await author.callApi(api.markInboxRead, { lastReadId: '1' })).toEqual({
      unreadCount: 0,
    });
  });

  test('paging reaches every entry of a backlog that exceeds the counted 100', async () => {
    const { author, reader, id } = await createThread();
    await runConcurrently(105, () => postReply(reader, id));
    const ids = new Set<string>();
    let cursor: string | undefined;
    do {
      const page = await author.callApi(api.listInbox, { cursor });
      for (const entry of page.items) ids.add(entry.id);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(ids.size).toBe(105);
    expect((await getInbox(author)).unreadCount).toBe(100);
  });
});
