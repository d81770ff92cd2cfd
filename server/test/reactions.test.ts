import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { REACTION_KINDS, type ReactionKind } from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { insertBlock, markContentHidden } from './support/database-state';
import { createMember, getIds, postExperience, postReply } from './support/fixtures';
import { countOutcomes, getOutcome, runConcurrently } from './support/outcomes';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const NO_REACTIONS = { like: 0, laugh: 0, empathy: 0, cheer: 0 };
let author: MemberClient;
let reader: MemberClient;
let id: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  ({ id } = await postExperience(author));
});

function setReaction(member: MemberClient, kind: ReactionKind, on: boolean, experienceId = id) {
  return member.callApi(api.setReaction, { experienceId, kind, on });
}

async function getReactionCounts() {
  return (await author.callApi(api.getExperience, { id })).reactionCounts;
}

test('counts each kind apart', async () => {
  await setReaction(author, 'cheer', true);
  await setReaction(reader, 'cheer', true);

  expect(await setReaction(reader, 'like', true)).toEqual({
    reactionCounts: { ...NO_REACTIONS, like: 1, cheer: 2 },
    myReactions: ['like', 'cheer'],
    reactionVersion: 3,
  });
});

test('turns a reaction off', async () => {
  await setReaction(reader, 'like', true);

  expect(await setReaction(reader, 'like', false)).toMatchObject({
    reactionCounts: NO_REACTIONS,
    myReactions: [],
  });
});

test.each([true, false])('returns the same state when on=%s is repeated', async (on) => {
  const state = await setReaction(reader, 'like', on);

  expect(await setReaction(reader, 'like', on)).toEqual(state);
});

test("counts one member's concurrent likes once", async () => {
  await runConcurrently(10, () => setReaction(reader, 'like', true));

  expect(await getReactionCounts()).toEqual({ ...NO_REACTIONS, like: 1 });
});

test('keeps the counters equal to the rows under random concurrent requests', async () => {
  const members = await runConcurrently(6, () => createMember(server));
  const request = fc.tuple(
    fc.constantFrom(...members),
    fc.constantFrom(...REACTION_KINDS),
    fc.boolean(),
  );

  await Promise.all(
    fc
      .sample(request, { seed: 1, numRuns: 150 })
      .map(([member, kind, on]) => setReaction(member, kind, on)),
  );

  const expectedCounts = { ...NO_REACTIONS };
  for (const { kind } of await server.db.selectFrom('reactions').select('kind').execute())
    expectedCounts[kind] += 1;
  expect(await getReactionCounts()).toEqual(expectedCounts);
});

test('leaves no reaction when the experience is deleted concurrently', async () => {
  const [outcomes] = await Promise.all([
    countOutcomes(20, (index) => setReaction(reader, 'like', index % 2 === 0)),
    author.callApi(api.deleteExperience, { id }),
  ]);

  expect(['ok', 'not_found']).toEqual(expect.arrayContaining(Object.keys(outcomes)));
  expect(await server.db.selectFrom('reactions').selectAll().execute()).toEqual([]);
});

test('lists only likes under Liked, the latest like first', async () => {
  const newer = await postExperience(author);
  const cheered = await postExperience(author);
  await setReaction(reader, 'like', true, newer.id);
  await setReaction(reader, 'like', true);
  await setReaction(reader, 'cheer', true, cheered.id);

  expect(getIds(await reader.callApi(api.listLikedExperiences))).toEqual([id, newer.id]);
});

test.each([
  ['hidden', () => markContentHidden(server, id)],
  ['deleted', () => author.callApi(api.deleteExperience, { id })],
  ['by a blocked member', () => insertBlock(server, reader, author)],
])('refuses a reaction to an experience that is %s', async (_name, removeExperience) => {
  await removeExperience();

  expect(await getOutcome(setReaction(reader, 'like', true))).toBe('not_found');
});

test('refuses a reaction to a reply', async () => {
  const reply = await postReply(author, id);

  expect(await getOutcome(setReaction(reader, 'like', true, reply.id))).toBe('not_found');
});

test('allows 120 reactions a minute', async () => {
  expect(await countOutcomes(122, () => setReaction(reader, 'like', true))).toEqual({
    ok: 120,
    slow_down: 2,
  });
});
