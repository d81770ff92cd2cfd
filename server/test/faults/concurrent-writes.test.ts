import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { REACTION_KINDS, type Experience } from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { MemberClient } from '../../dev/api-client';
import { createMember, createModerator, postExperience, postReply } from '../support/fixtures';
import { applyAction, sendReport } from '../support/moderation';
import { getOutcome, runConcurrently } from '../support/outcomes';
import { startTestServer } from '../support/test-server';
import { findCounterMismatches } from './support/recount';

type Write = () => Promise<unknown>;

const server = await startTestServer({ settings: { DATABASE_POOL_SIZE: '6' } });

/** Returns writes that lock the post and one of its replies, in every order that the server uses. */
async function createWrites(member: MemberClient, moderator: MemberClient, post: Experience) {
  const { id } = post;
  const reply = await postReply(member, id);
  const reactions = REACTION_KINDS.flatMap((kind) =>
    [true, false].map((on) => ({ experienceId: id, kind, on })),
  );
  return [
    ...reactions.map((reaction) => () => member.callApi(api.setReaction, reaction)),
    () => postReply(member, id),
    () => member.callApi(api.deleteReply, { id: reply.id }),
    () => member.callApi(api.updateExperience, { id, satisfaction: 1 }),
    () => sendReport(member, post),
    () => applyAction(moderator, 'restore', post),
    () => applyAction(moderator, 'hide', reply),
    () => applyAction(moderator, 'restore', reply),
  ];
}

async function runConflictingWrites(seed: number) {
  const moderator = await createModerator(server);
  const author = await createMember(server);
  const others = await runConcurrently(3, () => createMember(server));
  const members = [author, ...others];
  const posts = await Promise.all(members.map((member) => postExperience(member)));
  const writes: Write[] = [() => author.callApi(api.deleteAccount, { posts: 'delete' })];
  for (const member of members)
    for (const post of posts) writes.push(...(await createWrites(member, moderator, post)));

  const shuffle = fc.shuffledSubarray(writes, { minLength: writes.length });
  const shuffledWrites = fc.sample(shuffle, { seed, numRuns: 1 }).flat();
  return Promise.all(shuffledWrites.map((write) => getOutcome(write())));
}

test.each([1, 2, 3])('conflicting writes give no server error (seed %i)', async (seed) => {
  expect(await runConflictingWrites(seed)).not.toContain('internal');
});

test.each([4, 5, 6])('conflicting writes keep every counter exact (seed %i)', async (seed) => {
  await runConflictingWrites(seed);

  expect(await findCounterMismatches(server.databaseUrl)).toEqual([]);
});
