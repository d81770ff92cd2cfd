import type { TalkLibrary } from '@atobanashi/contract/features/talk';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';

export function loadRevision(db: Database): Promise<{ revision: string }> {
  return db.selectFrom('talk_revision').select('revision').executeTakeFirstOrThrow();
}

export async function loadLibrary(db: Database): Promise<TalkLibrary> {
  // Read first: a concurrent edit then leaves the client an old revision, and it downloads again.
  const { revision } = await loadRevision(db);
  const genres = await db
    .selectFrom('talk_genres')
    .select(['id', 'name', 'name_en as nameEn', 'icon'])
    .select(sql<number>`row_number() OVER (ORDER BY position, id)::integer`.as('order'))
    .orderBy('order')
    .execute();
  const topics = await db
    .selectFrom('talk_topics')
    .select(['id', 'genre_id as genreId', 'text', 'text_en as textEn'])
    .select(
      sql<number>`row_number() OVER (PARTITION BY genre_id ORDER BY position, id)::integer`.as(
        'order',
      ),
    )
    .orderBy('genre_id')
    .orderBy('order')
    .execute();
  return { revision, genres, topics };
}

interface Move {
  table: 'talk_genres' | 'talk_topics';
  id: string;
  /** The rows that `id` is ordered among, in their current order. They may include `id`. */
  siblings: { id: string }[];
  /** The new position, from 1. Undefined means last. */
  order: number | undefined;
}

export async function moveRow(db: Database, { table, id, siblings, order }: Move): Promise<void> {
  const otherIds = siblings.map((sibling) => sibling.id).filter((otherId) => otherId !== id);
  const orderedIds = otherIds.toSpliced(order === undefined ? otherIds.length : order - 1, 0, id);
  await sql`
    UPDATE ${sql.table(table)} AS target SET position = ordered.position
    FROM unnest(${orderedIds}::bigint[]) WITH ORDINALITY AS ordered (id, position)
    WHERE target.id = ordered.id AND target.position <> ordered.position
  `.execute(db);
}
