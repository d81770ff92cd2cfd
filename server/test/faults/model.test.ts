import type { Page } from '@atobanashi/contract/core/paging';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { REACTION_KINDS, type ReactionKind } from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { MemberClient } from '../../dev/api-client';
import { createMember, createModerator } from '../support/fixtures';
import { getOutcome, runConcurrently } from '../support/outcomes';
import { deleteMemberData } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { defineCommand, MEMBER_COUNT, writeCommand } from './support/community-commands';
import {
  getOpenReporters,
  isVisible,
  type Content,
  type Member,
  type Model,
} from './support/community-model';
import { findCounterMismatches } from './support/recount';

const server = await startTestServer();

async function fetchAllItems<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

function getExpectedContent({ id, status, author }: Content) {
  return { id, status, author: author.status === 'deleted' ? null : { id: author.client.user.id } };
}

function getExpectedReactions({ reactions }: Content, viewer: Member) {
  const getMembers = (kind: ReactionKind) =>
    reactions.filter((reaction) => reaction.kind === kind).map(({ member }) => member);
  return {
    reactionCounts: Object.fromEntries(
      REACTION_KINDS.map((kind) => [kind, getMembers(kind).length]),
    ),
    myReactions: REACTION_KINDS.filter((kind) => getMembers(kind).includes(viewer)),
  };
}

function getExpectedPosts({ contents }: Model, kind: Content['kind'], viewer: Member) {
  const posts = contents.filter((post) => post.kind === kind && isVisible(post, viewer));
  return posts.reverse().map((post) => ({
    ...getExpectedContent(post),
    ...(kind === 'experience' && getExpectedReactions(post, viewer)),
    excerpt: post.body,
    edited: post.isEdited,
    replyCount: contents.filter(({ parent, status }) => parent === post && status === 'visible')
      .length,
  }));
}

async function assertListsMatch(model: Model, viewer: Member) {
  expect(
    await fetchAllItems((cursor) => viewer.client.callApi(api.listExperiences, { cursor })),
  ).toMatchObject(getExpectedPosts(model, 'experience', viewer));
  expect(
    await fetchAllItems((cursor) => viewer.client.callApi(api.listQuestions, { cursor })),
  ).toMatchObject(getExpectedPosts(model, 'question', viewer));
}

async function assertThreadMatches(model: Model, viewer: Member, post: Content) {
  const request = fetchAllItems((cursor) =>
    viewer.client.callApi(api.listReplies, { parentId: post.id, cursor }),
  );
  if (!isVisible(post, viewer)) return expect(await getOutcome(request)).toBe('not_found');
  const expectedReplies = model.contents
    .filter((reply) => reply.parent === post && isVisible(reply, viewer))
    .map((reply) => ({ ...getExpectedContent(reply), body: reply.body }));
  expect(await request).toMatchObject(expectedReplies);
}

async function assertQueueMatches(model: Model, moderator: MemberClient) {
  const queue = await fetchAllItems((cursor) => moderator.callApi(api.listQueue, { cursor }));
  const expectedQueue = model.contents
    .map((content) => ({
      targetId: content.id,
      isAutoHidden: content.isAutoHidden,
      reportCount: getOpenReporters(content).length,
    }))
    .filter(({ reportCount }) => reportCount > 0);
  queue.sort((first, second) => Number(first.targetId) - Number(second.targetId));
  expect(queue).toMatchObject(expectedQueue);
}

async function assertStateMatches(model: Model, moderator: MemberClient) {
  const posts = model.contents.filter(({ parent }) => !parent);
  for (const viewer of model.members.filter(({ status }) => status !== 'deleted')) {
    await assertListsMatch(model, viewer);
    await Promise.all(posts.map((post) => assertThreadMatches(model, viewer, post)));
  }
  await assertQueueMatches(model, moderator);
  expect(await findCounterMismatches(server.databaseUrl)).toEqual([]);
}

const command = fc.oneof(
  { arbitrary: writeCommand, weight: 20 },
  {
    arbitrary: defineCommand('compareState', {}, (_values, model, moderator) =>
      assertStateMatches(model, moderator),
    ),
    weight: 1,
  },
);

async function runCommands(commands: Iterable<fc.AsyncCommand<Model, MemberClient>>) {
  await deleteMemberData(server.databaseUrl);
  const moderator = await createModerator(server);
  const clients = await runConcurrently(MEMBER_COUNT, () => createMember(server));
  const model: Model = {
    members: clients.map((client) => ({ client, status: 'active', blockedMembers: new Set() })),
    contents: [],
  };
  await fc.asyncModelRun(() => ({ model, real: moderator }), commands);
  await assertStateMatches(model, moderator);
}

test('the server agrees with the model after random commands', { timeout: 360_000 }, async () => {
  const commands = fc.commands([command], { maxCommands: 150, size: 'max' });

  await fc.assert(fc.asyncProperty(commands, runCommands), {
    seed: 20270108,
    numRuns: 12,
    unbiased: true,
    // Shrinking replays whole runs. It stops early enough to report the counterexample.
    interruptAfterTimeLimit: 300_000,
    markInterruptAsFailure: true,
  });
});
