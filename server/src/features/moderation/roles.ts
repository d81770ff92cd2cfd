import { SetupError } from '../../core/config';
import type { UserRole } from '../../core/database/schema.generated';
import type { Transaction } from '../../core/database/transaction';
import { recordModerationAction } from '../../core/moderation/log';
import { lockUser, updateUser } from './user-actions';

/** Gives `role` to the member whose normalised address is `email`. */
export async function changeRole(
  transaction: Transaction,
  email: string,
  role: UserRole,
): Promise<void> {
  const member = await transaction.db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .select('users.id')
    .where('accounts.email', '=', email)
    .executeTakeFirst();
  if (!member)
    throw new SetupError(`No member has the address ${email}. Sign in and create a profile first.`);
  const user = await lockUser(transaction, member.id);
  if (user.role === role) return;
  await updateUser(transaction, user.id, { role });
  await recordModerationAction(transaction, {
    moderatorId: null,
    action: role === 'moderator' ? 'grantModerator' : 'revokeModerator',
    targetType: 'user',
    targetId: user.id,
    affectedUserId: user.id,
  });
}
