import type { ContentKind } from '@atobanashi/contract/core/content';
import type {
  ModerationTarget,
  ReviewedContent,
  TargetDetail,
} from '@atobanashi/contract/features/moderation';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import type { SelectQueryBuilder } from 'kysely';
import { toContent, type ContentRow } from '../../core/content/rows';
import { selectAllContent, type ContentSchema } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import type { DB, UserStatus } from '../../core/database/schema.generated';
import { createNotFoundError } from '../../core/http/errors';
import { CONTENT_TEXT } from '../../core/moderation/review-queue';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../../core/users';
import { addFormerAuthors } from './former-authors';

/** The number of replies shown on each side of a target. */
const NEIGHBOR_COUNT = 3;
const LATEST_CONTENT_COUNT = 10;

interface UserTargetRow extends AuthorRow {
  user_status: UserStatus | null;
}

interface ContentTargetRow extends ContentRow, UserTargetRow {
  kind: ContentKind;
  parent_id: string | null;
  text: string;
}

type TargetSummary = Omit<ModerationTarget, 'isAutoHidden'>;

function selectContentTargets(
  db: Database,
): SelectQueryBuilder<ContentSchema, 'content' | 'users', ContentTargetRow> {
  return selectAllContent(db)
    .select(['content.kind', 'content.parent_id', 'users.status as user_status'])
    .select(CONTENT_TEXT.as('text'));
}

function selectUserTargets(
  db: Database,
): SelectQueryBuilder<DB, 'users', UserTargetRow & { id: string }> {
  return db
    .selectFrom('users')
    .select([...AUTHOR_COLUMNS, 'users.id', 'users.status as user_status']);
}

function toReviewedContent(row: ContentTargetRow): ReviewedContent {
  return Object.assign(toContent(row), { kind: row.kind, text: row.text });
}

function toTargetSummary(row: ContentTargetRow | (UserTargetRow & { id: string })): TargetSummary {
  const content = 'kind' in row ? toReviewedContent(row) : null;
  return {
    targetType: content?.kind ?? 'user',
    targetId: row.id,
    content,
    user: toAuthor(row),
    isUserSuspended: row.user_status === 'suspended',
  };
}

/** Returns the summaries of a page of targets, by target id. */
export async function loadTargetSummaries(
  db: Database,
  targets: { content_id: string | null; user_id: string | null }[],
): Promise<Map<string, TargetSummary>> {
  const contentIds = targets.flatMap((target) => target.content_id ?? []);
  const userIds = targets.flatMap((target) => target.user_id ?? []);
  const rows = await Promise.all([
    selectContentTargets(db)
      .where((eb) => eb('content.id', '=', eb.fn.any(eb.val(contentIds))))
      .execute()
      .then((contentRows) => addFormerAuthors(db, contentRows)),
    selectUserTargets(db)
      .where((eb) => eb('users.id', '=', eb.fn.any(eb.val(userIds))))
      .execute(),
  ]);
  return new Map(rows.flat().map((row) => [row.id, toTargetSummary(row)]));
}

async function loadThread(db: Database, target: ContentTargetRow): Promise<ContentTargetRow[]> {
  const postId = target.parent_id ?? target.id;
  const replies = selectContentTargets(db)
    .where('content.parent_id', '=', postId)
    .where('content.status', '<>', 'deleted')
    .limit(NEIGHBOR_COUNT);
  const [post, earlierReplies, laterReplies] = await Promise.all([
    selectContentTargets(db).where('content.id', '=', postId).executeTakeFirstOrThrow(),
    replies.where('content.id', '<', target.id).orderBy('content.id', 'desc').execute(),
    replies.where('content.id', '>', target.id).orderBy('content.id').execute(),
  ]);
  if (target.parent_id === null) return [post, ...laterReplies];
  return [post, ...earlierReplies.toReversed(), target, ...laterReplies];
}

async function loadTargetWithThread(
  db: Database,
  { targetType, targetId }: TargetKey,
): Promise<{ summary: TargetSummary; thread: ContentTargetRow[] }> {
  if (targetType === 'user') {
    const user = await selectUserTargets(db)
      .where('users.id', '=', targetId)
      .executeTakeFirstOrThrow(createNotFoundError);
    const latestContent = await selectContentTargets(db)
      .where('content.author_id', '=', targetId)
      .where('content.status', '<>', 'deleted')
      // Listing a deleted user's posts together would attribute them again.
      .where('users.status', '<>', 'deleted')
      // Ordering by id would let PostgreSQL scan the whole primary key for an inactive author.
      .orderBy('content.created_at', 'desc')
      .limit(LATEST_CONTENT_COUNT)
      .execute();
    return { summary: toTargetSummary(user), thread: latestContent };
  }
  const content = await selectContentTargets(db)
    .where('content.id', '=', targetId)
    .where('content.kind', '=', targetType)
    .executeTakeFirstOrThrow(createNotFoundError);
  const [attributedContent = content] = await addFormerAuthors(db, [content]);
  return { summary: toTargetSummary(attributedContent), thread: await loadThread(db, content) };
}

export async function getTargetDetail(db: Database, key: TargetKey): Promise<TargetDetail> {
  const { summary, thread } = await loadTargetWithThread(db, key);
  const queueRow = await db
    .selectFrom('review_queue')
    .select('is_auto_hidden')
    .where('target_id', '=', key.targetId)
    .executeTakeFirst();
  return {
    ...summary,
    isQueued: queueRow !== undefined,
    isAutoHidden: queueRow?.is_auto_hidden ?? false,
    thread: thread.map(toReviewedContent),
  };
}
