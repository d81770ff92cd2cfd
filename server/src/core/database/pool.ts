import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import { getConnectionOptions } from './connection';

// Lets PostgreSQL report its own statement timeout, after which the connection stays usable.
const READ_TIMEOUT_MARGIN_MS = 500;
// Bounds PostgreSQL's memory if a query's text varies with its input.
const MAX_PREPARED_STATEMENTS = 1000;
// SQLSTATEs: connection exception, insufficient resources, operator intervention, a write to a
// standby during a failover, and the idle-in-transaction timeout.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|25006|25P03)/;

export type PoolConfig = Pick<
  Config,
  'databaseUrl' | 'databasePoolSize' | 'databaseQueueSize' | 'databaseTimeoutMs'
>;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unreachable, overloaded or timed out', { cause });
  }
}

/** Tests for pg's `query_timeout` error, which has no code. */
function isReadTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === 'Query read timeout';
}

function rethrowQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}

// An `error` event with no listener ends the process. The affected query rejects as well, and the
// pool discards the client.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({ ...getConnectionOptions(databaseUrl), ...options });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export function getTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  return {
    // pg applies this to the wait for a free connection too, which a short stall must not exceed.
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs + READ_TIMEOUT_MARGIN_MS,
    // Frees the locks of a transaction whose process is cut off from PostgreSQL.
    idle_in_transaction_session_timeout: 2 * timeoutMs,
  };
}

/** Returns a pool that names each statement, so that PostgreSQL plans it once a connection. */
export function createPreparingPool(config: PoolConfig): PostgresPool {
  const pool = createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    ...getTimeoutOptions(config.databaseTimeoutMs),
  });

  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    if (pool.waitingCount >= config.databaseQueueSize)
      throw new DatabaseUnavailableError(new Error('DATABASE_QUEUE_SIZE queries are waiting'));
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    function handleQueryError(error: unknown): never {
      // The connection still awaits the response, so a ROLLBACK or the next caller would wait too.
      if (isReadTimeout(error)) void client.end();
      rethrowQueryError(error);
    }
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: getStatementName(text), text, values }).catch(handleQueryError);
    // The cast omits the cursor overload, which Kysely calls only for `stream()`.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    };
  }

  return { connect, end: () => pool.end() };
}
