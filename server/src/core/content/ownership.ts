import type { ContentKind, ContentStatus } from '@atobanashi/contract/core/content';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../database/schema.generated';
import type { Transaction } from '../database/transaction';
import { createNotFoundError } from '../http/errors';
import { isVisibleTo } from './visibility';

/** A row of `content` that the current transaction has locked. */
export interface LockedContent {
  id: string;
  kind: ContentKind;
  author_id: string | null;
  parent_id: string | null;
  status: ContentStatus;
  created_at: Date;
  title: string | null;
  body: string;
}

export interface OwnContentKey {
  id: string;
  kind: ContentKind;
  viewerId: string;
}

export function selectContentForUpdate({
  db,
}: Transaction): SelectQueryBuilder<DB, 'content', LockedContent> {
  return db
    .selectFrom('content')
    .select(['id', 'kind', 'author_id', 'parent_id', 'status', 'created_at', 'title', 'body'])
    .forNoKeyUpdate();
}

/** Locks the viewer's own content, even where its parent is no longer visible. */
export async function lockOwnContent(
  transaction: Transaction,
  { id, kind, viewerId }: OwnContentKey,
): Promise<LockedContent> {
  const content = await selectContentForUpdate(transaction)
    .select(isVisibleTo(viewerId).as('is_visible'))
    .where('id', '=', id)
    .where('kind', '=', kind)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(createNotFoundError);
  if (content.author_id === viewerId) return content;
  // A spot without an author was deleted by its author, whose retry expects `not_found`.
  throw content.is_visible && content.author_id !== null
    ? new ApiError('forbidden', `Only the author may change ${kind} ${id}`)
    : createNotFoundError();
}
