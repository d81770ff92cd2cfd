import type { PostsChoice } from '@atobanashi/contract/features/accounts';
import type { Transaction } from '../../core/database/transaction';
import { notifyQueueChanged } from '../../core/moderation/review-queue';
import { createAccountDeletedError } from '../../core/sessions';
import { deleteCodes } from '../auth/codes';
import { retainSuspension } from './retained-suspensions';

/** Reports on a user hold a copy of the nickname, and no action on a deleted user is possible. */
async function eraseReportsOnUser(transaction: Transaction, userId: string): Promise<void> {
  const { db } = transaction;
  // Deleted instead of closed, so that they count neither for nor against their reporters.
  await db
    .deleteFrom('reports')
    .where('target_id', '=', userId)
    .where('status', '=', 'open')
    .execute();
  await db
    .updateTable('reports')
    .set({ reported_text: null, note: null })
    .where('target_id', '=', userId)
    .execute();
  const { numDeletedRows } = await db
    .deleteFrom('review_queue')
    .where('target_id', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows > 0) await notifyQueueChanged(transaction);
}

/**
 * The first step of a deletion: erases the member's identity, revokes every session and queues the
 * erasure of their activity. It locks no content, so it cannot deadlock with the member's writes.
 */
export async function closeAccount(
  transaction: Transaction,
  secret: string,
  { userId, posts }: { userId: string; posts: PostsChoice },
): Promise<void> {
  const { db } = transaction;
  // FOR UPDATE conflicts with the lock that `is_deleted_user` takes for each insert by the member.
  const user = await db
    .selectFrom('users')
    .select(['status', 'suspension_reason', 'avatar_id'])
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .forUpdate()
    .executeTakeFirstOrThrow(createAccountDeletedError);
  if (user.status === 'suspended') {
    const reason = user.suspension_reason ?? 'other';
    await retainSuspension(transaction, secret, { accountId: userId, reason });
  }

  const { email } = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // Codes before the account, in the same order as a sign-in.
  await deleteCodes(transaction, secret, email);
  await db.deleteFrom('accounts').where('id', '=', userId).execute();
  await eraseReportsOnUser(transaction, userId);
  await db
    .updateTable('users')
    .set((eb) => ({
      status: 'deleted',
      role: 'member',
      nickname: null,
      nickname_key: null,
      mbti: null,
      avatar_id: null,
      suspension_reason: null,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('avatars').where('id', '=', user.avatar_id).execute();
  await db.deleteFrom('blocks').where('blocker_id', '=', userId).execute();
  await db
    .insertInto('pending_erasures')
    .values({ user_id: userId, includes_content: posts === 'delete' })
    .execute();

  transaction.publishNotification({ deletedUserId: userId });
  transaction.publishNotification({ audience: 'everyone', event: { type: 'userDeleted', userId } });
}
