import type { ContentKind } from '@atobanashi/contract/core/content';
import type { Page } from '@atobanashi/contract/core/paging';
import type { SelectQueryBuilder } from 'kysely';
import { fetchPage } from '../database/paging';
import type { ContentSchema } from './visibility';

interface OwnPostsOptions<Row, Item> {
  authorId: string;
  /** Implied by the query's join, and repeated so that PostgreSQL can use the index on author and kind. */
  kind: ContentKind;
  cursor: string | undefined;
  toItem(row: Row): Item;
}

/** Returns a page of the rows of `query` that `authorId` wrote, newest first. */
export function fetchOwnPostsPage<Row, Item>(
  query: SelectQueryBuilder<ContentSchema, 'content', Row>,
  { authorId, kind, cursor, toItem }: OwnPostsOptions<Row, Item>,
): Promise<Page<Item>> {
  const ownPosts = query.where('content.author_id', '=', authorId).where('content.kind', '=', kind);
  return fetchPage(ownPosts, { orderBy: 'content.id', direction: 'desc', cursor, toItem });
}
