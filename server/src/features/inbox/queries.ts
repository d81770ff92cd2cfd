import type { ContentKind } from '@atobanashi/contract/core/content';
import type { Page } from '@atobanashi/contract/core/paging';
import { MAX_UNREAD_COUNT, type InboxEntry } from '@atobanashi/contract/features/inbox';
import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { isVisibleTo } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import type { DB } from '../../core/database/schema.generated';
import { AUTHOR_COLUMNS, toAuthor } from '../../core/users';

interface LatestReaction {
  id: string;
  created_at: Date;
}

type EntrySchema = Omit<DB, 'content'> & {
  content: Nullable<DB['content']>;
  latest_reaction: Nullable<LatestReaction>;
};

/** Starts every read of an inbox, so that the list, the badge and pushes agree. */
function selectVisibleEntries(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<EntrySchema, 'inbox_entries' | 'content' | 'latest_reaction', object> {
  const latestReaction = sql<LatestReaction>`(
    SELECT * FROM list_inbox_reactions(inbox_entries.post_id, inbox_entries.recipient_id)
    WHERE inbox_entries.kind = 'reaction' ORDER BY id DESC LIMIT 1
  )`;
  // A subquery hides the value from the planner, which would otherwise plan each call anew.
  const recipientId = sql<string>`(SELECT ${viewerId}::uuid)`;
  return db
    .selectFrom('inbox_entries')
    .leftJoin('content', 'content.id', 'inbox_entries.content_id')
    .leftJoinLateral(latestReaction.as('latest_reaction'), (join) => join.onTrue())
    .where('inbox_entries.recipient_id', '=', recipientId)
    .where(sql<boolean>`(inbox_entries.content_id IS NULL OR (${isVisibleTo(viewerId)}))`)
    .where(sql<boolean>`(inbox_entries.kind <> 'reaction' OR latest_reaction.id IS NOT NULL)`);
}

/** A reaction entry counts as read again once its unread reactions are all undone or blocked. */
function isUnreadBy(viewerId: string): RawBuilder<boolean> {
  return sql`(
    inbox_entries.id > coalesce((SELECT last_read_id FROM inbox_cursors WHERE account_id = ${viewerId}), 0)
    AND (inbox_entries.kind <> 'reaction' OR latest_reaction.id >= inbox_entries.reaction_id)
  )`;
}

const REACTION_COUNT = sql<number | null>`(
  SELECT like_count + laugh_count + empathy_count + cheer_count - (
    SELECT count(*)::integer FROM reactions
    WHERE experience_id = experiences.id AND user_id = inbox_entries.recipient_id
  )
  FROM experiences WHERE experiences.id = inbox_entries.post_id AND inbox_entries.kind = 'reaction'
)`;

const POST_KIND = sql<ContentKind | null>`(
  SELECT post.kind FROM content AS post WHERE post.id = inbox_entries.post_id
)`;

/** The highest entry id of `recipientId`, visible or not, or 0 for an empty inbox. */
export function selectLatestEntryId(recipientId: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`coalesce((
    SELECT id FROM inbox_entries WHERE recipient_id = ${recipientId} ORDER BY id DESC LIMIT 1
  ), 0)`;
}

export function fetchInboxPage(
  db: Database,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<InboxEntry>> {
  const query = selectVisibleEntries(db, viewerId)
    .leftJoin('users', 'users.id', 'content.author_id')
    .select([
      'inbox_entries.id',
      'inbox_entries.kind',
      'inbox_entries.post_id',
      'inbox_entries.reason',
      // `latest_reaction` is earlier only if the reaction that set `created_at` was removed.
      sql<Date>`least(inbox_entries.created_at, latest_reaction.created_at)`.as('created_at'),
      sql<string>`coalesce(content.title, content.excerpt, '')`.as('excerpt'),
      isUnreadBy(viewerId).as('is_unread'),
      sql<string | null>`CASE WHEN content.kind = 'reply' THEN content.id END`.as('reply_id'),
      POST_KIND.as('post_kind'),
      REACTION_COUNT.as('reaction_count'),
      ...AUTHOR_COLUMNS,
    ]);
  return fetchPage(query, {
    orderBy: 'inbox_entries.id',
    direction: 'desc',
    cursor,
    toItem: (row) => ({
      id: row.id,
      kind: row.kind,
      createdAt: row.created_at.toISOString(),
      isUnread: row.is_unread,
      excerpt: row.excerpt,
      postId: row.post_id ?? undefined,
      postKind: row.post_kind ?? undefined,
      replyId: row.reply_id ?? undefined,
      author: row.author_id === viewerId ? null : toAuthor(row),
      reactionCount: row.reaction_count ?? undefined,
      reason: row.reason ?? undefined,
    }),
  });
}

/** Counts the unread entries above `afterId`, up to MAX_UNREAD_COUNT. */
export async function countUnreadEntries(
  db: Database,
  viewerId: string,
  afterId = '0',
): Promise<number> {
  const unreadEntries = selectVisibleEntries(db, viewerId)
    .select('inbox_entries.id')
    .where(isUnreadBy(viewerId))
    .where('inbox_entries.id', '>', sql<string>`(SELECT ${afterId}::bigint)`)
    .orderBy('inbox_entries.id', 'desc')
    .limit(sql.lit(MAX_UNREAD_COUNT));
  const { count } = await db
    .selectFrom(unreadEntries.as('unread_entries'))
    .select(sql<number>`count(*)::integer`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
