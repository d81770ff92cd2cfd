import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { afterEach, assert, beforeEach, describe, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createModerator } from './support/fixtures';
import { deleteNewsData, postNews } from './support/news-fixtures';
import { postSpot } from './support/spots';
import { startTestServer } from './support/test-server';

const BASE_TEXT = '元の文';

const server = await startTestServer();
let moderator: MemberClient;

beforeEach(async () => {
  moderator = await createModerator(server);
});
afterEach(async () => {
  await deleteNewsData(server.databaseUrl);
  await server.db.deleteFrom('talk_genres').where('name_en', '=', '').execute();
});

async function createGenre() {
  const input = { name: BASE_TEXT, nameEn: '', icon: 'music' } as const;
  const genre = (await moderator.callApi(api.createTalkGenre, input)).genres.at(-1);
  assert(genre);
  return genre;
}

async function createTopic() {
  const input = { genreId: (await createGenre()).id, text: BASE_TEXT, textEn: '' };
  const { topics } = await moderator.callApi(api.createTalkTopic, input);
  const topic = topics.find(({ genreId }) => genreId === input.genreId);
  assert(topic);
  return topic;
}

describe.each<[string, Endpoint, string, () => Promise<{ id: string }>]>([
  ['spot', api.correctSpot, 'name', () => postSpot(moderator, { name: BASE_TEXT })],
  ['news item', api.updateNews, 'summary', () => postNews(moderator, { summary: BASE_TEXT })],
  ['genre', api.updateTalkGenre, 'name', createGenre],
  ['topic', api.updateTalkTopic, 'text', createTopic],
])('editing a %s', (_name, endpoint, fieldName, createRecord) => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await createRecord());
  });

  function sendEdit(text: string) {
    const expected = { [fieldName]: BASE_TEXT };
    return moderator.sendRequest(endpoint, { id, [fieldName]: text, expected });
  }

  test('refuses an edit of an outdated value, and returns the saved one', async () => {
    await sendEdit('先の編集');

    const response = await sendEdit('後の編集');

    expect(await response.json()).toMatchObject({
      code: 'edit_conflict',
      savedValues: { [fieldName]: '先の編集' },
    });
  });

  test('accepts one of two concurrent edits', async () => {
    const responses = await Promise.all([sendEdit('一人目'), sendEdit('二人目')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('accepts a retry', async () => {
    await sendEdit('先の編集');

    expect((await sendEdit('先の編集')).status).toBe(200);
  });
});
