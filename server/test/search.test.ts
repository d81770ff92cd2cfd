import { foldText } from '@atobanashi/contract/core/text';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../contract/test/property-options';
import type { ApiClient } from '../dev/api-client';
import { HOUR_MS } from '../src/core/clock';
import { createMember, getIds, postExperience, postQuestion, postReply } from './support/fixtures';
import { moderateContent } from './support/moderate-content';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

// The timeout test makes the server log an error.
const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const BODY = "渋谷の猫カフェで初ﾃﾞｰﾄ。ＭＢＴＩの話で100%盛り上がりました😀 It's fun";

async function searchIds(viewer: ApiClient, q: string) {
  return getIds(await viewer.callApi(api.searchPosts, { q }));
}

/** Posts one experience an hour, and returns them newest first. */
async function postExperiences(author: ApiClient, bodies: string[]) {
  const posts = [];
  for (const body of bodies) {
    server.clock.offsetMs += HOUR_MS;
    posts.unshift({ id: (await postExperience(author, { body })).id, body });
  }
  return posts;
}

async function readSearchColumns() {
  const rows = await queryDatabase(
    server.databaseUrl,
    'SELECT folded_text AS text FROM search_documents UNION ALL SELECT keyword FROM question_keywords',
  );
  return rows.map((row) => row.text).join(' ');
}

test.each(['猫', '渋谷', 'かふぇ', '初デート', 'mbti', '渋谷\u3000猫', '100%', '😀', "it's"])(
  'finds a post by %s',
  async (q) => {
    const member = await createMember(server);
    const { id } = await postExperience(member, { body: BODY });

    expect(await searchIds(member, q)).toEqual([id]);
  },
);

test.each(['犬', '渋谷 犬', '谷渋', '渋%猫', '_', '\\'])('finds nothing for %s', async (q) => {
  const member = await createMember(server);
  await postExperience(member, { body: BODY });

  expect(await searchIds(member, q)).toEqual([]);
});

test('finds exactly the posts that contain every term', async () => {
  const member = await createMember(server);
  const unit = fc.constantFrom('あ', 'ア', 'い', 'A', '恋', '𠮷');
  const bodies = fc.sample(fc.string({ unit, minLength: 20, maxLength: 40 }), {
    ...PROPERTY_OPTIONS,
    numRuns: 15,
  });
  const posts = await postExperiences(member, bodies);
  const terms = fc.array(fc.string({ unit, minLength: 1, maxLength: 5 }), {
    minLength: 1,
    maxLength: 2,
  });

  await fc.assert(
    fc.asyncProperty(terms, async (words) => {
      const items = posts.filter(({ body }) =>
        words.every((word) => foldText(body).includes(foldText(word))),
      );
      expect(await searchIds(member, words.join(' '))).toEqual(getIds({ items }));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});

test('lists experiences and questions newest first', async () => {
  const member = await createMember(server);
  const { body: experienceBody, ...experience } = await postExperience(member, { body: BODY });
  const { body: questionBody, ...question } = await postQuestion(member, {
    title: '渋谷でおすすめのお店は？',
  });

  expect((await member.callApi(api.searchPosts, { q: '渋谷' })).items).toEqual([
    { ...question, snippet: questionBody },
    { ...experience, snippet: experienceBody },
  ]);
});

test('does not search replies', async () => {
  const member = await createMember(server);
  await postReply(member, (await postQuestion(member)).id, '渋谷なら詳しいです');

  expect(await searchIds(member, '渋谷')).toEqual([]);
});

test('the snippet shows a match that lies beyond the excerpt', async () => {
  const member = await createMember(server);
  await postExperience(member, { body: `${'楽しい一日でした。'.repeat(100)}最後は水族館へ。` });

  const { items } = await member.callApi(api.searchPosts, { q: '水族館' });

  expect(items[0]?.snippet).toMatch(/^….{20,60}最後は水族館へ。$/);
});

test("pages stay full past a blocked member's posts", async () => {
  const [viewer, blocked] = await Promise.all([createMember(server), createMember(server)]);
  const ids = getIds({ items: await postExperiences(viewer, Array(25).fill(BODY)) });
  await postExperience(blocked, { body: BODY });
  await viewer.callApi(api.blockUser, { userId: blocked.user.id });

  const first = await viewer.callApi(api.searchPosts, { q: '猫' });
  const second = await viewer.callApi(api.searchPosts, { q: '猫', cursor: first.nextCursor ?? '' });

  expect([getIds(first), getIds(second), second.nextCursor]).toEqual([
    ids.slice(0, 20),
    ids.slice(20),
    null,
  ]);
});

test('omits a hidden post', async () => {
  const post = await postExperience(await createMember(server), { body: BODY });
  await moderateContent(server, post, 'hide');

  expect(await searchIds(await createMember(server), '猫')).toEqual([]);
});

test('finds a post by its edited text', async () => {
  const member = await createMember(server);
  const { id } = await postExperience(member);

  await member.callApi(api.updateExperience, { id, body: BODY });

  expect(await searchIds(member, '猫')).toEqual([id]);
});

test('an edit leaves none of the replaced text in the search columns', async () => {
  const member = await createMember(server);
  const { id } = await postQuestion(member, { title: '渋谷で会うべき？', body: BODY });

  await member.callApi(api.updateQuestion, { id, title: '都内で会うべき？', body: '' });

  expect(await readSearchColumns()).not.toContain('渋谷');
});

test('a deletion leaves nothing in the search columns', async () => {
  const member = await createMember(server);

  await member.callApi(api.deleteQuestion, { id: (await postQuestion(member)).id });
  await member.callApi(api.deleteExperience, { id: (await postExperience(member)).id });

  expect(await readSearchColumns()).toBe('');
});

test('replies and reactions write no search document', async () => {
  const member = await createMember(server);
  const { id } = await postExperience(member);
  const readRowVersions = () =>
    queryDatabase(server.databaseUrl, 'SELECT id, xmin::text FROM search_documents');
  const initialVersions = await readRowVersions();

  await postReply(member, id);
  await member.callApi(api.setReaction, { experienceId: id, kind: 'like', on: true });

  expect(await readRowVersions()).toEqual(initialVersions);
});

test.each([
  ['too_short', '\u3000\u200B'],
  ['too_long', 'あ'.repeat(81)],
])('refuses a query that is %s', async (code, q) => {
  await expect(searchIds(await createMember(server), q)).rejects.toMatchObject({
    fields: { q: code },
  });
});

test('a search that times out is an error', async () => {
  const member = await createMember(server);
  await postExperience(member, { body: BODY });
  const [original] = await queryDatabase(
    server.databaseUrl,
    "SELECT pg_get_functiondef('get_query_keys'::regproc) AS definition",
  );
  onTestFinished(async () => void (await queryDatabase(server.databaseUrl, original.definition)));
  await sql`CREATE OR REPLACE FUNCTION get_query_keys(terms text[]) RETURNS integer[]
    LANGUAGE sql IMMUTABLE AS 'SELECT ARRAY[0] FROM pg_sleep(5)'`.execute(server.db);

  await expect(searchIds(member, '猫')).rejects.toMatchObject({ code: 'unavailable' });
});
