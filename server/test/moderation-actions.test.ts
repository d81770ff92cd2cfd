import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { profileInputSchema } from '@atobanashi/contract/features/profiles';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createMember, createModerator, postExperience, postReply } from './support/fixtures';
import { createSidewaysPhoto } from './support/images';
import { connectLive } from './support/live-client';
import {
  addReports,
  applyAction,
  getLoggedActions,
  getQueue,
  sendReport,
  toTargetKey,
} from './support/moderation';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let author: MemberClient;
let moderator: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;

beforeEach(async () => {
  [author, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  post = await postExperience(author);
});

function getOwnPost() {
  return author.callApi(api.getExperience, { id: post.id });
}

async function getInboxKinds() {
  return (await author.callApi(api.listInbox)).items.map((entry) => entry.kind);
}

describe('dismiss', () => {
  test('undoes an automatic hide and empties the queue', async () => {
    await addReports(server, post, 3);

    await applyAction(moderator, 'dismiss', post);

    expect(await getOwnPost()).toEqual({ ...post, version: 3 });
    expect(await getQueue(moderator)).toEqual([]);
    expect(await getLoggedActions(moderator)).toEqual(['autoHide', 'dismiss', 'restore']);
  });

  test("does not undo a moderator's hide", async () => {
    await addReports(server, post, 3);
    await applyAction(moderator, 'hide', post);

    await applyAction(await createModerator(server), 'dismiss', post);

    expect((await getOwnPost()).status).toBe('hidden');
  });
});

describe('hide and restore', () => {
  test("hide tells the author the moderator's reason", async () => {
    await addReports(server, post, 3, { reason: 'other' });

    await applyAction(moderator, 'hide', post, 'personalInfo');

    expect(await getOwnPost()).toMatchObject({ status: 'hidden', hiddenReason: 'personalInfo' });
  });

  test("a hidden post leaves another member's detail, Liked and search", async () => {
    const reader = await createMember(server);
    await reader.callApi(api.setReaction, { experienceId: post.id, kind: 'like', on: true });

    await applyAction(moderator, 'hide', post);

    await expect(reader.callApi(api.getExperience, { id: post.id })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect((await reader.callApi(api.listLikedExperiences, {})).items).toEqual([]);
    expect((await reader.callApi(api.searchPosts, { q: 'カフェ' })).items).toEqual([]);
  });

  test('an edit does not unhide', async () => {
    await applyAction(moderator, 'hide', post);

    await author.callApi(api.updateExperience, { id: post.id, satisfaction: 1 });

    expect((await getOwnPost()).status).toBe('hidden');
  });

  test.each(['restore', 'dismiss'] as const)(
    '%s does not revive deleted content',
    async (action) => {
      await addReports(server, post, 3);
      await author.callApi(api.deleteExperience, { id: post.id });

      await applyAction(moderator, action, post);

      expect((await moderator.callApi(api.getTarget, toTargetKey(post))).content?.status).toBe(
        'deleted',
      );
    },
  );

  test('restoring a reported post that is visible does not reveal the report to its author', async () => {
    await addReports(server, post, 1);

    await applyAction(moderator, 'restore', post);

    expect(await author.callApi(api.exportData)).toMatchObject({
      inbox: [],
      moderationActions: [],
    });
  });

  test('hide refuses a user', async () => {
    await expect(applyAction(moderator, 'hide', author)).rejects.toMatchObject({ code: 'invalid' });
  });

  test('two moderators who hide one reply at once change the count and the log once', async () => {
    const reply = await postReply(author, post.id);
    const moderators = [moderator, await createModerator(server)];

    await Promise.all(moderators.map((actor) => applyAction(actor, 'hide', reply)));

    expect((await getOwnPost()).replyCount).toBe(0);
    expect(await getLoggedActions(moderator)).toEqual(['hide']);
  });

  test('any concurrent reports and actions leave the queue and the count consistent', async () => {
    const reporters = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));
    const operation = fc.constantFrom(
      ...(['report', 'report', 'report', 'dismiss', 'hide', 'restore'] as const),
    );

    const property = fc.asyncProperty(
      fc.array(operation, { minLength: 8, maxLength: 8 }),
      async (operations) => {
        const reply = await postReply(author, post.id);
        const key = toTargetKey(reply);
        const responses = await Promise.all(
          reporters.map((reporter, index) =>
            operations[index] === 'report'
              ? reporter.sendRequest(api.createReport, { ...key, reason: 'other' })
              : moderator.sendRequest(api.applyAction, { ...key, action: operations[index] }),
          ),
        );

        const target = await moderator.callApi(api.getTarget, key);
        const reports = await moderator.callApi(api.listReports, key);
        const visibleReplies = await moderator.callApi(api.listReplies, { parentId: post.id });
        for (const response of responses) expect([204, 404]).toContain(response.status);
        expect(target.isQueued).toBe(reports.items.some((report) => report.status === 'open'));
        expect((await getOwnPost()).replyCount).toBe(visibleReplies.items.length);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

describe('suspend', () => {
  test("acts on the content's author and names the reported rule, also after a hide", async () => {
    await addReports(server, post, 1, { reason: 'solicitation' });
    await applyAction(moderator, 'hide', post);

    await applyAction(moderator, 'suspend', post);

    expect(await author.callApi(api.getProfile)).toMatchObject({
      status: 'suspended',
      suspensionReason: 'solicitation',
    });
  });

  test("reaches the member's open socket", async () => {
    const live = await connectLive(author);

    await applyAction(moderator, 'suspend', author);

    expect(await live.waitForMessage({ type: 'userChanged' })).toEqual({ type: 'userChanged' });
  });

  test('is undone by unsuspend, under a new version each time', async () => {
    await applyAction(moderator, 'suspend', author);

    await applyAction(moderator, 'unsuspend', author);

    expect(await author.callApi(api.getProfile)).toEqual({ ...author.user, version: 3 });
  });

  test('notifies the author of several reported posts once', async () => {
    const posts = [post, await postExperience(author)];
    for (const reportedPost of posts) await addReports(server, reportedPost, 1);

    await moderator.callApi(api.applyBulkAction, {
      action: 'suspend',
      targets: posts.map(toTargetKey),
    });

    expect(await getInboxKinds()).toEqual(['suspended']);
  });

  test("refuses the moderator's own account", async () => {
    await expect(applyAction(moderator, 'suspend', moderator)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('resetting a profile', () => {
  test('replaces the nickname with a valid placeholder and closes the reports', async () => {
    await addReports(server, author, 1);

    await applyAction(moderator, 'resetNickname', author);

    const { nickname } = await author.callApi(api.getProfile);
    expect(nickname).toMatch(/^メンバー\d{6}$/);
    expect(profileInputSchema.isValidSync({ nickname })).toBe(true);
    expect(await getQueue(moderator)).toEqual([]);
  });

  test('does not notify a reported member who has no avatar of its removal', async () => {
    await addReports(server, author, 1);

    await applyAction(moderator, 'resetAvatar', author);

    expect(await getInboxKinds()).toEqual([]);
  });

  test('erases the avatar image', async () => {
    await author.fetchPath('/me/avatar', {
      method: 'PUT',
      headers: { 'content-type': 'image/jpeg' },
      body: new Uint8Array(await createSidewaysPhoto()),
    });
    const { avatarUrl } = await author.callApi(api.getProfile);
    expect(avatarUrl).not.toBeNull();

    await applyAction(moderator, 'resetAvatar', author);

    expect((await author.fetchPath(String(avatarUrl))).status).toBe(404);
  });
});

describe('a bulk action', () => {
  test('skips the targets to which it cannot apply', async () => {
    const result = await moderator.callApi(api.applyBulkAction, {
      action: 'hide',
      targets: [author, post].map(toTargetKey),
    });

    expect(result).toEqual({ skippedCount: 1 });
    expect((await getOwnPost()).status).toBe('hidden');
  });

  test('acts once on each target of two selections in opposite order', async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, () => postReply(author, post.id)));
    const keys = [post, ...replies].map(toTargetKey);

    await Promise.all(
      [keys, keys.toReversed()].map((targets) =>
        moderator.callApi(api.applyBulkAction, { action: 'hide', targets }),
      ),
    );

    expect(await getLoggedActions(moderator)).toHaveLength(keys.length);
  });
});

describe("dismissing one member's reports", () => {
  let reporter: MemberClient;

  beforeEach(async () => {
    reporter = await createMember(server);
    await Promise.all([post, author].map((target) => sendReport(reporter, target)));
    await addReports(server, post, 2);
  });

  test("undoes the automatic hide and keeps the others' reports open", async () => {
    await moderator.callApi(api.dismissReporter, { userId: reporter.user.id });

    expect(await getQueue(moderator)).toMatchObject([
      { targetId: post.id, reportCount: 2, isAutoHidden: false, content: { status: 'visible' } },
    ]);
  });

  test("shows in the reporter's record", async () => {
    await applyAction(moderator, 'hide', post);

    await moderator.callApi(api.dismissReporter, { userId: reporter.user.id });

    expect((await moderator.callApi(api.listReports, toTargetKey(author))).items).toMatchObject([
      {
        status: 'dismissed',
        reporter: { id: reporter.user.id, openCount: 0, actionedCount: 1, dismissedCount: 1 },
      },
    ]);
  });
});

test('the log names the moderator, the member, the content and the rule', async () => {
  await applyAction(moderator, 'hide', post, 'sexual');
  await applyAction(moderator, 'suspend', author);

  expect((await moderator.callApi(api.listLog, {})).items).toMatchObject([
    { action: 'suspend', excerpt: null },
    {
      action: 'hide',
      moderator: { id: moderator.user.id },
      affectedUser: { id: author.user.id },
      excerpt: post.excerpt,
      reason: 'sexual',
    },
  ]);
});
