import { createExcerpt, foldText } from '@atobanashi/contract/core/text';
import { DAY_MS } from '../../core/clock';
import type { Database } from '../../core/database/database';
import { runTransaction } from '../../core/database/transaction';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { createKey, createUrlKey, lockNews, storeArticleKeys } from './article-keys';
import { fetchFeed } from './fetch-feed';
import { parseArticles, type Article } from './parse-articles';

const FEED_TIMEOUT_MS = 10_000;
const MAX_ARTICLE_AGE_MS = 30 * DAY_MS;

function matchesKeywords({ headline, description }: Article, keywords: string[]): boolean {
  const foldedText = foldText(`${headline}\n${description}`);
  return keywords.some((keyword) => foldedText.includes(foldText(keyword)));
}

async function insertDraftIfNew(db: Database, feedUrl: string, article: Article): Promise<void> {
  const urlKey = createUrlKey(article.url);
  const keys = article.feedItemId ? [urlKey, createKey(feedUrl, article.feedItemId)] : [urlKey];
  const isNew = await storeArticleKeys(db, keys);
  if (!isNew) return;
  await db
    .insertInto('news_items')
    .values({
      status: 'draft',
      headline: article.headline,
      summary: '',
      source_name: article.sourceName,
      url: article.url,
      url_key: urlKey,
      feed_excerpt: createExcerpt(article.description),
      published_at: article.publishedAt,
    })
    .execute();
}

async function importFeed(services: Services, feedUrl: string): Promise<void> {
  const { newsKeywords } = services.config;
  const key = createKey(feedUrl, ...newsKeywords);
  const validators = await services.db
    .selectFrom('feed_validators')
    .select(['etag', 'last_modified as lastModified'])
    .where('key', '=', key)
    .executeTakeFirst();
  const feed = await fetchFeed(feedUrl, validators, FEED_TIMEOUT_MS);
  if (!feed) return;

  const now = services.clock.now();
  const articles = parseArticles(feed.text, feedUrl, now)
    .filter((article) => now.getTime() - article.publishedAt.getTime() <= MAX_ARTICLE_AGE_MS)
    .filter((article) => matchesKeywords(article, newsKeywords));

  // One transaction, so that validators are never stored for articles that failed to import.
  await runTransaction(services, async ({ db }) => {
    await lockNews(db);
    for (const article of articles) await insertDraftIfNew(db, feedUrl, article);
    const columns = { etag: feed.validators.etag, last_modified: feed.validators.lastModified };
    await db
      .insertInto('feed_validators')
      .values({ key, ...columns })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(columns))
      .execute();
  });
}

/** Imports the articles of `NEWS_FEEDS` that match `NEWS_KEYWORDS` as drafts. */
export const importNewsJob: Job = {
  name: 'importNews',
  schedule: '7,37 * * * *',
  async run(services) {
    for (const feedUrl of services.config.newsFeedUrls) {
      await importFeed(services, feedUrl).catch((error: unknown) => {
        // Without the query string, which may hold an access token.
        const { origin, pathname } = new URL(feedUrl);
        services.log.warn({ err: error, feed: origin + pathname }, 'News feed import failed');
      });
    }
  },
};
