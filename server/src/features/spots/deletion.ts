import { notifyContentChanged } from '../../core/content/events';
import { lockOwnContent, selectContentForUpdate } from '../../core/content/ownership';
import { changeContentStatus } from '../../core/content/status';
import type { Transaction } from '../../core/database/transaction';
import { recordFormerAuthor } from '../moderation/former-authors';

async function removeAttribution(
  transaction: Transaction,
  spotId: string,
  authorId: string,
): Promise<void> {
  await recordFormerAuthor(transaction.db, spotId, authorId);
  const changed = await transaction.db
    .updateTable('content')
    .set((eb) => ({
      author_id: null,
      idempotency_key: null,
      request_hash: null,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', spotId)
    .returning(['id', 'version', 'author_id', 'status'])
    .executeTakeFirstOrThrow();
  if (changed.status === 'visible') notifyContentChanged(transaction, 'contentChanged', changed);
}

/**
 * Deletes a spot and its author's comments on it. If others have commented, the spot stays without
 * an author instead. Throws unless `authorId` added the spot and it is not deleted.
 */
export async function deleteOwnSpot(
  transaction: Transaction,
  authorId: string,
  spotId: string,
): Promise<void> {
  // Comments are locked before their spot, in the same order as by any status change of a comment.
  const ownComments = await selectContentForUpdate(transaction)
    .where('parent_id', '=', spotId)
    .where('author_id', '=', authorId)
    .execute();
  const spot = await lockOwnContent(transaction, { id: spotId, kind: 'spot', viewerId: authorId });
  for (const comment of ownComments) await changeContentStatus(transaction, comment, 'deleted');

  const otherComment = await transaction.db
    .selectFrom('content')
    .select('id')
    .where('parent_id', '=', spotId)
    .where('status', '<>', 'deleted')
    .limit(1)
    .executeTakeFirst();
  if (otherComment) await removeAttribution(transaction, spotId, authorId);
  else await changeContentStatus(transaction, spot, 'deleted');
}
