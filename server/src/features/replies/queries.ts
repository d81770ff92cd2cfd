import type { Reply, ReplyParentType } from '@atobanashi/contract/features/replies';
import { sql, type SelectQueryBuilder } from 'kysely';
import { toContent, type ContentRow } from '../../core/content/rows';
import { selectVisibleContent, type ContentSchema } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';

interface ReplyRow extends ContentRow {
  body: string;
  parent_id: string;
  parent_type: ReplyParentType;
  parent_excerpt?: string;
}

type ReplyQuery = SelectQueryBuilder<
  ContentSchema & { parent: ContentSchema['content'] },
  'content' | 'users' | 'parent',
  ReplyRow
>;

export function selectReplies(db: Database, viewerId: string): ReplyQuery {
  return selectVisibleContent(db, viewerId)
    .innerJoin('content as parent', 'parent.id', 'content.parent_id')
    .select([
      'content.body',
      'parent.id as parent_id',
      sql<ReplyParentType>`parent.kind`.as('parent_type'),
    ])
    .where('content.kind', '=', 'reply');
}

export function toReply(row: ReplyRow): Reply {
  return Object.assign(toContent(row), {
    kind: 'reply' as const,
    body: row.body,
    parentId: row.parent_id,
    parentType: row.parent_type,
    parentExcerpt: row.parent_excerpt,
  });
}
