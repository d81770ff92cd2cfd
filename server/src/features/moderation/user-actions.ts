import { randomInt } from 'node:crypto';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { foldName } from '@atobanashi/contract/core/text';
import type { Selectable, Updateable } from 'kysely';
import type { Users } from '../../core/database/schema.generated';
import type { Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import { replaceAvatar } from '../profiles/avatars';

const PLACEHOLDER_PREFIX = 'メンバー';
const PLACEHOLDER_PATTERN = new RegExp(`^${PLACEHOLDER_PREFIX}\\d{6}$`);

type LockedUser = Selectable<Users>;

/** Rejects with `not_found` for a deleted user, and for the null author of an unattributed spot. */
export function lockUser({ db }: Transaction, userId: string | null): Promise<LockedUser> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', (eb) => eb.val(userId))
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

function notifyUserChanged(transaction: Transaction, userId: string): void {
  transaction.publishNotification({
    audience: { userIds: [userId] },
    event: { type: 'userChanged' },
  });
}

/** Applies `changes` under a new version, and tells the user's open apps. */
export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await transaction.db
    .updateTable('users')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', userId)
    .execute();
  notifyUserChanged(transaction, userId);
}

/** Suspends `user` for `reason`, or lifts the suspension for null. Returns whether the status changed. */
export async function setSuspension(
  transaction: Transaction,
  user: LockedUser,
  reason: ReportReason | null,
): Promise<boolean> {
  const status = reason === null ? 'active' : 'suspended';
  if (user.status === status) return false;
  await updateUser(transaction, user.id, { status, suspension_reason: reason });
  return true;
}

async function createPlaceholderNickname(transaction: Transaction): Promise<string> {
  const nickname = `${PLACEHOLDER_PREFIX}${randomInt(100_000, 1_000_000)}`;
  const owner = await transaction.db
    .selectFrom('users')
    .select('id')
    .where('nickname_key', '=', foldName(nickname))
    .executeTakeFirst();
  return owner ? createPlaceholderNickname(transaction) : nickname;
}

/** Returns false if the nickname already is a placeholder. */
export async function resetNickname(transaction: Transaction, user: LockedUser): Promise<boolean> {
  if (PLACEHOLDER_PATTERN.test(user.nickname ?? '')) return false;
  const nickname = await createPlaceholderNickname(transaction);
  await updateUser(transaction, user.id, { nickname, nickname_key: foldName(nickname) });
  return true;
}

/** Returns false if there is no avatar. */
export async function resetAvatar(transaction: Transaction, user: LockedUser): Promise<boolean> {
  if (user.avatar_id === null) return false;
  await replaceAvatar(transaction, user.id, null);
  notifyUserChanged(transaction, user.id);
  return true;
}
