import type { ContentKind, ContentStatus } from '@atobanashi/contract/core/content';
import { runTransaction, type Transaction } from '../database/transaction';
import { notifyAffectedInboxes } from '../inbox';
import type { Services } from '../services';
import { notifyContentChanged, notifyRepliesChanged } from './events';
import { clearHelpfulMark } from './helpful-mark';
import { lockOwnContent, type LockedContent, type OwnContentKey } from './ownership';
import { toTextColumns } from './rows';

/** The tables that share the key of `content`. Deleting content deletes its row there. */
const DETAIL_TABLE_BY_KIND: Partial<Record<ContentKind, 'experiences' | 'spots' | 'questions'>> = {
  experience: 'experiences',
  spot: 'spots',
  question: 'questions',
};

const ERASED_COLUMNS = { ...toTextColumns({ body: '' }), request_hash: null };

async function updateParentThread(
  transaction: Transaction,
  child: LockedContent,
  status: ContentStatus,
): Promise<void> {
  const countChange = Number(status === 'visible') - Number(child.status === 'visible');
  const thread = await transaction.db
    .updateTable('content')
    .set((eb) => ({
      reply_count: eb('reply_count', '+', countChange),
      reply_version: eb('reply_version', '+', 1),
    }))
    .where('id', '=', child.parent_id)
    .returning(['id', 'reply_count', 'reply_version', 'status'])
    .executeTakeFirstOrThrow();
  if (thread.status === 'visible')
    notifyRepliesChanged(transaction, thread, child.author_id ?? undefined);
}

/** The one way to hide, restore or delete content. Deletion erases the text and is final. */
export async function changeContentStatus(
  transaction: Transaction,
  content: LockedContent,
  status: ContentStatus,
): Promise<void> {
  if (content.status === status || content.status === 'deleted') return;
  const { db } = transaction;
  const changed = await db
    .updateTable('content')
    .set((eb) => ({
      status,
      version: eb('version', '+', 1),
      ...(status === 'deleted' && ERASED_COLUMNS),
    }))
    .where('id', '=', content.id)
    .returning(['id', 'version', 'author_id'])
    .executeTakeFirstOrThrow();

  const detailTable = DETAIL_TABLE_BY_KIND[content.kind];
  if (status === 'deleted' && detailTable)
    await db.deleteFrom(detailTable).where('id', '=', content.id).execute();
  if (content.parent_id !== null) await updateParentThread(transaction, content, status);
  if (content.kind === 'reply' && status !== 'visible')
    await clearHelpfulMark(transaction, content);
  await notifyAffectedInboxes(transaction, content);
  notifyContentChanged(
    transaction,
    status === 'visible' ? 'contentChanged' : 'contentRemoved',
    changed,
  );
}

export function deleteOwnContent(services: Services, key: OwnContentKey): Promise<void> {
  return runTransaction(services, async (transaction) => {
    await changeContentStatus(transaction, await lockOwnContent(transaction, key), 'deleted');
  });
}
