import type { Author } from '@atobanashi/contract/core/content';
import { ApiError } from '@atobanashi/contract/core/errors';
import { createSigner, createVerifier } from 'fast-jwt';
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from './clock';
import { createBatcher } from './database/batching';
import { defineCompiledQuery } from './database/compiled-query';
import type { UserRole, UserStatus } from './database/schema.generated';
import type { Transaction } from './database/transaction';
import type { Dependencies } from './services';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from './users';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** The caller of a request. `profile`, `role` and `status` are null until the account has a profile. */
export interface Viewer {
  /** The id of both the account and its user. */
  id: string;
  sessionId: string;
  profile: Author | null;
  role: UserRole | null;
  status: UserStatus | null;
}

interface TokenClaims {
  accountId: string;
  sessionId: string;
}

export interface Sessions {
  /** Creates a session and returns its token. */
  createToken(transaction: Transaction, accountId: string, role: UserRole): Promise<string>;
  /** Checks the signature of `token` and returns its claims. */
  verifyToken(token: string): TokenClaims;
  /** Reads the session, role and status from the database, so that a change acts at once. */
  loadViewer(claims: TokenClaims): Promise<Viewer>;
}

interface SessionRow extends AuthorRow {
  id: string;
  account_id: string;
  expires_at: Date;
  role: UserRole | null;
  status: UserStatus | null;
}

const fetchSessionRows = defineCompiledQuery<{ ids: readonly string[] }, SessionRow>(
  (getParameter, db) =>
    db
      .selectFrom('sessions')
      .leftJoin('users', 'users.id', 'sessions.account_id')
      .select(['sessions.id', 'sessions.account_id', 'sessions.expires_at'])
      .select(['users.role', 'users.status', ...AUTHOR_COLUMNS])
      // A subquery hides the array's length from the planner, which would otherwise plan each call.
      .where(
        sql<boolean>`sessions.id = ANY (ARRAY(SELECT unnest(${getParameter('ids')}::uuid[])))`,
      ),
);

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', "The token's account was deleted");
}

export function createSessions({ config, db, clock }: Dependencies): Sessions {
  const signJwt = createSigner({ key: config.jwtSecret, algorithm: 'HS256' });
  const verifyJwt = createVerifier({ key: config.jwtSecret, algorithms: ['HS256'] });

  const loadSessionRow = createBatcher(async (ids: readonly string[]) => {
    const rows = await fetchSessionRows(db, { ids });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.map((id) => rowsById.get(id));
  });

  /** A client keeps its drafts after an expiry and erases them after a deletion, so the codes differ. */
  async function createEndedSessionError(accountId: string): Promise<ApiError> {
    const user = await db
      .selectFrom('users')
      .select('status')
      .where('id', '=', accountId)
      .executeTakeFirst();
    return user?.status === 'deleted'
      ? createAccountDeletedError()
      : new ApiError('unauthorized', 'The session has expired or was revoked');
  }

  return {
    async createToken(transaction, accountId, role) {
      const session = await transaction.db
        .insertInto('sessions')
        .values({
          account_id: accountId,
          expires_at: addMilliseconds(transaction.now, SESSION_LIFETIME_MS),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      return signJwt({ uid: accountId, sid: session.id, role });
    },

    verifyToken(token) {
      try {
        const { uid, sid } = verifyJwt(token) as { uid: string; sid: string };
        return { accountId: uid, sessionId: sid };
      } catch {
        throw new ApiError('unauthorized', 'The bearer token is missing or invalid');
      }
    },

    async loadViewer({ accountId, sessionId }) {
      const now = clock.now();
      const row = await loadSessionRow(sessionId);
      if (!row || row.expires_at <= now) throw await createEndedSessionError(accountId);

      const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
      // Extending at most daily keeps reads free of writes.
      if (expiresAt.getTime() - row.expires_at.getTime() >= DAY_MS) {
        await db
          .updateTable('sessions')
          .set({ expires_at: expiresAt })
          .where('id', '=', sessionId)
          .execute();
      }
      return {
        id: row.account_id,
        sessionId,
        profile: toAuthor(row),
        role: row.role,
        status: row.status,
      };
    },
  };
}
