import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { MemberClient } from '../dev/api-client';
import { createModerator, getIds } from './support/fixtures';
import { deleteNewsData, postNews } from './support/news-fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
let moderator: MemberClient;

beforeEach(async () => {
  moderator = await createModerator(server);
});
afterEach(() => deleteNewsData(server.databaseUrl));

test('a new server has no news and no feed', async () => {
  expect(await moderator.callApi(api.listNews)).toEqual({ items: [], nextCursor: null });
  expect(server.services.config.newsFeedUrls).toEqual([]);
});

test("the public list omits drafts and the moderators' fields", async () => {
  await postNews(moderator, { status: 'draft' });
  const { status, feedExcerpt, ...publicFields } = await postNews(moderator);

  expect((await moderator.callApi(api.listNews)).items).toEqual([publicFields]);
});

test("orders by the original's date, not by the time of entry", async () => {
  const newer = await postNews(moderator, { publishedAt: '2024-05-02T00:00:00+09:00' });
  const older = await postNews(moderator, { publishedAt: '2024-05-01T00:00:00Z' });

  expect(getIds(await moderator.callApi(api.listNews))).toEqual([newer.id, older.id]);
});

test('pages through 25 items that have one date', async () => {
  const items = await Promise.all(
    Array.from({ length: 25 }, () => postNews(moderator, { publishedAt: '2024-05-01T00:00:00Z' })),
  );

  const firstPage = await moderator.callApi(api.listNews);
  const secondPage = await moderator.callApi(api.listNews, {
    cursor: firstPage.nextCursor ?? undefined,
  });

  expect([...getIds(firstPage), ...getIds(secondPage)].sort()).toEqual(getIds({ items }).sort());
});

test('unpublishing moves an item to the drafts', async () => {
  const { id } = await postNews(moderator);

  await moderator.callApi(api.updateNews, { id, status: 'draft' });

  expect(getIds(await moderator.callApi(api.listNews))).toEqual([]);
  expect(getIds(await moderator.callApi(api.listEditableNews, { status: 'draft' }))).toEqual([id]);
});

test('a draft without a summary cannot be published', async () => {
  const { id } = await postNews(moderator, { status: 'draft', summary: '' });

  await expect(
    moderator.callApi(api.updateNews, { id, status: 'published' }),
  ).rejects.toMatchObject({ fields: { summary: 'too_short' } });
});

test.each([
  'javascript:alert(1)',
  'tel:110',
  'example.com/a',
  'https://',
  'https://example.com@example.org/',
  '',
])('rejects the url "%s"', async (url) => {
  await expect(postNews(moderator, { url })).rejects.toMatchObject({
    fields: { url: 'invalid_url' },
  });
});

test('accepts a url in full-width characters with stray spaces', async () => {
  const { url } = await postNews(moderator, {
    url: '　ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ／ａ ',
  });

  expect(url).toBe('https://example.com/a');
});

test.each(['2999-01-01T00:00:00Z', '2024-13-01T00:00:00Z', 'yesterday'])(
  'rejects the date "%s"',
  async (publishedAt) => {
    await expect(postNews(moderator, { publishedAt })).rejects.toMatchObject({
      code: 'invalid',
      fields: { publishedAt: expect.any(String) },
    });
  },
);

test('a repeated create returns the same item', async () => {
  const input = { url: 'https://example.com/a' };

  expect(await postNews(moderator, input)).toEqual(await postNews(moderator, input));
});

test('rejects a second item for one article', async () => {
  await postNews(moderator, { url: 'https://example.com/a' });

  await expect(
    postNews(moderator, { url: 'http://example.com/a?utm_source=mail' }),
  ).rejects.toMatchObject({ code: 'already_exists', fields: { url: 'duplicate' } });
});

test('the personal-info filter does not apply', async () => {
  const summary = '問い合わせは info@example.com まで。';

  expect(await postNews(moderator, { summary })).toMatchObject({ summary });
});

test('the moderation log holds each edit that changed something', async () => {
  const { id } = await postNews(moderator, { status: 'draft' });

  await moderator.callApi(api.updateNews, { id, status: 'published' });
  await moderator.callApi(api.updateNews, { id, status: 'published' });
  await moderator.callApi(api.updateNews, { id, headline: '訂正' });
  await moderator.callApi(api.updateNews, { id, status: 'draft' });
  await moderator.callApi(api.deleteNews, { id });

  const { items } = await moderator.callApi(api.listLog);
  expect(items.map((entry) => entry.action).reverse()).toEqual([
    'create',
    'publish',
    'edit',
    'unpublish',
    'delete',
  ]);
});
