import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  ANY_TROUBLE,
  matchesFeedFilters,
  MET_AGAIN,
  OUTCOMES,
  TROUBLE_TAGS,
  type FeedFilterFields,
  type FeedFilters,
} from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { ApiClient } from '../dev/api-client';
import { experienceFieldsArbitrary, insertExperience } from './support/bulk-experiences';
import { createMember, EXPERIENCE_INPUT, getIds, postExperience } from './support/fixtures';
import { connectLive } from './support/live-client';
import { startTestServer } from './support/test-server';

const BLOCK_SIZE = 8192;
const server = await startTestServer();

async function listAllIds(
  viewer: ApiClient,
  filters: FeedFilters,
  cursor?: string,
): Promise<string[]> {
  const page = await viewer.callApi(api.listExperiences, { ...filters, cursor });
  const remainingIds = page.nextCursor ? await listAllIds(viewer, filters, page.nextCursor) : [];
  return [...getIds(page), ...remainingIds];
}

async function setNextContentId(id: number) {
  await sql`SELECT setval(pg_get_serial_sequence('content', 'id'), ${id}, false)`.execute(
    server.db,
  );
}

test('a post has no outcome and no trouble tags by default', async () => {
  expect(await postExperience(await createMember(server))).toMatchObject({
    outcome: null,
    troubleTags: [],
  });
});

test('stores trouble tags once each, in the order of the form', async () => {
  const { troubleTags } = await postExperience(await createMember(server), {
    troubleTags: ['scam', 'noShow', 'scam'],
  });

  expect(troubleTags).toEqual(['noShow', 'scam']);
});

test.each([{ outcome: MET_AGAIN }, { troubleTags: [ANY_TROUBLE] }, { troubleTags: 'scam' }])(
  'rejects %j',
  async (fields) => {
    const author = await createMember(server);

    const response = await author.sendRequest(api.createExperience, {
      ...EXPERIENCE_INPUT,
      ...fields,
    });

    expect(response.status).toBe(400);
  },
);

test('an edit keeps the optional fields that it omits', async () => {
  const author = await createMember(server);
  const { id } = await postExperience(author, { outcome: 'ended', troubleTags: ['noShow'] });

  await author.callApi(api.updateExperience, { id, satisfaction: 1 });

  expect(
    await listAllIds(author, { satisfaction: 1, outcome: 'ended', troubleTag: 'noShow' }),
  ).toEqual([id]);
});

test('an edit clears the optional fields', async () => {
  const author = await createMember(server);
  const { id } = await postExperience(author, { outcome: 'ended', troubleTags: ['noShow'] });

  await author.callApi(api.updateExperience, { id, outcome: null, troubleTags: [] });

  expect(await listAllIds(author, { outcome: 'ended' })).toEqual([]);
  expect(await listAllIds(author, { troubleTag: ANY_TROUBLE })).toEqual([]);
});

test("the MBTI filter follows the author's current type", async () => {
  const author = await createMember(server, { mbti: 'INFP' });
  const { id } = await postExperience(author);

  await author.callApi(api.updateProfile, { mbti: 'ESTJ' });

  expect(await listAllIds(author, { authorMbti: 'INFP' })).toEqual([]);
  expect(await listAllIds(author, { authorMbti: 'ESTJ' })).toEqual([id]);
});

test('posts that race an MBTI change are indexed under the new type', async () => {
  const author = await createMember(server, { mbti: 'INFP' });

  const posts = Array.from({ length: 3 }, () => postExperience(author));
  await Promise.all([...posts, author.callApi(api.updateProfile, { mbti: 'ESTJ' })]);

  expect(await listAllIds(author, { authorMbti: 'ESTJ' })).toHaveLength(3);
});

test('a filtered page stays full behind 50 posts of a blocked author', async () => {
  const [viewer, blocked] = await Promise.all([createMember(server), createMember(server)]);
  for (let index = 0; index < 71; index++)
    await insertExperience(server.db, index < 21 ? viewer : blocked);
  await server.db
    .insertInto('blocks')
    .values({ blocker_id: viewer.user.id, blocked_id: blocked.user.id })
    .execute();

  const page = await viewer.callApi(api.listExperiences, { appName: 'Pairs' });

  expect(page.items.map((item) => item.author?.id)).toEqual(Array(20).fill(viewer.user.id));
  expect(page.nextCursor).not.toBeNull();
});

test.each([300, 301])('lists %i old matches that lie behind many empty blocks', async (count) => {
  const author = await createMember(server, { mbti: 'INFP' });
  const expectedIds: string[] = [];
  for (let index = 0; index < count; index++)
    expectedIds.unshift(await insertExperience(server.db, author, { satisfaction: 1 }));
  await setNextContentId(Number(expectedIds[0]) + 10 * BLOCK_SIZE);
  await insertExperience(server.db, author, { satisfaction: 5 });

  expect(await listAllIds(author, { satisfaction: 1, authorMbti: 'INFP' })).toEqual(expectedIds);
});

test('deleting a post erases its facets', async () => {
  const author = await createMember(server, { mbti: 'INFP' });
  const { id } = await postExperience(author, { appName: 'まちの縁結び' });

  await author.callApi(api.deleteExperience, { id });

  expect(await server.db.selectFrom('facet_bitmaps').select('facet').execute()).toEqual([]);
  expect(await server.db.selectFrom('facet_combinations').select('id').execute()).toEqual([]);
});

test('a reaction writes neither a bitmap nor a recount entry', async () => {
  const author = await createMember(server);
  const { id } = await postExperience(author);
  const rowVersions = sql`SELECT xmin FROM facet_bitmaps UNION ALL SELECT xmin FROM recount_queue`;
  const before = await rowVersions.execute(server.db);

  await author.callApi(api.setReaction, { experienceId: id, kind: 'like', on: true });

  expect(await rowVersions.execute(server.db)).toEqual(before);
});

test('the live event of a new post carries every filter field', async () => {
  const live = await connectLive(await createMember(server));
  const author = await createMember(server, { mbti: 'INFP' });

  const { id } = await postExperience(author, {
    appName: 'まちの縁結び',
    outcome: 'ended',
    troubleTags: ['scam'],
  });

  expect(await live.waitForMessage({ type: 'experienceCreated' })).toEqual({
    type: 'experienceCreated',
    id,
    appName: 'other',
    satisfaction: 4,
    partnerGender: 'male',
    partnerAgeBand: '25-29',
    outcome: 'ended',
    troubleTags: ['scam'],
    authorMbti: 'INFP',
  });
});

test('the feed agrees with matchesFeedFilters across pages and bitmap blocks', async () => {
  const authors = await Promise.all([createMember(server, { mbti: 'INFP' }), createMember(server)]);
  const posts: (FeedFilterFields & { id: string })[] = [];
  for (const [index, fields] of fc
    .sample(experienceFieldsArbitrary, { seed: 1, numRuns: 120 })
    .entries()) {
    // Each run of six ids straddles a block boundary, and an empty block follows it.
    if (index % 6 === 0) await setNextContentId((index / 2 + 1) * BLOCK_SIZE - 3);
    const author = index % 5 === 0 ? authors[1] : authors[0];
    posts.unshift({
      ...fields,
      authorMbti: author.user.mbti,
      id: await insertExperience(server.db, author, fields),
    });
  }
  const optional = <Value>(...values: Value[]) =>
    fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
  const filtersArbitrary = fc.record({
    appName: optional('Pairs', 'with'),
    satisfaction: optional(1, 5, undefined),
    partnerGender: optional('male' as const, undefined),
    partnerAgeBand: optional('50+' as const, undefined),
    outcome: optional<FeedFilters['outcome']>(...OUTCOMES, MET_AGAIN),
    troubleTag: optional<FeedFilters['troubleTag']>(...TROUBLE_TAGS, ANY_TROUBLE),
    authorMbti: optional('INFP' as const),
  });

  await fc.assert(
    fc.asyncProperty(filtersArbitrary, async (filters) => {
      const expectedIds = posts
        .filter((post) => matchesFeedFilters(post, filters))
        .map((post) => post.id);
      expect(await listAllIds(authors[0], filters)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 150 },
  );
});
