import type { Database } from '../../core/database/database';
import { AUTHOR_COLUMNS } from '../../core/users';

/** Records the author of a spot that loses its attribution on its reports, so that they cannot be evaded. */
export async function recordFormerAuthor(
  db: Database,
  spotId: string,
  authorId: string,
): Promise<void> {
  await db
    .updateTable('reports')
    .set({ former_author_id: authorId })
    .where('target_id', '=', spotId)
    .where('reported_text', 'is not', null)
    .execute();
}

/** Fills in the author of each of `rows` that lost its attribution after a report. */
export async function addFormerAuthors<Row extends { id: string; author_id: string | null }>(
  db: Database,
  rows: Row[],
): Promise<Row[]> {
  const unattributedIds = rows.filter((row) => row.author_id === null).map((row) => row.id);
  if (unattributedIds.length === 0) return rows;
  const authors = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.former_author_id')
    .select([...AUTHOR_COLUMNS, 'users.status as user_status', 'reports.target_id as id'])
    .distinct()
    .where((eb) => eb('reports.target_id', '=', eb.fn.any(eb.val(unattributedIds))))
    .execute();
  return rows.map((row) => ({ ...row, ...authors.find(({ id }) => id === row.id) }));
}
