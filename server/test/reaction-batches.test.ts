import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createReactionWriter } from '../src/features/experiences/reaction-writer';
import { insertBlock } from './support/database-state';
import { createMember, postExperience } from './support/fixtures';
import { getOutcome } from './support/outcomes';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
// Called directly, because HTTP requests may or may not arrive in one turn of the event loop.
const writeReaction = createReactionWriter(server.services);
let author: MemberClient;
let reader: MemberClient;
let id: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  ({ id } = await postExperience(author));
});

function writeLike(member: MemberClient, { experienceId = id, isOn = true } = {}) {
  return writeReaction({ viewerId: member.user.id, experienceId, kind: 'like', isOn });
}

test('commits concurrent reactions in one transaction', async () => {
  await Promise.all([writeLike(author), writeLike(reader)]);

  expect(
    await queryDatabase(server.databaseUrl, 'SELECT count(*) FROM reactions GROUP BY xmin::text'),
  ).toEqual([{ count: '2' }]);
});

test("applies one member's writes in their order within a batch", async () => {
  const states = await Promise.all(
    [true, true, false, true].map((isOn) => writeLike(reader, { isOn })),
  );

  expect(states).toMatchObject([
    { reactionCounts: { like: 1 }, myReactions: ['like'], reactionVersion: 1 },
    { reactionCounts: { like: 1 }, myReactions: ['like'], reactionVersion: 1 },
    { reactionCounts: { like: 0 }, myReactions: [], reactionVersion: 2 },
    { reactionCounts: { like: 1 }, myReactions: ['like'], reactionVersion: 3 },
  ]);
});

test("checks each write of a batch against its own member's blocks", async () => {
  await insertBlock(server, reader, author);

  const outcomes = await Promise.all([writeLike(reader), writeLike(author)].map(getOutcome));

  expect(outcomes).toEqual(['not_found', 'ok']);
});

test("commits the rest of a batch that holds a deleted member's write", async () => {
  await reader.callApi(api.deleteAccount, { posts: 'keep' });

  expect(await Promise.allSettled([writeLike(reader), writeLike(author)])).toMatchObject([
    { reason: { constraint: 'user_not_deleted' } },
    { value: { reactionCounts: { like: 1 } } },
  ]);
});

test('commits the rest of a batch while one of its experiences is locked', async () => {
  const other = await postExperience(author);
  const transaction = await server.db.startTransaction().execute();
  await transaction
    .selectFrom('experiences')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .execute();

  const blockedWrite = writeLike(reader);
  const otherState = await writeLike(reader, { experienceId: other.id });
  await transaction.commit().execute();

  expect([otherState, await blockedWrite]).toMatchObject([
    { myReactions: ['like'] },
    { myReactions: ['like'] },
  ]);
});
