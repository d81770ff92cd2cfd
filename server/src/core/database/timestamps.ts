import { sql, type RawBuilder } from 'kysely';

/** Formats a `timestamptz` column as `Date.toISOString` does, so that Node need not parse it. */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
