import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { addMilliseconds, DAY_MS } from '../../core/clock';
import type { Transaction } from '../../core/database/transaction';
import type { Job } from '../../core/jobs';
import { createKeyedHash } from '../../core/keyed-hash';
import { createAccountDeletedError } from '../../core/sessions';

const RETENTION_MS = 365 * DAY_MS;

async function hashAccountEmail(
  { db }: Transaction,
  secret: string,
  accountId: string,
): Promise<string> {
  const { email } = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(createAccountDeletedError);
  return createKeyedHash(secret, 'suspendedEmail', email);
}

/** Makes the suspension of an account that is being deleted apply to its address. */
export async function retainSuspension(
  transaction: Transaction,
  secret: string,
  { accountId, reason }: { accountId: string; reason: ReportReason },
): Promise<void> {
  await transaction.db
    .insertInto('retained_suspensions')
    .values({
      email_hash: await hashAccountEmail(transaction, secret, accountId),
      reason,
      expires_at: addMilliseconds(transaction.now, RETENTION_MS),
    })
    .execute();
}

/** Deletes the retained suspension of the account's address. Returns its reason if it still applies. */
export async function takeRetainedSuspension(
  transaction: Transaction,
  secret: string,
  accountId: string,
): Promise<ReportReason | null> {
  const suspension = await transaction.db
    .deleteFrom('retained_suspensions')
    .where('email_hash', '=', await hashAccountEmail(transaction, secret, accountId))
    .returning(['reason', 'expires_at'])
    .executeTakeFirst();
  return suspension && suspension.expires_at > transaction.now ? suspension.reason : null;
}

export const purgeRetainedSuspensionsJob: Job = {
  name: 'purgeRetainedSuspensions',
  schedule: '29 * * * *',
  async run({ db, clock }) {
    await db.deleteFrom('retained_suspensions').where('expires_at', '<=', clock.now()).execute();
  },
};
