import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { DAY_MS } from '../src/core/clock';
import { eraseReportTextsJob } from '../src/features/reports/jobs';
import { insertExperiences } from './support/database-state';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postQuestion,
  postReply,
} from './support/fixtures';
import { connectLive } from './support/live-client';
import { addReports, applyAction, getQueue, sendReport, toTargetKey } from './support/moderation';
import { startTestServer } from './support/test-server';

const SPOT_INPUT = { name: '喫茶みなと', category: 'cafe', lat: 35.68, lng: 139.76 } as const;

const server = await startTestServer();
let author: MemberClient;
let reporter: MemberClient;
let moderator: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;

beforeEach(async () => {
  [author, reporter, moderator] = await Promise.all([
    createMember(server),
    createMember(server),
    createModerator(server),
  ]);
  post = await postExperience(author);
});

function getOwnPost() {
  return author.callApi(api.getExperience, { id: post.id });
}

describe('the automatic hide', () => {
  test.each([
    ['an experience', async () => post],
    ['a reply', () => postReply(author, post.id)],
    ['a question', () => postQuestion(author)],
    ['a spot', () => author.callApi(api.createSpot, SPOT_INPUT)],
    [
      'a spot comment',
      async () => {
        const spot = await author.callApi(api.createSpot, SPOT_INPUT);
        return author.callApi(api.createSpotComment, { spotId: spot.id, body: '静かです' });
      },
    ],
  ])('hides and queues %s at three concurrent reports', async (_name, createContent) => {
    const content = await createContent();

    await addReports(server, content, 3);

    expect(await getQueue(moderator)).toMatchObject([
      {
        ...toTargetKey(content),
        reportCount: 3,
        isAutoHidden: true,
        content: { status: 'hidden' },
      },
    ]);
  });

  test('leaves content with two reports visible', async () => {
    await addReports(server, post, 2);

    expect((await getOwnPost()).status).toBe('visible');
  });

  test('tells the author the most reported rule, and nothing else of the reports', async () => {
    await addReports(server, post, 2, { reason: 'sexual', note: '補足' });
    await sendReport(reporter, post, { reason: 'slander' });

    expect(await getOwnPost()).toEqual({
      ...post,
      status: 'hidden',
      hiddenReason: 'sexual',
      version: 2,
    });
  });

  test('reaches a socket that watches the content', async () => {
    const live = await connectLive(reporter, [post.id]);

    await addReports(server, post, 3);

    expect(await live.waitForMessage({ type: 'contentRemoved' })).toMatchObject({ id: post.id });
  });

  test('does not count the report of a suspended member', async () => {
    await sendReport(reporter, post);
    await applyAction(moderator, 'suspend', reporter);

    await addReports(server, post, 2);

    expect((await getOwnPost()).status).toBe('visible');
  });

  test('does not count the report of a deleted member', async () => {
    await sendReport(reporter, post);
    await server.db
      .updateTable('users')
      .set({ status: 'deleted', nickname: null, nickname_key: null })
      .where('id', '=', reporter.user.id)
      .execute();

    await addReports(server, post, 2);

    expect((await getOwnPost()).status).toBe('visible');
  });

  test('does not count dismissed reports', async () => {
    await addReports(server, post, 2);
    await applyAction(moderator, 'dismiss', post);

    await addReports(server, post, 2);

    expect((await getOwnPost()).status).toBe('visible');
  });

  test('queues a user with three reports and suspends no one', async () => {
    await addReports(server, author, 3);

    expect(await getQueue(moderator)).toMatchObject([
      { ...toTargetKey(author), reportCount: 3, isUserSuspended: false },
    ]);
  });
});

describe('filing a report', () => {
  test('counts concurrent repeats by one member once', async () => {
    await Promise.all([1, 2, 3].map(() => sendReport(reporter, post)));

    expect(await getQueue(moderator)).toMatchObject([{ reportCount: 1 }]);
  });

  test('accepts a retry of the report that hid the content', async () => {
    await addReports(server, post, 2);
    await sendReport(reporter, post);

    await expect(sendReport(reporter, post)).resolves.toBeUndefined();
  });

  test('refuses a second, different report', async () => {
    await sendReport(reporter, post);

    await expect(sendReport(reporter, post, { reason: 'other' })).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  test('works after blocking the author', async () => {
    await reporter.callApi(api.blockUser, { userId: author.user.id });

    await expect(sendReport(reporter, post)).resolves.toBeUndefined();
  });

  test('accepts personal information in the note', async () => {
    await sendReport(reporter, post, { note: '090-1234-5678 は私の番号です' });

    expect(await getQueue(moderator)).toMatchObject([{ notes: ['090-1234-5678 は私の番号です'] }]);
  });

  test("refuses the member's own content", async () => {
    await expect(sendReport(author, post)).rejects.toMatchObject({ code: 'invalid' });
  });

  test('refuses a reply whose post is hidden', async () => {
    const reply = await postReply(author, post.id);
    await applyAction(moderator, 'hide', post);

    await expect(sendReport(reporter, reply)).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['a note of 301 characters', { note: 'あ'.repeat(301) }, 400],
    ['an unknown reason', { reason: 'boring' }, 400],
    ['a content id as a user id', { targetType: 'user' }, 400],
    ['a malformed id', { targetId: '1 OR true' }, 400],
    ['an id of another kind', { targetType: 'question' }, 404],
    ['an unknown id', { targetId: '999999' }, 404],
  ])('refuses %s', async (_name, input, expectedStatus) => {
    const response = await reporter.sendRequest(api.createReport, {
      ...toTargetKey(post),
      reason: 'other',
      ...input,
    });

    expect(response.status).toBe(expectedStatus);
  });

  test('refuses the 31st report of a day', async () => {
    const ids = await insertExperiences(server, author, 30);
    await Promise.all(ids.map((id) => sendReport(reporter, { kind: 'experience', id })));

    await expect(sendReport(reporter, post)).rejects.toMatchObject({ code: 'slow_down' });
  });
});

describe('the copy of reported text', () => {
  async function getStoredTextsAfter(dayCount: number) {
    server.clock.offsetMs = dayCount * DAY_MS;
    await eraseReportTextsJob.run(server.services, undefined);
    return server.db.selectFrom('reports').select(['reported_text', 'note']).executeTakeFirst();
  }

  test('survives an edit', async () => {
    await sendReport(reporter, post);

    await author.callApi(api.updateExperience, {
      id: post.id,
      body: '書き直した本文です。問題ありません。',
    });

    expect(await getQueue(moderator)).toMatchObject([{ reportedText: EXPERIENCE_INPUT.body }]);
  });

  test('survives a deletion', async () => {
    await sendReport(reporter, post);

    await author.callApi(api.deleteExperience, { id: post.id });

    expect(await getQueue(moderator)).toMatchObject([
      { reportedText: EXPERIENCE_INPUT.body, content: { status: 'deleted', text: '' } },
    ]);
  });

  test('includes a typed app name', async () => {
    await author.callApi(api.updateExperience, { id: post.id, appName: 'あやしいアプリ' });
    await sendReport(reporter, post);

    await author.callApi(api.updateExperience, { id: post.id, appName: 'Pairs' });

    expect(await getQueue(moderator)).toMatchObject([
      { reportedText: `あやしいアプリ\n${EXPERIENCE_INPUT.body}` },
    ]);
  });

  test('is erased with the note 90 days after the report is closed', async () => {
    await sendReport(reporter, post, { note: '補足' });
    await applyAction(moderator, 'dismiss', post);

    expect(await getStoredTextsAfter(89)).toEqual({
      reported_text: EXPERIENCE_INPUT.body,
      note: '補足',
    });
    expect(await getStoredTextsAfter(90)).toEqual({ reported_text: null, note: null });
  });

  test('stays while the report is open', async () => {
    await sendReport(reporter, post);

    expect(await getStoredTextsAfter(365)).toMatchObject({ reported_text: EXPERIENCE_INPUT.body });
  });
});
