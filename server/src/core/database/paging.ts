import { PAGE_SIZE, type Page } from '@atobanashi/contract/core/paging';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

/** The cursor before the first page of a descending list. */
export const MAX_BIGINT = '9223372036854775807';

interface PageOptions<Column, Row, Item> {
  /** A unique bigint column. Its value in the last row is the next cursor. */
  orderBy: Column;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  toItem(row: Row): Item;
}

/** Pages by key instead of offset, so that inserts shift nothing and deep pages cost no more. */
export async function fetchPage<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { orderBy, direction, cursor, toItem }: PageOptions<StringReference<Schema, Table>, Row, Item>,
): Promise<Page<Item>> {
  const column = sql.ref<string>(orderBy);
  const remaining =
    cursor === undefined ? query : query.where(column, direction === 'asc' ? '>' : '<', cursor);
  const rows = (await remaining
    .select(column.as('cursor'))
    .orderBy(column, direction)
    // With a bound LIMIT, PostgreSQL would plan the prepared statement again on each call.
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute()) as (Row & { cursor: string })[];
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return { items: pageRows.map(toItem), nextCursor: lastRow?.cursor ?? null };
}
