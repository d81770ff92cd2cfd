import type { User } from '@atobanashi/contract/features/profiles';
import type { Database } from '../../core/database/database';
import { createNotFoundError } from '../../core/http/errors';
import { AUTHOR_COLUMNS, toAuthor } from '../../core/users';

/** Returns the user as they see themselves, or null if the account has no profile. */
export async function findUser(db: Database, id: string): Promise<User | null> {
  const row = await db
    .selectFrom('users')
    .select([
      ...AUTHOR_COLUMNS,
      'role',
      'status',
      'suspension_reason',
      'age_confirmed_at',
      'created_at',
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  const author = row && toAuthor(row);
  if (!row || !author) return null;
  return {
    ...author,
    role: row.role,
    status: row.status,
    suspensionReason: row.suspension_reason ?? undefined,
    ageConfirmedAt: row.age_confirmed_at.toISOString(),
    createdAt: row.created_at.toISOString(),
  };
}

export async function getUser(db: Database, id: string): Promise<User> {
  const user = await findUser(db, id);
  if (!user) throw createNotFoundError();
  return user;
}
