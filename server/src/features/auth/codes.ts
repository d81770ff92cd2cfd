import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@atobanashi/contract/features/auth';
import { addMilliseconds, MINUTE_MS } from '../../core/clock';
import { acquireLock } from '../../core/database/database';
import type { Transaction } from '../../core/database/transaction';
import { createKeyedHash } from '../../core/keyed-hash';
import { assertWithinQuota, getQuotaDelaySeconds, recordQuotaUsage } from '../../core/quotas';
import { createSignInQuotas, type SignInQuotas } from './quotas';

const SHORT_DIGIT_COUNT = 6;
const LONG_DIGIT_COUNT = 12;

/** Who asks for or submits a code, as keyed hashes: neither address is stored. */
interface Requester {
  emailHash: string;
  quotas: SignInQuotas;
  hashCode(code: string): string;
}

function hashEmail(secret: string, email: string): string {
  return createKeyedHash(secret, 'codeEmail', email);
}

export async function deleteCodes(
  { db }: Transaction,
  secret: string,
  email: string,
): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('email_hash', '=', hashEmail(secret, email)).execute();
}

export function identifyRequester(secret: string, email: string, ipAddress: string): Requester {
  return {
    emailHash: hashEmail(secret, email),
    quotas: createSignInQuotas(secret, email, ipAddress),
    hashCode: (code) => createKeyedHash(secret, 'code', email, code),
  };
}

/** An address under a guessing attack gets longer codes instead of a lockout. */
async function getRequiredDigitCount(
  transaction: Transaction,
  { quotas }: Requester,
): Promise<number> {
  const delaySeconds = await getQuotaDelaySeconds(transaction, quotas.emailFailures);
  return delaySeconds > 0 ? LONG_DIGIT_COUNT : SHORT_DIGIT_COUNT;
}

function listUsableCodes(
  { db, now }: Transaction,
  { emailHash }: Requester,
  digitCount: number,
): Promise<{ id: string; code_hash: string }[]> {
  return db
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash'])
    .where('email_hash', '=', emailHash)
    .where('digit_count', '>=', digitCount)
    .where('expires_at', '>', now)
    .execute();
}

/** Stores a new code. `refundableUsageIds` are the quota usages to delete if its mail fails. */
export async function issueCode(
  transaction: Transaction,
  requester: Requester,
): Promise<{ code: string; refundableUsageIds: string[] }> {
  const { db, now } = transaction;
  const { emailHash, quotas } = requester;
  await acquireLock(db, emailHash);
  await acquireLock(db, quotas.networkSends.key);
  await assertWithinQuota(transaction, quotas.pairSends);
  await assertWithinQuota(transaction, quotas.networkSends);

  const digitCount = await getRequiredDigitCount(transaction, requester);
  const usableCodes = await listUsableCodes(transaction, requester, digitCount);
  // Any client can exhaust this quota, so it applies only while the member has a code to use.
  if (usableCodes.length > 0) await assertWithinQuota(transaction, quotas.emailSends);

  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  await db
    .insertInto('sign_in_codes')
    .values({
      email_hash: emailHash,
      code_hash: requester.hashCode(code),
      digit_count: digitCount,
      expires_at: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    })
    .execute();
  await recordQuotaUsage(transaction, [quotas.networkSends, quotas.emailSends]);
  return { code, refundableUsageIds: await recordQuotaUsage(transaction, [quotas.pairSends]) };
}

/** Consumes `code` and returns true, or counts a failure and returns false. Commit in both cases. */
export async function redeemCode(
  transaction: Transaction,
  requester: Requester,
  code: string,
): Promise<boolean> {
  const { emailHash, quotas } = requester;
  await acquireLock(transaction.db, emailHash);
  await acquireLock(transaction.db, quotas.networkFailures.key);
  await assertWithinQuota(transaction, quotas.pairFailures);
  await assertWithinQuota(transaction, quotas.networkFailures);

  const digitCount = await getRequiredDigitCount(transaction, requester);
  const usableCodes = await listUsableCodes(transaction, requester, digitCount);
  const codeHash = requester.hashCode(code);
  const match = usableCodes.find((usableCode) => usableCode.code_hash === codeHash);
  if (!match) {
    await recordQuotaUsage(transaction, [
      quotas.pairFailures,
      quotas.emailFailures,
      quotas.networkFailures,
    ]);
    return false;
  }
  await transaction.db.deleteFrom('sign_in_codes').where('id', '=', match.id).execute();
  return true;
}
