import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { getConnectionOptions } from './connection';

const STATEMENT_TIMEOUT_MS = 10_000;
// Bounds PostgreSQL's memory if a query's text varies with its input.
const MAX_PREPARED_STATEMENTS = 1000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unreachable, overloaded or timed out', { cause });
  }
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

/** Returns a pool that names each statement, so that PostgreSQL plans it once a connection. */
export function createPreparingPool(databaseUrl: string, poolSize: number): PostgresPool {
  const pool = createPool(databaseUrl, {
    max: poolSize,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // pg applies this to the wait for a free connection too, which a short stall must not exceed.
    connectionTimeoutMillis: STATEMENT_TIMEOUT_MS,
  });

  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: getStatementName(text), text, values }).catch(rethrowQueryError);
    // The cast omits the cursor overload, which Kysely calls only for `stream()`.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    };
  }

  return { connect, end: () => pool.end() };
}
