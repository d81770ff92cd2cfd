import { sql } from 'kysely';
import { HOUR_MS } from '../../core/clock';
import { acquireLock } from '../../core/database/database';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import type { Job } from '../../core/jobs';
import type { Mail } from '../../core/mail/mailer';
import { IS_ACTIVE_MODERATOR, OVERDUE_HOURS } from '../../core/moderation/review-queue';
import { getQuotaDelaySeconds, recordQuotaUsage, type Quota } from '../../core/quotas';
import type { Services } from '../../core/services';

const DIGEST_QUOTA: Quota = { key: 'moderationDigest', maxCount: 1, windowMs: HOUR_MS };
const OVERDUE_AT = sql<Date>`opened_at + make_interval(hours => ${OVERDUE_HOURS})`;

type QueueCounts = Record<'totalCount' | 'hiddenCount' | 'overdueCount', string>;

/** Holds counts alone, in both languages, because the server stores no one's language. */
function createDigestMail(
  to: string,
  { totalCount, hiddenCount, overdueCount }: QueueCounts,
): Mail {
  const lines = [
    `確認待ち: ${totalCount}件`,
    `自動で非表示: ${hiddenCount}件`,
    `${OVERDUE_HOURS}時間以上経過: ${overdueCount}件`,
    'アプリのマイページから「運営メニュー」を開いて、ご確認ください。',
    '',
    `Waiting for review: ${totalCount}`,
    `Hidden automatically: ${hiddenCount}`,
    `Waiting ${OVERDUE_HOURS} hours or more: ${overdueCount}`,
    'Open Moderation from My page in the app.',
  ];
  return {
    to,
    subject: '【あとばなし】確認待ちの通報があります / Reports are waiting',
    text: `${lines.join('\n')}\n`,
  };
}

async function isDigestDue(transaction: Transaction): Promise<boolean> {
  const dueRow = await transaction.db
    .selectFrom('review_queue')
    .select('id')
    .where('digest_due_at', '<=', transaction.now)
    .limit(1)
    .executeTakeFirst();
  return dueRow !== undefined && (await getQuotaDelaySeconds(transaction, DIGEST_QUOTA)) === 0;
}

/** Returns whether the relay accepted the mail for at least one moderator. */
async function mailModerators(
  { mailer, log }: Services,
  { db, now }: Transaction,
): Promise<boolean> {
  const counts = await db
    .selectFrom('review_queue')
    .select([
      sql<string>`count(*)`.as('totalCount'),
      sql<string>`count(*) FILTER (WHERE is_auto_hidden)`.as('hiddenCount'),
      sql<string>`count(*) FILTER (WHERE ${OVERDUE_AT} <= ${now})`.as('overdueCount'),
    ])
    .executeTakeFirstOrThrow();
  const moderators = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .select('accounts.email')
    .where(IS_ACTIVE_MODERATOR)
    .execute();

  let isDelivered = false;
  for (const { email } of moderators) {
    try {
      await mailer.sendMail(createDigestMail(email, counts));
      isDelivered = true;
    } catch (error) {
      log.error({ err: error }, 'SMTP delivery of a moderation digest failed');
    }
  }
  return isDelivered;
}

/** Announces automatic hides and overdue targets. An undelivered digest stays due for the next run. */
export const sendDigestJob: Job = {
  name: 'sendModerationDigest',
  schedule: '* * * * *',
  run: (services) =>
    runTransaction(services, async (transaction) => {
      const { db, now } = transaction;
      await acquireLock(db, DIGEST_QUOTA.key);
      if (!(await isDigestDue(transaction))) return;
      // The transaction is idle while the mail is sent, which may outlast the pool's timeout.
      await sql`SET LOCAL idle_in_transaction_session_timeout = '10min'`.execute(db);
      if (!(await mailModerators(services, transaction))) return;
      await recordQuotaUsage(transaction, [DIGEST_QUOTA]);
      await db
        .updateTable('review_queue')
        // A target that was announced as hidden is announced once more when it becomes overdue.
        .set({ digest_due_at: sql`CASE WHEN ${OVERDUE_AT} > ${now} THEN ${OVERDUE_AT} END` })
        .where('digest_due_at', '<=', now)
        .execute();
    }),
};
