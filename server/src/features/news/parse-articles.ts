import { parseHttpUrl } from '@atobanashi/contract/core/http-url';
import { takeCharacters, trimText } from '@atobanashi/contract/core/text';
import { HEADLINE_LIMIT, SOURCE_NAME_LIMIT } from '@atobanashi/contract/features/news';
import { decodeHTMLStrict } from 'entities';
import { parseFeed } from 'feedsmith';
import { parseFeedDate } from './parse-feed-date';

const MAX_ITEMS_PER_FEED = 200;
// A tag starts with a Latin letter, so a headline's `<速報>` stays.
const BLOCK_TAG_PATTERN = /<\/?(p|br|div|li|h\d)\b[^<>]*>/gi;
const TAG_PATTERN = /<\/?[a-z!][^<>]*>/gi;

/** An item of any feed format. Its text may hold HTML. */
interface FeedItem {
  id?: string;
  title?: string;
  link?: string;
  description?: string;
  date?: string;
}

export interface Article {
  /** The item's `guid` or `id` in its feed. */
  feedItemId: string | undefined;
  headline: string;
  description: string;
  sourceName: string;
  url: string;
  publishedAt: Date;
}

function parseItems(text: string): { title?: string; baseUrl?: string; items?: FeedItem[] } {
  const { format, feed } = parseFeed(text, { maxItems: MAX_ITEMS_PER_FEED });
  switch (format) {
    case 'rdf':
      return {
        title: feed.title,
        items: feed.items?.map((item) => ({ ...item, date: item.dc?.dates?.[0] })),
      };
    case 'rss':
      return {
        title: feed.title,
        items: feed.items?.map((item) => ({
          ...item,
          id: item.guid?.value,
          link: item.link ?? parseHttpUrl(item.guid?.value ?? ''),
          date: item.pubDate ?? item.dc?.dates?.[0],
        })),
      };
    case 'atom':
      return {
        title: feed.title?.value,
        baseUrl: feed.xml?.base,
        items: feed.entries?.map((entry) => ({
          id: entry.id,
          title: entry.title?.value,
          link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
          description: entry.summary?.value ?? entry.content?.value,
          date: entry.published ?? entry.updated,
        })),
      };
    case 'json':
      throw new Error('The feed must be RSS or Atom, not JSON Feed');
  }
}

function toPlainText(html = ''): string {
  const text = decodeHTMLStrict(html.replace(BLOCK_TAG_PATTERN, ' ').replace(TAG_PATTERN, ''));
  // PostgreSQL cannot store NUL.
  return trimText(text.replaceAll('\0', '').replace(/\s+/g, ' '));
}

/** Returns the items of an RSS 1.0, RSS 2.0 or Atom feed that have a title and an http(s) link. */
export function parseArticles(text: string, feedUrl: string, now: Date): Article[] {
  const { title, baseUrl = '', items = [] } = parseItems(text);
  const base = new URL(baseUrl, feedUrl);
  const sourceName = takeCharacters(toPlainText(title) || base.hostname, SOURCE_NAME_LIMIT.max);
  return items.flatMap((item) => {
    const headline = takeCharacters(toPlainText(item.title), HEADLINE_LIMIT.max);
    const url =
      item.link &&
      URL.canParse(item.link, base.href) &&
      parseHttpUrl(new URL(item.link, base).href);
    if (!headline || !url) return [];
    return {
      feedItemId: item.id,
      headline,
      description: toPlainText(item.description),
      sourceName,
      url,
      publishedAt: parseFeedDate(item.date, now),
    };
  });
}
