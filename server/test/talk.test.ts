import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  getGenreTopics,
  MAX_GENRE_COUNT,
  topicInputSchema,
  type TalkLibrary,
} from '@atobanashi/contract/features/talk';
import { afterEach, assert, expect, test } from 'vitest';
import { createMember, createModerator } from './support/fixtures';
import { startTestServer } from './support/test-server';

const STARTER_GENRES = ['Hobbies', 'Food', 'Travel', 'Work', 'Values', 'Romance'];
const server = await startTestServer();

afterEach(async () => {
  await server.db.deleteFrom('talk_genres').where('name_en', 'not in', STARTER_GENRES).execute();
});

async function createGenre(texts: string[] = [], name = '音楽') {
  const moderator = await createModerator(server);
  let library = await moderator.callApi(api.createTalkGenre, { name, nameEn: '', icon: 'music' });
  const genreId = library.genres.at(-1)?.id;
  assert(genreId);
  for (const text of texts)
    library = await moderator.callApi(api.createTalkTopic, { genreId, text, textEn: '' });
  const getTopicId = (text: string) => {
    const id = getGenreTopics(library, genreId).find((topic) => topic.text === text)?.id;
    assert(id);
    return id;
  };
  return { moderator, genreId, getTopicId };
}

function formatTopics(library: TalkLibrary, genreId: string) {
  return getGenreTopics(library, genreId).map(({ order, text }) => `${order} ${text}`);
}

test('a new server has at least 40 topics in each of the six genres', async () => {
  const library = await (await createMember(server)).callApi(api.getTalkLibrary);

  expect(library.genres.map((genre) => genre.nameEn)).toEqual(STARTER_GENRES);
  for (const { id } of library.genres)
    expect(getGenreTopics(library, id).length).toBeGreaterThanOrEqual(40);
});

test("each starter topic is in both languages and passes the editor's rules", async () => {
  const { topics } = await (await createMember(server)).callApi(api.getTalkLibrary);

  for (const topic of topics) {
    expect(topic.text).toMatch(/[ぁ-ん]/);
    expect(topic.textEn).toMatch(/^[A-Z]/);
    expect(topicInputSchema.isValidSync(topic), topic.text).toBe(true);
  }
});

test('an edit changes the revision', async () => {
  const { moderator, genreId } = await createGenre();
  const earlier = await moderator.callApi(api.getTalkRevision);

  const { revision } = await moderator.callApi(api.updateTalkGenre, { id: genreId, icon: 'film' });

  expect(revision).not.toBe(earlier.revision);
  expect(await moderator.callApi(api.getTalkRevision)).toEqual({ revision });
});

test('a partial update keeps the other fields and the order', async () => {
  const { moderator, genreId, getTopicId } = await createGenre(['a', 'b']);

  const library = await moderator.callApi(api.updateTalkTopic, {
    id: getTopicId('a'),
    textEn: 'A',
  });

  expect(getGenreTopics(library, genreId)[0]).toMatchObject({ text: 'a', textEn: 'A', order: 1 });
});

test.each([
  { text: 'c', order: 1, expected: ['1 c', '2 a', '3 b'] },
  { text: 'a', order: 2, expected: ['1 b', '2 a', '3 c'] },
  { text: 'a', order: 99, expected: ['1 b', '2 c', '3 a'] },
])('moves topic $text to order $order', async ({ text, order, expected }) => {
  const { moderator, genreId, getTopicId } = await createGenre(['a', 'b', 'c']);

  const library = await moderator.callApi(api.updateTalkTopic, { id: getTopicId(text), order });

  expect(formatTopics(library, genreId)).toEqual(expected);
});

test('a topic that changes genre goes last there', async () => {
  const source = await createGenre(['a', 'b']);
  const { moderator, genreId } = await createGenre(['c'], '映画');

  const library = await moderator.callApi(api.updateTalkTopic, {
    id: source.getTopicId('a'),
    genreId,
  });

  expect(formatTopics(library, source.genreId)).toEqual(['1 b']);
  expect(formatTopics(library, genreId)).toEqual(['1 c', '2 a']);
});

test('moves a genre', async () => {
  const { moderator, genreId } = await createGenre();

  const { genres } = await moderator.callApi(api.updateTalkGenre, { id: genreId, order: 1 });

  expect(genres.map((genre) => genre.nameEn)).toEqual(['', ...STARTER_GENRES]);
});

test('deleting a genre deletes its topics', async () => {
  const { moderator, genreId } = await createGenre(['a']);

  const library = await moderator.callApi(api.deleteTalkGenre, { id: genreId });

  expect(formatTopics(library, genreId)).toEqual([]);
});

test('concurrent identical requests create one topic', async () => {
  const { moderator, genreId } = await createGenre();
  const createTopic = () =>
    moderator.callApi(api.createTalkTopic, { genreId, text: 'a', textEn: '' });

  await Promise.all(Array.from({ length: 5 }, createTopic));

  expect(formatTopics(await moderator.callApi(api.getTalkLibrary), genreId)).toEqual(['1 a']);
});

test("rejects another topic's text", async () => {
  const { moderator, getTopicId } = await createGenre(['a', 'b']);

  await expect(
    moderator.callApi(api.updateTalkTopic, { id: getTopicId('b'), text: 'a' }),
  ).rejects.toMatchObject({ code: 'already_exists', fields: { text: 'duplicate' } });
});

test('rejects a topic for a genre that does not exist', async () => {
  const moderator = await createModerator(server);

  await expect(
    moderator.callApi(api.createTalkTopic, { genreId: '999999', text: 'a', textEn: '' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('concurrent requests cannot exceed the genre limit', async () => {
  const moderator = await createModerator(server);

  await Promise.allSettled(
    Array.from({ length: MAX_GENRE_COUNT }, (_, index) =>
      moderator.callApi(api.createTalkGenre, { name: `${index}`, nameEn: '', icon: 'leaf' }),
    ),
  );

  expect((await moderator.callApi(api.getTalkLibrary)).genres).toHaveLength(MAX_GENRE_COUNT);
});

test('the moderation log holds each edit that changed something', async () => {
  const { moderator, getTopicId } = await createGenre(['a', 'b']);
  const id = getTopicId('a');

  await moderator.callApi(api.updateTalkTopic, { id, order: 2 });
  await moderator.callApi(api.updateTalkTopic, { id, text: 'c' });
  await moderator.callApi(api.updateTalkTopic, { id, text: 'c' });
  await moderator.callApi(api.deleteTalkTopic, { id });

  const { items } = await moderator.callApi(api.listLog);
  expect(items.map((entry) => `${entry.action} ${entry.targetType}`).reverse()).toEqual([
    'create talkGenre',
    'create talkTopic',
    'create talkTopic',
    'reorder talkTopic',
    'edit talkTopic',
    'delete talkTopic',
  ]);
});
