import { foldName } from '@atobanashi/contract/core/text';
import type { BoundingBox } from '@atobanashi/contract/features/geography';
import {
  MAX_VIEWPORT_SPOTS,
  type Spot,
  type SpotCategory,
} from '@atobanashi/contract/features/spots';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/database';
import { selectSpots, toSpot } from './queries';

const MAX_SEARCH_RESULTS = 5;
// Well above either limit, so that hidden spots and blocked authors do not shorten a result.
const CANDIDATE_LIMIT = sql.lit(3 * MAX_VIEWPORT_SPOTS);
const DENSE_SPOT_COUNT = sql.lit(2500);
const RANK_ORDER = sql`featured DESC, like_count DESC, id DESC`;

/** Returns the first `limit` visible spots of the array `sortedIds`, and joins no further rows. */
async function listVisibleSpots(
  db: Database,
  viewerId: string,
  sortedIds: RawBuilder<string[]>,
  limit: number,
): Promise<Spot[]> {
  const candidates = sql<{ id: string; rank: string }>`unnest(${sortedIds}) WITH ORDINALITY`;
  const rows = await selectSpots(db, viewerId)
    .innerJoin(candidates.as<'candidates'>(sql`candidates (id, rank)`), 'candidates.id', 'spots.id')
    .orderBy('candidates.rank')
    .limit(sql.lit(limit))
    .execute();
  return rows.map(toSpot);
}

export function isInBox([west, south, east, north]: BoundingBox): RawBuilder<boolean> {
  if (west > east)
    return sql`(${isInBox([west, south, 180, north])} OR ${isInBox([-180, south, east, north])})`;
  // The subquery hides the values, for which PostgreSQL would plan the statement again on each call.
  return sql`point(lng, lat) <@ (SELECT box(point(${west}, ${south}), point(${east}, ${north})))`;
}

export async function listSpotsInBox(
  db: Database,
  viewerId: string,
  { box, category }: { box: BoundingBox; category?: SpotCategory },
): Promise<{ items: Spot[]; truncated: boolean }> {
  const isMatch = category
    ? sql`${isInBox(box)} AND category = (SELECT ${category}::spot_category)`
    : isInBox(box);
  // The planner has no statistics for a box, so the query chooses its index. Few matches are read by
  // position and sorted. Many are found sooner in order of rank, which OFFSET 0 enforces.
  const sortedIds = sql<string[]>`(
    WITH matches AS (
      SELECT id, featured, like_count FROM spots WHERE ${isMatch} LIMIT ${DENSE_SPOT_COUNT}
    )
    SELECT CASE WHEN (SELECT count(*) FROM matches) < ${DENSE_SPOT_COUNT}
      THEN ARRAY(SELECT id FROM matches ORDER BY ${RANK_ORDER} LIMIT ${CANDIDATE_LIMIT})
      ELSE ARRAY(
        SELECT id
        FROM (SELECT id, lat, lng, category FROM spots ORDER BY ${RANK_ORDER} OFFSET 0) AS ranked
        WHERE ${isMatch} LIMIT ${CANDIDATE_LIMIT}
      )
    END
  )`;
  const spots = await listVisibleSpots(db, viewerId, sortedIds, MAX_VIEWPORT_SPOTS + 1);
  return {
    items: spots.slice(0, MAX_VIEWPORT_SPOTS),
    truncated: spots.length > MAX_VIEWPORT_SPOTS,
  };
}

export function hasNameContaining(text: string): RawBuilder<boolean> {
  return sql`strpos(name_key, ${foldName(text)}) > 0`;
}

/** Returns exact matches first, then prefix matches, then the rest. */
export function searchSpots(db: Database, viewerId: string, text: string): Promise<Spot[]> {
  const nameKey = foldName(text);
  const sortedIds = sql<string[]>`ARRAY(
    SELECT id FROM spots WHERE ${hasNameContaining(text)}
    ORDER BY name_key = ${nameKey} DESC, starts_with(name_key, ${nameKey}) DESC, ${RANK_ORDER}
    LIMIT ${CANDIDATE_LIMIT}
  )`;
  return listVisibleSpots(db, viewerId, sortedIds, MAX_SEARCH_RESULTS);
}
