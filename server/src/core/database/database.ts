import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createPreparingPool, type PoolConfig } from './pool';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

export function createDatabase(config: PoolConfig): Database {
  const pool = createPreparingPool(config);
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }) });
}

/** Blocks until no other transaction holds `key`, and holds it until this transaction ends. */
export async function acquireLock(db: Database, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
