import { ApiError } from '@atobanashi/contract/core/errors';
import { REACTION_KINDS } from '@atobanashi/contract/features/experiences';
import { sql } from 'kysely';
import { selectContentForUpdate } from '../../core/content/ownership';
import { changeContentStatus } from '../../core/content/status';
import { runTransaction } from '../../core/database/transaction';
import type { Job } from '../../core/jobs';
import type { Services } from '../../core/services';
import {
  notifyReactionsChanged,
  REACTION_COLUMNS,
  toReactionState,
  type ReactionRow,
} from '../experiences/reactions';
import { deleteOwnSpot } from '../spots/deletion';

// Bounds how many counters of other members' posts one statement locks.
const BATCH_SIZE = 200;

function splitIntoBatches(rows: { id: string }[]): string[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE).map((row) => row.id),
  );
}

async function eraseReactions(services: Services, userId: string): Promise<void> {
  const experiences = await services.db
    .selectFrom('reactions')
    .select('experience_id as id')
    .distinct()
    .where('user_id', '=', userId)
    .execute();
  const decrements = REACTION_KINDS.map((kind) => {
    const counter = sql.id(`${kind}_count`);
    return sql`${counter} = ${counter} - (${sql.lit(kind)} = ANY (kinds))::integer`;
  });
  for (const ids of splitIntoBatches(experiences)) {
    // Locks in the order of ids, so that two erasures cannot deadlock.
    const { rows } = await sql<Omit<ReactionRow, 'my_reactions'> & { id: string; status: string }>`
      WITH target AS (
        SELECT id FROM experiences WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE
      ), removed AS (
        DELETE FROM reactions USING target WHERE experience_id = target.id AND user_id = ${userId}
        RETURNING experience_id, kind
      )
      UPDATE experiences SET ${sql.join(decrements)}, reaction_version = reaction_version + 1
      FROM (SELECT experience_id, array_agg(kind) AS kinds FROM removed GROUP BY 1) AS removals
      WHERE experiences.id = experience_id
      RETURNING id, ${sql.join(REACTION_COLUMNS.map((name) => sql.id(name)))},
        (SELECT status FROM content WHERE content.id = experiences.id)
    `.execute(services.db);
    for (const row of rows.filter(({ status }) => status === 'visible')) {
      const state = toReactionState({ ...row, my_reactions: [] });
      notifyReactionsChanged(services, { experienceId: row.id, actorId: userId }, state);
    }
  }
}

async function eraseSpotLikes({ db }: Services, userId: string): Promise<void> {
  const spots = await db
    .selectFrom('spot_likes')
    .select('spot_id as id')
    .where('user_id', '=', userId)
    .execute();
  for (const ids of splitIntoBatches(spots)) {
    await sql`
      WITH target AS (
        SELECT id FROM spots WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE
      ), removed AS (
        DELETE FROM spot_likes USING target WHERE spot_id = target.id AND user_id = ${userId}
        RETURNING spot_id
      )
      UPDATE spots SET like_count = like_count - 1, like_version = like_version + 1
      FROM removed WHERE spots.id = spot_id
    `.execute(db);
  }
}

async function eraseSpot(services: Services, userId: string, spotId: string): Promise<void> {
  try {
    await runTransaction(services, (transaction) => deleteOwnSpot(transaction, userId, spotId));
  } catch (error) {
    // A refusal means that a concurrent run has already deleted or unattributed the spot.
    if (!(error instanceof ApiError)) throw error;
  }
}

function erasePostOrChild(services: Services, id: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const content = await selectContentForUpdate(transaction)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await changeContentStatus(transaction, content, 'deleted');
  });
}

/** Uses one transaction for each item, so that a long history blocks no other member's write. */
async function eraseContent(services: Services, userId: string): Promise<void> {
  const items = await services.db
    .selectFrom('content')
    .select(['id', 'kind'])
    .where('author_id', '=', userId)
    .where('status', '<>', 'deleted')
    .execute();
  for (const { id, kind } of items) {
    if (kind === 'spot') await eraseSpot(services, userId, id);
    else await erasePostOrChild(services, id);
  }
}

/** The second step of a deletion. It is safe to repeat, and to run in two processes at once. */
export async function eraseActivity(services: Services, userId: string): Promise<void> {
  const { db } = services;
  const erasure = await db
    .selectFrom('pending_erasures')
    .select('includes_content')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!erasure) return;
  // Not in `closeAccount`: under its user and bitmap locks, locking entries could deadlock.
  await db.deleteFrom('inbox_entries').where('recipient_id', '=', userId).execute();
  if (erasure.includes_content) await eraseContent(services, userId);
  await eraseReactions(services, userId);
  await eraseSpotLikes(services, userId);
  // The reports stay for review. Their notes are exempt from the personal-info filter.
  await db.updateTable('reports').set({ note: null }).where('reporter_id', '=', userId).execute();
  await db.deleteFrom('pending_erasures').where('user_id', '=', userId).execute();
}

export const resumeErasuresJob: Job = {
  name: 'resumeErasures',
  schedule: '*/5 * * * *',
  async run(services) {
    const erasures = await services.db.selectFrom('pending_erasures').select('user_id').execute();
    for (const erasure of erasures) await eraseActivity(services, erasure.user_id);
  },
};
