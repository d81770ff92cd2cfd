import { isDeepStrictEqual } from 'node:util';
import { isWithinEditWindow } from '@atobanashi/contract/core/content';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { Transaction } from '../database/transaction';
import { flagContent } from '../moderation/flags';
import { notifyContentChanged } from './events';
import { lockOwnContent, type LockedContent, type OwnContentKey } from './ownership';
import { toTextColumns, type ContentText } from './rows';
import { writeSearchDocument } from './search-document';

/** Locks the viewer's own post. Rejects once its edit window has closed. */
export async function lockEditablePost(
  transaction: Transaction,
  key: OwnContentKey,
): Promise<LockedContent> {
  const post = await lockOwnContent(transaction, key);
  if (!isWithinEditWindow(post.created_at, transaction.now)) {
    throw new ApiError(
      'edit_window_closed',
      'A post can be edited for 24 hours after its creation',
    );
  }
  return post;
}

export function hasChanges<Post extends object>(post: Post, changes: Partial<Post>): boolean {
  return !isDeepStrictEqual({ ...post, ...changes }, post);
}

/** Applies `changes` to the text of `post` and marks it as edited. Its status stays. */
export async function writePostEdit(
  transaction: Transaction,
  post: LockedContent,
  changes: Partial<ContentText>,
): Promise<void> {
  const text = { title: changes.title ?? post.title, body: changes.body ?? post.body };
  const edited = await transaction.db
    .updateTable('content')
    .set((eb) => ({
      ...toTextColumns(text),
      edited_at: transaction.now,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', post.id)
    .returning(['id', 'version', 'author_id'])
    .executeTakeFirstOrThrow();
  await writeSearchDocument(transaction, { ...post, ...text });
  if (post.status === 'visible') notifyContentChanged(transaction, 'contentChanged', edited);
  // Unchanged text must not raise a flag that a moderator has already dismissed.
  if (text.title !== post.title || text.body !== post.body)
    await flagContent(transaction, { ...post, ...text });
}
