import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { RecordingMailer } from '../dev/mailers';
import { HOUR_MS } from '../src/core/clock';
import { sendDigestJob } from '../src/features/moderation/digest';
import { createMember, createModerator, postExperience, postReply } from './support/fixtures';
import { connectLive } from './support/live-client';
import { ABUSIVE_TEXT, addReports, getQueue, toTargetKey } from './support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
let moderator: MemberClient;
let author: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;

beforeEach(async () => {
  [moderator, author] = await Promise.all([createModerator(server), createMember(server)]);
  post = await postExperience(author);
});

async function postReplyIds(replyCount: number, body?: string) {
  const ids: string[] = [];
  while (ids.length < replyCount) ids.push((await postReply(author, post.id, body)).id);
  return ids;
}

describe('the queue', () => {
  test('has one row for a target, with a count for each reason', async () => {
    await addReports(server, author, 1, { reason: 'slander' });
    await addReports(server, author, 2, { reason: 'sexual' });

    expect(await getQueue(moderator)).toMatchObject([
      {
        reasons: [
          { reason: 'sexual', count: 2 },
          { reason: 'slander', count: 1 },
        ],
        reportedText: null,
      },
    ]);
    expect(await moderator.callApi(api.countQueue)).toEqual({ count: 1 });
  });

  test('puts hidden and personal-info targets first, then the oldest', async () => {
    const [personalInfoReply, hiddenReply] = await Promise.all([
      postReply(author, post.id),
      postReply(author, post.id),
    ]);
    await addReports(server, author, 1);
    await addReports(server, personalInfoReply, 1);
    await addReports(server, post, 1);
    await addReports(server, hiddenReply, 3);
    await addReports(server, personalInfoReply, 1, { reason: 'personalInfo' });

    const targetIds = (await getQueue(moderator)).map((item) => item.targetId);

    expect(targetIds).toEqual([personalInfoReply.id, hiddenReply.id, author.user.id, post.id]);
  });

  test('continues from a cursor after the first page has been resolved', async () => {
    const ids = await postReplyIds(25, ABUSIVE_TEXT);
    const firstPage = await moderator.callApi(api.listQueue, {});
    await moderator.callApi(api.applyBulkAction, { action: 'dismiss', targets: firstPage.items });

    const secondPage = await moderator.callApi(api.listQueue, {
      cursor: String(firstPage.nextCursor),
    });

    expect([...firstPage.items, ...secondPage.items].map((item) => item.targetId)).toEqual(ids);
  });

  test('announces a change to moderators and to no other member', async () => {
    const [moderatorLive, authorLive] = await Promise.all([
      connectLive(moderator),
      connectLive(author),
    ]);

    await addReports(server, post, 1);
    // Events arrive in order, so this one marks the end.
    const laterPost = await postExperience(moderator);

    await moderatorLive.waitForMessage({ type: 'queueChanged' });
    await authorLive.waitForMessage({ type: 'experienceCreated', id: laterPost.id });
    expect(authorLive.getEvents()).not.toContainEqual({ type: 'queueChanged' });
  });

  test('shows content whose author the moderator blocks', async () => {
    await moderator.callApi(api.blockUser, { userId: author.user.id });

    await addReports(server, post, 1);

    expect(await getQueue(moderator)).toMatchObject([{ content: { text: post.body } }]);
  });

  test('shows a reply with its post and three replies on each side', async () => {
    const earlierIds = await postReplyIds(4);
    const reply = await postReply(author, post.id);
    const laterIds = await postReplyIds(4);

    const { thread } = await moderator.callApi(api.getTarget, toTargetKey(reply));

    expect(thread.map((content) => content.id)).toEqual([
      post.id,
      ...earlierIds.slice(1),
      reply.id,
      ...laterIds.slice(0, 3),
    ]);
  });

  test("never gives a moderator a member's address", async () => {
    await Promise.all([addReports(server, author, 1), addReports(server, post, 3)]);

    const responses = await Promise.all([
      moderator.callApi(api.listQueue, {}),
      moderator.callApi(api.getTarget, toTargetKey(author)),
      moderator.callApi(api.listReports, toTargetKey(author)),
      moderator.callApi(api.listLog, {}),
    ]);

    expect(JSON.stringify(responses)).not.toContain('@');
  });
});

describe('the digest', () => {
  /** Runs the job twice at once, as two processes might, and returns the recipients. */
  async function runDigestAt(elapsedHours: number) {
    server.clock.offsetMs = elapsedHours * HOUR_MS;
    const mailer = new RecordingMailer();
    await Promise.all(
      [1, 2].map(() => sendDigestJob.run({ ...server.services, mailer }, undefined)),
    );
    return mailer.mails.map((mail) => mail.to).sort();
  }

  test('goes once to each moderator after an automatic hide', async () => {
    const otherModerator = await createModerator(server);
    await addReports(server, post, 3);

    expect(await runDigestAt(0)).toEqual([moderator.email, otherModerator.email].sort());
    expect(await runDigestAt(2)).toEqual([]);
  });

  test('goes once when a report has waited 12 hours', async () => {
    await addReports(server, post, 1);

    expect(await runDigestAt(11.9)).toEqual([]);
    expect(await runDigestAt(12)).toEqual([moderator.email]);
    expect(await runDigestAt(14)).toEqual([]);
  });

  test('announces a hidden target again when it is overdue', async () => {
    await addReports(server, post, 3);
    await runDigestAt(0);

    expect(await runDigestAt(12)).toEqual([moderator.email]);
  });

  test('defers a second hide until an hour has passed', async () => {
    await addReports(server, await postReply(author, post.id), 3);
    await runDigestAt(0);
    await addReports(server, post, 3);

    expect(await runDigestAt(0.9)).toEqual([]);
    expect(await runDigestAt(1)).toEqual([moderator.email]);
  });

  test('stays due after the relay has refused it', async () => {
    await addReports(server, post, 3);
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };

    await sendDigestJob.run({ ...server.services, mailer }, undefined);

    expect(await runDigestAt(0)).toEqual([moderator.email]);
  });
});
