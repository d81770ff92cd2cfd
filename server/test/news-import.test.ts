import { gzipSync } from 'node:zlib';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { afterEach, assert, expect, test } from 'vitest';
import { readDevelopmentConfig } from '../dev/config';
import { fetchFeed } from '../src/features/news/fetch-feed';
import { importNewsJob } from '../src/features/news/jobs';
import { listNewsItems } from '../src/features/news/queries';
import { createRss, startFeedServer } from './support/feed-server';
import { createModerator } from './support/fixtures';
import { deleteNewsData, postNews } from './support/news-fixtures';
import { startTestServer } from './support/test-server';

const feeds = await startFeedServer();
const otherFeeds = await startFeedServer();
const server = await startTestServer({
  settings: { NEWS_FEEDS: `${feeds.url}/first, ${feeds.url}/second` },
});

afterEach(() => deleteNewsData(server.databaseUrl));

/** Runs the job on 2 May 2024, and returns the drafts and the logged warnings. */
async function runImport(newsKeywords = ['マッチングアプリ']) {
  const warnings: unknown[] = [];
  await importNewsJob.run(
    {
      ...server.services,
      config: { ...server.services.config, newsKeywords },
      clock: { now: () => new Date('2024-05-02T00:00:00Z') },
      log: { ...server.services.log, warn: (fields: unknown) => warnings.push(fields) },
    },
    undefined,
  );
  return { warnings, drafts: (await listNewsItems(server.db, 'draft', undefined)).items };
}

const RSS_1 = `<?xml version="1.0" encoding="UTF-8"?>
<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
  xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <channel rdf:about="https://example.com/"><title>テスト新聞</title></channel>
  <item rdf:about="https://example.com/a">
    <title>マッチングアプリの話</title><link>https://example.com/a</link>
    <description>Q&amp;A 本文</description><dc:date>2024-05-01T09:00:00+09:00</dc:date>
  </item>
</rdf:RDF>`;
const RSS_2 = createRss({
  description: '<![CDATA[<p>Q&amp;A</p><p><b>本</b>文</p>]]>',
  pubDate: 'Wed, 01 May 2024 09:00:00 JST',
});
const ATOM = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://example.com/">
  <title>テスト新聞</title>
  <entry>
    <id>tag:example.com,2024:a</id><title>マッチングアプリの話</title>
    <link rel="enclosure" href="a.jpg"/><link href="a"/>
    <summary>Q&amp;A 本文</summary><updated>2024-05-01T00:00:00Z</updated>
  </entry>
</feed>`;

test.each([
  ['RSS 1.0', RSS_1],
  ['RSS 2.0', RSS_2],
  ['Atom', ATOM],
])('imports an %s item as a draft', async (_format, body) => {
  feeds.setResponse('/first', body);

  expect((await runImport()).drafts).toMatchObject([
    {
      headline: 'マッチングアプリの話',
      summary: '',
      feedExcerpt: 'Q&A 本文',
      sourceName: 'テスト新聞',
      url: 'https://example.com/a',
      publishedAt: '2024-05-01T00:00:00.000Z',
    },
  ]);
});

test('decodes a Shift_JIS feed', async () => {
  const xml = `<?xml version="1.0" encoding="Shift_JIS"?><rss version="2.0"><channel>
    <item><title>\x8d\xa5\x8a\x88</title><link>https://example.com/a</link></item></channel></rss>`;
  feeds.setResponse('/first', Buffer.from(xml, 'latin1'));

  expect((await runImport(['婚活'])).drafts).toMatchObject([{ headline: '婚活' }]);
});

test('matches a keyword in the description, in half-width kana', async () => {
  feeds.setResponse('/first', createRss({ title: '新機能', description: 'ﾏｯﾁﾝｸﾞｱﾌﾟﾘに追加' }));

  expect((await runImport()).drafts).toHaveLength(1);
});

test.each([
  ['without a keyword', { title: '明日の天気' }],
  ['without a title', { title: '', description: 'マッチングアプリ' }],
  ['with a javascript: link', { link: 'javascript:alert(1)' }],
  ['older than 30 days', { pubDate: 'Mon, 01 Apr 2024 00:00:00 GMT' }],
])('skips an item %s', async (_reason, item) => {
  feeds.setResponse('/first', createRss(item, { link: 'https://example.com/valid' }));

  expect((await runImport()).drafts).toMatchObject([{ url: 'https://example.com/valid' }]);
});

test.each(['Fri, 01 Jan 2100 00:00:00 GMT', 'unknown'])(
  'dates an item of "%s" now',
  async (pubDate) => {
    feeds.setResponse('/first', createRss({ pubDate }));

    expect((await runImport()).drafts).toMatchObject([{ publishedAt: '2024-05-02T00:00:00.000Z' }]);
  },
);

test('sends the stored validators with the next request', async () => {
  const lastModified = 'Wed, 01 May 2024 00:00:00 GMT';
  feeds.setResponse('/first', createRss({}), { etag: '"v1"', 'last-modified': lastModified });
  await runImport();
  let requestHeaders;
  feeds.handlers.set('/first', (request, response) => {
    requestHeaders = request.headers;
    response.writeHead(304).end();
  });

  const { warnings } = await runImport();

  expect(requestHeaders).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': lastModified,
  });
  expect(warnings).toEqual([]);
});

test('new keywords apply to an unchanged feed', async () => {
  feeds.handlers.set('/first', (request, response) => {
    if (request.headers['if-none-match']) response.writeHead(304).end();
    else response.writeHead(200, { etag: '"v1"' }).end(createRss({ title: '婚活の話' }));
  });
  await runImport();

  expect((await runImport(['婚活'])).drafts).toHaveLength(1);
});

test('concurrent runs import an article of two feeds once', async () => {
  feeds.setResponse('/first', createRss({ link: 'https://example.com/a?utm_source=first' }));
  feeds.setResponse('/second', createRss({ link: 'http://example.com/a?ref=rss' }));

  const results = await Promise.all([runImport(), runImport(), runImport()]);

  for (const result of results)
    expect(result).toEqual({ warnings: [], drafts: [expect.anything()] });
});

test('an item whose link changes is recognised by its guid', async () => {
  feeds.setResponse('/first', createRss({ guid: '1' }));
  await runImport();
  feeds.setResponse('/first', createRss({ guid: '1', link: 'https://example.com/moved' }));

  expect((await runImport()).drafts).toHaveLength(1);
});

test('a discarded draft is not imported again', async () => {
  const moderator = await createModerator(server);
  feeds.setResponse('/first', createRss({}));
  const [draft] = (await runImport()).drafts;
  assert(draft);

  await moderator.callApi(api.deleteNews, { id: draft.id });

  expect((await runImport()).drafts).toEqual([]);
});

test('an article that a moderator entered is not imported', async () => {
  await postNews(await createModerator(server), { url: 'https://example.com/a' });
  feeds.setResponse('/first', createRss({}));

  expect(await runImport()).toEqual({ drafts: [], warnings: [] });
});

test.each([
  { fault: 'an error status', body: '', status: 500, message: /status 500/ },
  { fault: 'an HTML page', body: '<html></html>', message: /feed format/ },
  {
    fault: 'a body over the size limit after decompression',
    body: gzipSync(createRss({ description: 'a'.repeat(3_000_000) })),
    headers: { 'content-encoding': 'gzip' },
    message: /exceeds/,
  },
  {
    fault: 'a redirect loop',
    body: '',
    status: 302,
    headers: { location: '/first' },
    message: /more than 3/,
  },
  {
    fault: 'a redirect to another server',
    body: '',
    status: 302,
    headers: { location: otherFeeds.url },
    message: /redirects to/,
  },
])('logs $fault and imports the next feed', async ({ body, headers, status, message }) => {
  feeds.setResponse('/first', body, headers, status);
  feeds.setResponse('/second', createRss({}));

  const { drafts, warnings } = await runImport();

  expect(warnings).toMatchObject([
    { feed: `${feeds.url}/first`, err: { message: expect.stringMatching(message) } },
  ]);
  expect(drafts).toHaveLength(1);
});

test('follows a redirect on the same host', async () => {
  feeds.setResponse('/first', '', { location: '/moved' }, 301);
  feeds.setResponse('/moved', createRss({}));

  expect((await runImport()).drafts).toHaveLength(1);
});

test('times out on a body that never ends', async () => {
  feeds.handlers.set('/first', (_request, response) => response.write('<rss>'));

  await expect(fetchFeed(`${feeds.url}/first`, undefined, 200)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('NEWS_KEYWORDS splits at commas of either width and keeps inner spaces', () => {
  const { newsKeywords } = readDevelopmentConfig({ NEWS_KEYWORDS: '婚活、 dating app ,恋活，' });

  expect(newsKeywords).toEqual(['婚活', 'dating app', '恋活']);
});

test('NEWS_FEEDS rejects a URL that is not http or https', () => {
  expect(() => readDevelopmentConfig({ NEWS_FEEDS: 'example.com/feed' })).toThrow(/NEWS_FEEDS/);
});
