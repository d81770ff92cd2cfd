import type { ContentKind } from '@atobanashi/contract/core/content';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { DataExport, ExportedContent } from '@atobanashi/contract/features/accounts';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import type { DB } from '../../core/database/schema.generated';
import { formatTimestamp } from '../../core/database/timestamps';
import type { Services } from '../../core/services';
import { createAccountDeletedError } from '../../core/sessions';
import { getUser } from '../profiles/queries';

type ExportPart<Key extends keyof DataExport> = Promise<Pick<DataExport, Key>>;

const HIDDEN_REASON = sql<ReportReason | null>`
  CASE WHEN content.status = 'hidden' THEN content.hidden_reason END
`;

/** Unlike `selectVisibleContent`, this ignores blocks and the parent's status. */
function selectOwnContent(
  db: Database,
  userId: string,
  kind: ContentKind,
): SelectQueryBuilder<DB, 'content', ExportedContent> {
  return db
    .selectFrom('content')
    .select([
      'content.id',
      'content.status',
      HIDDEN_REASON.as('hiddenReason'),
      formatTimestamp('content.created_at').as('createdAt'),
      formatTimestamp('content.edited_at').as('editedAt'),
    ])
    .where('content.author_id', '=', userId)
    .where('content.kind', '=', kind)
    .where('content.status', '<>', 'deleted')
    .orderBy('content.id');
}

function listOwnChildren(
  db: Database,
  userId: string,
  kind: ContentKind,
): Promise<DataExport['replies']> {
  return selectOwnContent(db, userId, kind)
    .innerJoin('content as parent', 'parent.id', 'content.parent_id')
    .select(['parent.id as parentId', 'parent.kind as parentType', 'content.body'])
    .execute();
}

async function exportIdentity(
  db: Database,
  userId: string,
): ExportPart<'account' | 'profile' | 'avatarImage' | 'sessions'> {
  const { image, ...account } = await db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .leftJoin('avatars', 'avatars.id', 'users.avatar_id')
    .select(['email', formatTimestamp('accounts.created_at').as('createdAt'), 'image'])
    .where('accounts.id', '=', userId)
    .executeTakeFirstOrThrow(createAccountDeletedError);
  return {
    account,
    profile: await getUser(db, userId),
    avatarImage: image && `data:image/webp;base64,${image.toString('base64')}`,
    sessions: await db
      .selectFrom('sessions')
      .leftJoin('push_devices', 'push_devices.session_id', 'sessions.id')
      .select([
        formatTimestamp('expires_at').as('expiresAt'),
        'token as pushToken',
        'locale as pushLocale',
      ])
      .where('account_id', '=', userId)
      .orderBy('expires_at')
      .execute(),
  };
}

async function exportContent(
  db: Database,
  userId: string,
): ExportPart<'experiences' | 'questions' | 'replies' | 'spots' | 'spotComments'> {
  return {
    experiences: await selectOwnContent(db, userId, 'experience')
      .innerJoin('experiences', 'experiences.id', 'content.id')
      .select([
        'app_name as appName',
        'partner_gender as partnerGender',
        'partner_age_band as partnerAgeBand',
        'satisfaction',
        'outcome',
        'trouble_tags as troubleTags',
        'body',
      ])
      .execute(),
    questions: await selectOwnContent(db, userId, 'question')
      .innerJoin('questions', 'questions.id', 'content.id')
      .select(['category', 'title', 'body', 'helpful_reply_id as helpfulReplyId'])
      .$narrowType<{ title: NotNull }>()
      .execute(),
    replies: await listOwnChildren(db, userId, 'reply'),
    spots: await selectOwnContent(db, userId, 'spot')
      .innerJoin('spots', 'spots.id', 'content.id')
      .select(['title as name', 'body as address', 'category', 'lat', 'lng'])
      .$narrowType<{ name: NotNull }>()
      .execute(),
    spotComments: await listOwnChildren(db, userId, 'spotComment'),
  };
}

async function exportActivity(
  db: Database,
  userId: string,
): ExportPart<'reactions' | 'spotLikes' | 'inbox'> {
  const createdAt = formatTimestamp('created_at').as('createdAt');
  return {
    reactions: await db
      .selectFrom('reactions')
      .select(['experience_id as experienceId', 'kind', createdAt])
      .where('user_id', '=', userId)
      .orderBy('created_at')
      .execute(),
    spotLikes: await db
      .selectFrom('spot_likes')
      .select(['spot_id as spotId', createdAt])
      .where('user_id', '=', userId)
      .orderBy('created_at')
      .execute(),
    inbox: await db
      .selectFrom('inbox_entries')
      .select(['kind', 'content_id as contentId', createdAt])
      .where('recipient_id', '=', userId)
      .orderBy('id')
      .execute(),
  };
}

async function exportModeration(
  db: Database,
  userId: string,
): ExportPart<'blocks' | 'reports' | 'moderationActions'> {
  return {
    blocks: await db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blocked_id')
      .select(['users.id as userId', 'nickname'])
      .where('blocker_id', '=', userId)
      .orderBy('blocks.id')
      .execute(),
    reports: await db
      .selectFrom('reports')
      .leftJoin('content', 'content.id', 'reports.content_id')
      .select([
        sql<string>`coalesce(content.kind::text, 'user')`.as('targetType'),
        'target_id as targetId',
        'reason',
        'note',
        formatTimestamp('reports.created_at').as('createdAt'),
      ])
      .where('reporter_id', '=', userId)
      .orderBy('reports.created_at')
      .execute(),
    // A dismissal would tell the member that they were reported.
    moderationActions: await db
      .selectFrom('moderation_log')
      .select([
        'action',
        'target_type as targetType',
        'target_id as targetId',
        'reason',
        formatTimestamp('created_at').as('createdAt'),
      ])
      .where('affected_user_id', '=', userId)
      .where('action', 'not in', ['dismiss', 'dismissReporter'])
      .orderBy('created_at')
      .execute(),
  };
}

/** Reads all of the member's data from one snapshot of the database. */
export function exportData(services: Services, userId: string): Promise<DataExport> {
  return services.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => ({
      exportedAt: services.clock.now().toISOString(),
      ...(await exportIdentity(db, userId)),
      ...(await exportContent(db, userId)),
      ...(await exportActivity(db, userId)),
      ...(await exportModeration(db, userId)),
    }));
}
