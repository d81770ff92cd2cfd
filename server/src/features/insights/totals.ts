import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../core/clock';
import { acquireLock, type Database } from '../../core/database/database';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import { ALL_PARTNERS, METRIC_WEIGHTS } from './metrics';

const WINDOW_MS = 365 * DAY_MS;
const BATCH_SIZE = 500;
const COUNTED_COLUMNS = [
  'author_id',
  'created_at',
  'app_group',
  'partner_gender',
  'partner_age_band',
  'satisfaction',
  'outcome',
  'trouble_tags',
] as const;

/** Returns one author id for each queue entry and each counted post before `windowStart`, in batches. */
async function findStaleAuthorIds(db: Database, windowStart: Date): Promise<string[]> {
  const { rows } = await sql<{ author_id: string }>`
    (SELECT author_id FROM recount_queue ORDER BY author_id LIMIT ${sql.lit(BATCH_SIZE)})
    UNION ALL
    (SELECT author_id FROM counted_experiences WHERE created_at < ${windowStart}
     ORDER BY created_at LIMIT ${sql.lit(BATCH_SIZE)})
  `.execute(db);
  return rows.map((row) => row.author_id);
}

/** Adds the counted weights of `authorIds`, times `sign`, to the totals of every narrowing. */
async function addWeights(db: Database, authorIds: string[], sign: 1 | -1): Promise<void> {
  await sql`
    WITH authors AS MATERIALIZED (
      SELECT partner_gender, partner_age_band, app_group,
        ARRAY[${sql.join(Object.values(METRIC_WEIGHTS))}] AS weights
      FROM counted_experiences WHERE author_id = ANY (${authorIds})
      GROUP BY author_id, app_group, CUBE (partner_gender, partner_age_band)
    )
    INSERT INTO app_totals (partner_gender, partner_age_band, app_group, metric, weight)
    SELECT coalesce(partner_gender::text, ${ALL_PARTNERS}), coalesce(partner_age_band::text, ${ALL_PARTNERS}),
      app_group, metric, ${sign} * sum(weights[metric_index])
    FROM authors, unnest(${Object.keys(METRIC_WEIGHTS)}::text[]) WITH ORDINALITY AS metrics (metric, metric_index)
    WHERE weights[metric_index] > 0
    GROUP BY partner_gender, partner_age_band, app_group, metric
    ON CONFLICT (partner_gender, partner_age_band, app_group, metric)
    DO UPDATE SET weight = app_totals.weight + excluded.weight
  `.execute(db);
}

async function recountAuthors(db: Database, authorIds: string[], windowStart: Date): Promise<void> {
  const isRecounted = sql<boolean>`author_id = ANY (${authorIds})`;
  // Dequeues before reading the posts, so that a write that commits in between stays queued.
  await db.deleteFrom('recount_queue').where(isRecounted).execute();
  await addWeights(db, authorIds, -1);
  await db.deleteFrom('counted_experiences').where(isRecounted).execute();
  await db
    .insertInto('counted_experiences')
    .columns(COUNTED_COLUMNS)
    .expression(
      db
        .selectFrom('content')
        .innerJoin('experiences', 'experiences.id', 'content.id')
        .select(COUNTED_COLUMNS)
        .where(isRecounted)
        .where('kind', '=', 'experience')
        .where('status', '=', 'visible')
        .where('created_at', '>=', windowStart),
    )
    .execute();
  await addWeights(db, authorIds, 1);
}

/** Brings `app_totals` up to date. The cost depends on the changed authors' posts alone. */
export async function refreshAppTotals({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const windowStart = addMilliseconds(clock.now(), -WINDOW_MS);
  let hasMoreAuthors = true;
  while (hasMoreAuthors) {
    const authorIds = await findStaleAuthorIds(db, windowStart);
    if (authorIds.length === 0) return;
    await db.transaction().execute(async (transaction) => {
      await acquireLock(transaction, 'app_totals');
      await recountAuthors(transaction, authorIds, windowStart);
    });
    hasMoreAuthors = authorIds.length >= BATCH_SIZE;
  }
}

/** Limits the backlog that a request finds after an idle period to one minute of writes. */
export const refreshAppTotalsJob: Job = {
  name: 'refreshAppTotals',
  schedule: '* * * * *',
  run: refreshAppTotals,
};
