import { PAGE_SIZE, type Page } from '@atobanashi/contract/core/paging';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import type { Operand } from './compiled-query';

/** The cursor before the first page of a descending list. */
export const MAX_BIGINT = '9223372036854775807';

interface PagePosition<Column> {
  /** A unique bigint column. Its value in the last row is the next cursor. */
  orderBy: Column;
  direction: 'asc' | 'desc';
  cursor: Operand<string> | undefined;
}

export type PageRow<Row> = Row & { cursor: string };

/**
 * Selects one page and one more row. Pages by key instead of offset, so that inserts shift nothing
 * and deep pages cost no more.
 */
export function selectPageRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { orderBy, direction, cursor }: PagePosition<StringReference<Schema, Table>>,
): SelectQueryBuilder<Schema, Table, PageRow<Row>> {
  const column = sql.ref<string>(orderBy);
  // PostgreSQL would plan the prepared statement again on each call if it could see the cursor's
  // value, or if the LIMIT were a parameter.
  const bound = sql<string>`(SELECT ${cursor}::bigint)`;
  const remaining =
    cursor === undefined ? query : query.where(column, direction === 'asc' ? '>' : '<', bound);
  return remaining
    .select(column.as('cursor'))
    .orderBy(column, direction)
    .limit(sql.lit(PAGE_SIZE + 1))
    .$castTo<PageRow<Row>>();
}

export function toPage<Row, Item>(rows: PageRow<Row>[], toItem: (row: Row) => Item): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return { items: pageRows.map(toItem), nextCursor: lastRow?.cursor ?? null };
}

export async function fetchPage<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  options: PagePosition<StringReference<Schema, Table>> & { toItem(row: Row): Item },
): Promise<Page<Item>> {
  const rows = (await selectPageRows(query, options).execute()) as PageRow<Row>[];
  return toPage(rows, options.toItem);
}
