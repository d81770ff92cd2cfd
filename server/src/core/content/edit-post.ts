import { isWithinEditWindow } from '@atobanashi/contract/core/content';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { Transaction } from '../database/transaction';
import { notifyContentChanged } from './events';
import { lockOwnContent, type OwnContentKey } from './ownership';
import { toTextColumns, type ContentText } from './rows';

/** Applies `changes` to the viewer's own post and marks it as edited. Its status stays. */
export async function editOwnPost(
  transaction: Transaction,
  key: OwnContentKey,
  changes: Partial<ContentText>,
): Promise<void> {
  const post = await lockOwnContent(transaction, key);
  if (!isWithinEditWindow(post.created_at, transaction.now)) {
    throw new ApiError(
      'edit_window_closed',
      'A post can be edited for 24 hours after its creation',
    );
  }
  const edited = await transaction.db
    .updateTable('content')
    .set((eb) => ({
      ...toTextColumns({ title: changes.title ?? post.title, body: changes.body ?? post.body }),
      edited_at: transaction.now,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', post.id)
    .returning(['id', 'version', 'author_id'])
    .executeTakeFirstOrThrow();
  if (post.status === 'visible') notifyContentChanged(transaction, 'contentChanged', edited);
}
