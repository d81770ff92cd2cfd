import { ApiError } from '@atobanashi/contract/core/errors';
import { assertNoEditConflict } from '@atobanashi/contract/core/patch';
import type { LogAction } from '@atobanashi/contract/features/moderation';
import {
  newsEndpoints as endpoints,
  type EditableNewsItem,
  type NewsInput,
} from '@atobanashi/contract/features/news';
import type { Insertable } from 'kysely';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import { isConstraintViolation } from '../../core/database/database';
import type { NewsItems } from '../../core/database/schema.generated';
import type { RouteContext } from '../../core/http/router';
import { recordModerationAction } from '../../core/moderation/log';
import { createUrlKey, lockNews, storeArticleKeys } from './article-keys';
import { listNewsItems, loadNewsItem, toNewsItem } from './queries';

const LOG_ACTION_BY_NEW_STATUS = { published: 'publish', draft: 'unpublish' } as const;

function toColumns(item: NewsInput & { publishedAt?: string }, now: Date): Insertable<NewsItems> {
  const publishedAt = new Date(item.publishedAt ?? now);
  if (publishedAt > now)
    throw new ApiError('invalid', 'publishedAt is in the future', {
      fields: { publishedAt: 'invalid_date' },
    });
  return {
    status: item.status,
    headline: item.headline,
    summary: item.summary,
    source_name: item.sourceName,
    url: item.url,
    url_key: createUrlKey(item.url),
    published_at: publishedAt,
  };
}

function hasSameFields(
  item: EditableNewsItem,
  { publishedAt, ...fields }: Partial<EditableNewsItem>,
): boolean {
  const hasSameDate = Date.parse(publishedAt ?? item.publishedAt) === Date.parse(item.publishedAt);
  const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
  return hasSameDate && fieldNames.every((name) => fields[name] === item[name]);
}

function rethrowConstraintError(error: unknown): never {
  if (isConstraintViolation(error, 'news_items_url_key'))
    throw new ApiError('already_exists', 'Another news item has this url', {
      fields: { url: 'duplicate' },
    });
  if (isConstraintViolation(error, 'news_items_summary_check'))
    throw new ApiError('invalid', 'A published item must have a summary', {
      fields: { summary: 'too_short' },
    });
  throw error;
}

function recordAction(
  transaction: Transaction,
  moderatorId: string,
  action: LogAction,
  targetId: string,
): Promise<void> {
  return recordModerationAction(transaction, { moderatorId, action, targetType: 'news', targetId });
}

export function registerNewsRoutes(context: RouteContext): void {
  const { addRoute } = context;

  function editNews<Result>(
    applyEdit: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return runTransaction(context, async (transaction) => {
      await lockNews(transaction.db);
      return applyEdit(transaction);
    }).catch(rethrowConstraintError);
  }

  addRoute(endpoints.listNews, ({ input }) => listNewsItems(context.db, 'published', input.cursor));
  addRoute(endpoints.listEditableNews, ({ input }) =>
    listNewsItems(context.db, input.status, input.cursor),
  );
  addRoute(endpoints.getEditableNews, ({ input }) => loadNewsItem(context.db, input.id));

  addRoute(endpoints.createNews, ({ input, viewer }) =>
    editNews(async (transaction) => {
      const { db, now } = transaction;
      const columns = toColumns(input, now);
      const existingRow = await db
        .selectFrom('news_items')
        .selectAll()
        .where('url_key', '=', columns.url_key)
        .executeTakeFirst();
      if (existingRow && hasSameFields(toNewsItem(existingRow), input))
        return toNewsItem(existingRow);

      const row = await db
        .insertInto('news_items')
        .values(columns)
        .returningAll()
        .executeTakeFirstOrThrow();
      await storeArticleKeys(db, [row.url_key]);
      await recordAction(
        transaction,
        viewer.id,
        row.status === 'published' ? 'publish' : 'create',
        row.id,
      );
      return toNewsItem(row);
    }),
  );

  addRoute(endpoints.updateNews, ({ input: { expected, ...input }, viewer }) =>
    editNews(async (transaction) => {
      const { db, now } = transaction;
      const item = await loadNewsItem(db, input.id);
      assertNoEditConflict(item, input, expected);
      if (hasSameFields(item, input)) return item;

      const row = await db
        .updateTable('news_items')
        .set(toColumns({ ...item, ...input }, now))
        .where('id', '=', item.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await storeArticleKeys(db, [row.url_key]);
      const action = row.status === item.status ? 'edit' : LOG_ACTION_BY_NEW_STATUS[row.status];
      await recordAction(transaction, viewer.id, action, row.id);
      return toNewsItem(row);
    }),
  );

  addRoute(endpoints.deleteNews, ({ input, viewer }) =>
    editNews(async (transaction) => {
      const row = await transaction.db
        .deleteFrom('news_items')
        .where('id', '=', input.id)
        .returning('id')
        .executeTakeFirst();
      if (row) await recordAction(transaction, viewer.id, 'delete', row.id);
    }),
  );
}
