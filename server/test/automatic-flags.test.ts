import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import {
  createMember,
  createModerator,
  postExperience,
  postQuestion,
  postReply,
} from './support/fixtures';
import { ABUSIVE_TEXT, addReports, applyAction, getQueue } from './support/moderation';
import { postSpot } from './support/spots';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let author: MemberClient;
let moderator: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;

beforeEach(async () => {
  [author, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  post = await postExperience(author);
});

describe('an automatic flag', () => {
  test.each([
    ['a new experience', () => postExperience(author, { body: ABUSIVE_TEXT })],
    ["an experience's app name", () => postExperience(author, { appName: 'お前なんか死ね' })],
    ['an edit', () => author.callApi(api.updateExperience, { id: post.id, body: ABUSIVE_TEXT })],
    ['a reply', () => postReply(author, post.id, ABUSIVE_TEXT)],
    ["a question's title", () => postQuestion(author, { title: ABUSIVE_TEXT })],
    ["a new spot's comment", () => postSpot(author, { comment: ABUSIVE_TEXT })],
  ])('queues abuse in %s and leaves it visible', async (_name, sendText) => {
    await sendText();

    expect(await getQueue(moderator)).toMatchObject([
      { flaggedReasons: ['slander'], reportCount: 0, content: { status: 'visible' } },
    ]);
  });

  test('is raised by an edit of a hidden post', async () => {
    await addReports(server, post, 3, { reason: 'other' });

    await author.callApi(api.updateExperience, { id: post.id, body: ABUSIVE_TEXT });

    expect(await getQueue(moderator)).toMatchObject([{ flaggedReasons: ['slander'] }]);
  });

  test('is not raised by a story of being solicited', async () => {
    await postExperience(author, { body: 'カフェで会ったらマルチに勧誘された。' });

    expect(await getQueue(moderator)).toEqual([]);
  });

  test('does not count toward the automatic hide', async () => {
    const reply = await postReply(author, post.id, ABUSIVE_TEXT);

    await addReports(server, reply, 2);

    expect(await getQueue(moderator)).toMatchObject([
      { reportCount: 2, content: { status: 'visible' } },
    ]);
  });

  test('is not raised again by an edit that keeps dismissed text', async () => {
    await author.callApi(api.updateExperience, { id: post.id, body: ABUSIVE_TEXT });
    await applyAction(moderator, 'dismiss', post);

    await author.callApi(api.updateExperience, {
      id: post.id,
      body: ABUSIVE_TEXT,
      satisfaction: 1,
    });

    expect(await getQueue(moderator)).toEqual([]);
  });

  test('is raised once for a retried reply', async () => {
    const input = { parentId: post.id, body: ABUSIVE_TEXT };

    await Promise.all(
      [1, 2].map(() => author.callApi(api.createReply, input, { 'idempotency-key': 'key' })),
    );

    expect(await getQueue(moderator)).toHaveLength(1);
  });
});
