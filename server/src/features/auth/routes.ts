import { ApiError } from '@atobanashi/contract/core/errors';
import { authEndpoints as endpoints } from '@atobanashi/contract/features/auth';
import { runTransaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { findUser } from '../profiles/queries';
import { createCodeMail } from './code-mail';
import { identifyRequester, issueCode, redeemCode } from './codes';

export function registerAuthRoutes(context: RouteContext): void {
  const { addRoute, config, db, log, mailer, sessions } = context;

  // Reads no account, so neither the response nor its timing can reveal one.
  addRoute(endpoints.sendCode, async ({ input: { email, locale = 'ja' }, request }) => {
    const requester = identifyRequester(config.jwtSecret, email, request.ip);
    const { code, refundableUsageIds } = await runTransaction(context, (transaction) =>
      issueCode(transaction, requester),
    );
    try {
      await mailer.sendMail(createCodeMail(email, code, locale));
    } catch (error) {
      log.error({ err: error }, 'SMTP delivery of a sign-in code failed');
      await db.deleteFrom('quota_usages').where('id', 'in', refundableUsageIds).execute();
      throw new ApiError('unavailable', 'Sign-in unavailable, try again');
    }
  });

  addRoute(endpoints.verifyCode, async ({ input: { email, code }, request }) => {
    const requester = identifyRequester(config.jwtSecret, email, request.ip);
    const session = await runTransaction(context, async (transaction) => {
      if (!(await redeemCode(transaction, requester, code))) return undefined;
      const account = await transaction.db
        .insertInto('accounts')
        .values({ email, created_at: transaction.now })
        // DO NOTHING would return no row for an existing account.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      const user = await findUser(transaction.db, account.id);
      const token = await sessions.createToken(transaction, account.id, user?.role ?? 'member');
      return { token, user };
    });
    if (!session) throw new ApiError('code_invalid', 'Code invalid or expired');
    return session;
  });

  addRoute(endpoints.signOut, async ({ viewer }) => {
    await db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
    context.publishNotification({ userId: viewer.id, revokedSessionId: viewer.sessionId });
  });
}
