import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { signIn, signUp, type MemberClient } from '../dev/api-client';
import { DAY_MS } from '../src/core/clock';
import { lockOwnContent } from '../src/core/content/ownership';
import { changeContentStatus } from '../src/core/content/status';
import { runTransaction } from '../src/core/database/transaction';
import { closeAccount } from '../src/features/accounts/close-account';
import { resumeErasuresJob } from '../src/features/accounts/erase-activity';
import { purgeRetainedSuspensionsJob } from '../src/features/accounts/retained-suspensions';
import { insertExperiences } from './support/database-state';
import {
  createMember,
  createModerator,
  getIds,
  postExperience,
  postQuestion,
  postReply,
} from './support/fixtures';
import { setLike } from './support/inbox';
import { connectLive, openSocket } from './support/live-client';
import { addReports, applyAction, getQueue, sendReport } from './support/moderation';
import { countOutcomes, getOutcome, runConcurrently } from './support/outcomes';
import { postSpot, postSpotComment } from './support/spots';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

function deleteAccount(member: MemberClient, posts: 'keep' | 'delete' = 'delete') {
  return member.callApi(api.deleteAccount, { posts });
}

function createTwoMembers() {
  return Promise.all([createMember(server), createMember(server)]);
}

async function hasBlockedQuery() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length > 0;
}

describe('the account', () => {
  test.each([undefined, 'all'])('is not deleted with posts=%s', async (posts) => {
    const member = await createMember(server);

    const response = await member.sendRequest(api.deleteAccount, { posts });

    expect(response.status).toBe(400);
    expect(await member.callApi(api.getProfile)).toEqual(member.user);
  });

  test('frees its address and nickname for a new account', async () => {
    const member = await createMember(server);
    await postExperience(member);
    await deleteAccount(member, 'keep');

    const newMember = await signUp(server, member.email, { nickname: member.user.nickname });

    expect(newMember.user.status).toBe('active');
    expect(getIds(await newMember.callApi(api.listMyExperiences))).toEqual([]);
  });

  test('has the tokens of all devices refused with account_deleted', async () => {
    const member = await createMember(server);
    const secondDevice = await signIn(server, member.email);

    await deleteAccount(member);

    expect(await getOutcome(secondDevice.callApi(api.getProfile))).toBe('account_deleted');
  });

  test('is deleted once by concurrent retries', async () => {
    const member = await createMember(server);

    expect(await countOutcomes(5, () => deleteAccount(member))).toEqual({
      ok: 1,
      account_deleted: 4,
    });
  });

  test('has its open socket closed', async () => {
    const member = await createMember(server);
    const { closeCode } = await connectLive(member);

    await deleteAccount(member);

    expect(await closeCode).toBe(CLOSE_CODES.accountDeleted);
  });

  test('cannot open a new socket', async () => {
    const member = await createMember(server);
    await deleteAccount(member);
    const { socket, closeCode } = await openSocket(server.url);

    socket.send(JSON.stringify({ type: 'auth', token: member.token }));

    expect(await closeCode).toBe(CLOSE_CODES.accountDeleted);
  });
});

describe('content', () => {
  test('stays without an author for posts=keep', async () => {
    const [member, reader] = await createTwoMembers();
    const { id, body } = await postExperience(member);

    await deleteAccount(member, 'keep');

    expect(await reader.callApi(api.getExperience, { id })).toMatchObject({ body, author: null });
  });

  test("that is kept no longer matches its author's MBTI", async () => {
    const [member, reader] = [
      await createMember(server, { mbti: 'INFP' }),
      await createMember(server),
    ];
    await postExperience(member);

    await deleteAccount(member, 'keep');

    expect(getIds(await reader.callApi(api.listExperiences, { authorMbti: 'INFP' }))).toEqual([]);
  });

  test('that is kept adds no inbox entry for its deleted author', async () => {
    const [member, reader] = await createTwoMembers();
    const { id } = await postExperience(member);
    await deleteAccount(member, 'keep');

    await Promise.all([postReply(reader, id), setLike(reader, id, true)]);

    const entries = server.db
      .selectFrom('inbox_entries')
      .selectAll()
      .where('recipient_id', '=', member.user.id);
    expect(await entries.execute()).toEqual([]);
  });

  test('that is kept stays hidden from a member who blocked its author', async () => {
    const [member, blocker] = await createTwoMembers();
    await postExperience(member);
    await blocker.callApi(api.blockUser, { userId: member.user.id });

    await deleteAccount(member, 'keep');

    expect(getIds(await blocker.callApi(api.listExperiences))).toEqual([]);
  });

  test('that is erased no longer counts as an answer or holds the helpful mark', async () => {
    const [member, asker] = await createTwoMembers();
    const { id } = await postQuestion(asker);
    const answer = await postReply(member, id);
    await asker.callApi(api.setHelpfulAnswer, { id, replyId: answer.id });

    await deleteAccount(member);

    expect(await asker.callApi(api.getQuestion, { id })).toMatchObject({
      answerCount: 0,
      helpfulReplyId: null,
    });
  });

  test("that is a spot with another member's comment stays, with that comment alone", async () => {
    const [member, commenter] = await createTwoMembers();
    const { id } = await postSpot(member, { comment: '窓際がおすすめです' });
    const comment = await postSpotComment(commenter, id);

    await deleteAccount(member);

    expect((await commenter.callApi(api.getSpot, { id })).author).toBeNull();
    expect(getIds(await commenter.callApi(api.listSpotComments, { spotId: id }))).toEqual([
      comment.id,
    ]);
  });
});

describe('counters', () => {
  test("lose the member's reactions and keep the others", async () => {
    const [member, author] = await createTwoMembers();
    const { id } = await postExperience(author);
    await setLike(author, id, true);
    await setLike(member, id, true);
    await member.callApi(api.setReaction, { experienceId: id, kind: 'cheer', on: true });

    await deleteAccount(member, 'keep');

    const { reactionCounts } = await author.callApi(api.getExperience, { id });
    expect(reactionCounts).toEqual({ like: 1, laugh: 0, empathy: 0, cheer: 0 });
  });

  test('lose reactions on more experiences than one batch holds', async () => {
    const [member, author] = await createTwoMembers();
    const ids = await insertExperiences(server, author, 450);
    const reaction = { user_id: member.user.id, kind: 'like', created_at: new Date() } as const;
    await server.db
      .insertInto('reactions')
      .values(ids.map((id) => ({ ...reaction, experience_id: id })))
      .execute();
    await server.db.updateTable('experiences').set({ like_count: 1 }).execute();

    await deleteAccount(member);

    const counts = await server.db
      .selectFrom('experiences')
      .select('like_count')
      .distinct()
      .execute();
    expect(counts).toEqual([{ like_count: 0 }]);
  });

  test("lose the member's spot like", async () => {
    const [member, author] = await createTwoMembers();
    const { id } = await postSpot(author);
    for (const liker of [member, author]) await liker.callApi(api.setSpotLike, { id, on: true });

    await deleteAccount(member, 'keep');

    expect((await author.callApi(api.getSpot, { id })).likeCount).toBe(1);
  });
});

describe('open reports', () => {
  test('on erased content stay in the queue with their copy', async () => {
    const member = await createMember(server);
    const experience = await postExperience(member);
    await addReports(server, experience, 1);

    await deleteAccount(member);

    expect(await getQueue(await createModerator(server))).toMatchObject([
      { user: null, reportedText: experience.body },
    ]);
  });

  test('on the user leave the queue', async () => {
    const member = await createMember(server);
    await addReports(server, member, 1);

    await deleteAccount(member);

    expect(await getQueue(await createModerator(server))).toEqual([]);
  });

  test('by the member stay in the queue, and no longer count toward a hide', async () => {
    const [member, author] = await createTwoMembers();
    const experience = await postExperience(author);
    await sendReport(member, experience);

    await deleteAccount(member);
    await addReports(server, experience, 2);

    expect(await getQueue(await createModerator(server))).toMatchObject([
      { reportCount: 3, isAutoHidden: false },
    ]);
  });
});

describe('a suspension', () => {
  async function deleteSuspendedAccount() {
    const member = await createMember(server);
    await applyAction(await createModerator(server), 'suspend', member, 'solicitation');
    await deleteAccount(member);
    return member.email;
  }

  test('applies to a new account with the same address within a year', async () => {
    const email = await deleteSuspendedAccount();
    server.clock.offsetMs = 364 * DAY_MS;
    await purgeRetainedSuspensionsJob.run(server.services, undefined);

    const { user } = await signUp(server, email, { nickname: 'こはる' });

    expect(user).toMatchObject({ status: 'suspended', suspensionReason: 'solicitation' });
  });

  test('ends after a year, even before the purge', async () => {
    const email = await deleteSuspendedAccount();
    server.clock.offsetMs = 366 * DAY_MS;

    expect((await signUp(server, email, { nickname: 'こはる' })).user.status).toBe('active');
  });

  test('has its hash purged after a year', async () => {
    await deleteSuspendedAccount();
    server.clock.offsetMs = 366 * DAY_MS;

    await purgeRetainedSuspensionsJob.run(server.services, undefined);

    expect(await server.db.selectFrom('retained_suspensions').selectAll().execute()).toEqual([]);
  });

  test('does not return once a moderator has lifted it', async () => {
    const email = await deleteSuspendedAccount();
    const secondAccount = await signUp(server, email, { nickname: 'こはる' });
    await applyAction(await createModerator(server), 'unsuspend', secondAccount);
    await deleteAccount(secondAccount);

    expect((await signUp(server, email, { nickname: 'こはる' })).user.status).toBe('active');
  });
});

describe('the erasure', () => {
  test('leaves nothing of the writes that race with it', async () => {
    const [member, author] = await createTwoMembers();
    const ids = await insertExperiences(server, author, 6);
    const sendWrites = (id: string) => [
      postReply(member, id),
      setLike(member, id, true),
      postExperience(member),
    ];

    const outcomes = await Promise.all(
      [
        ...ids.slice(0, 3).flatMap(sendWrites),
        deleteAccount(member),
        ...ids.slice(3).flatMap(sendWrites),
      ].map(getOutcome),
    );

    expect(['ok', 'account_deleted', 'not_found']).toEqual(expect.arrayContaining(outcomes));
    const { items } = await author.callApi(api.listExperiences);
    expect(items).toMatchObject(
      ids.map((id) => ({ id, replyCount: 0, reactionCounts: { like: 0 } })),
    );
  });

  test("does not deadlock with the uncommitted deletion of the member's post", async () => {
    const [member, replier] = await createTwoMembers();
    await member.callApi(api.updateProfile, { mbti: 'INFP' });
    const { id } = await postExperience(member);
    await postReply(replier, id);

    const { pendingOutcome } = await runTransaction(server.services, async (transaction) => {
      const key = { id, kind: 'experience', viewerId: member.user.id } as const;
      await changeContentStatus(transaction, await lockOwnContent(transaction, key), 'deleted');
      const outcome = getOutcome(deleteAccount(member));
      await expect.poll(hasBlockedQuery, { timeout: 5000 }).toBe(true);
      return { pendingOutcome: outcome };
    });

    expect(await pendingOutcome).toBe('ok');
  });

  test('cannot be followed by an insert for the user', async () => {
    const member = await createMember(server);
    await deleteAccount(member);

    await expect(insertExperiences(server, member, 1)).rejects.toMatchObject({
      constraint: 'user_not_deleted',
    });
  });

  test('is finished by concurrent jobs if the request ended after closing the account', async () => {
    const [member, author] = await createTwoMembers();
    const { id } = await postExperience(author);
    await Promise.all([postReply(member, id), setLike(member, id, true), postSpot(member)]);
    await runTransaction(server.services, (transaction) =>
      closeAccount(transaction, server.services.config.jwtSecret, {
        userId: member.user.id,
        posts: 'delete',
      }),
    );

    await runConcurrently(2, () => resumeErasuresJob.run(server.services, undefined));

    expect(await author.callApi(api.getExperience, { id })).toMatchObject({
      replyCount: 0,
      reactionCounts: { like: 0 },
    });
    expect(await server.db.selectFrom('pending_erasures').selectAll().execute()).toEqual([]);
  });
});
