import type { Page } from '@atobanashi/contract/core/paging';
import type { EditableNewsItem, NewsStatus } from '@atobanashi/contract/features/news';
import type { Selectable } from 'kysely';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import type { NewsItems } from '../../core/database/schema.generated';
import { createNotFoundError } from '../../core/http/errors';

export function toNewsItem(row: Selectable<NewsItems>): EditableNewsItem {
  return {
    id: row.id,
    status: row.status,
    headline: row.headline,
    summary: row.summary,
    sourceName: row.source_name,
    url: row.url,
    publishedAt: row.published_at.toISOString(),
    feedExcerpt: row.feed_excerpt,
  };
}

export function listNewsItems(
  db: Database,
  status: NewsStatus,
  cursor: string | undefined,
): Promise<Page<EditableNewsItem>> {
  const query = db.selectFrom('news_items').selectAll().where('status', '=', status);
  return fetchPage(query, { orderBy: 'sort_key', direction: 'desc', cursor, toItem: toNewsItem });
}

export async function loadNewsItem(db: Database, id: string): Promise<EditableNewsItem> {
  const query = db.selectFrom('news_items').selectAll().where('id', '=', id);
  return toNewsItem(await query.executeTakeFirstOrThrow(createNotFoundError));
}
