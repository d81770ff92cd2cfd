import type { Job } from '../../core/jobs';

/** Deletes expired codes, quota usages and sessions, and accounts that never created a profile. */
export const purgeExpiredRowsJob: Job = {
  name: 'purgeExpiredRows',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    for (const table of ['sign_in_codes', 'quota_usages', 'sessions'] as const) {
      await db.deleteFrom(table).where('expires_at', '<=', clock.now()).execute();
    }
    await db
      .deleteFrom('accounts')
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(selectFrom('users').select('users.id').whereRef('users.id', '=', 'accounts.id')),
        ),
      )
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('sessions').select('sessions.id').whereRef('account_id', '=', 'accounts.id'),
          ),
        ),
      )
      .execute();
  },
};
