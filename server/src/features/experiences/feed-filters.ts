import { PAGE_SIZE } from '@atobanashi/contract/core/paging';
import { foldName } from '@atobanashi/contract/core/text';
import type { FeedFilters } from '@atobanashi/contract/features/experiences';
import { getAppGroup } from '@atobanashi/contract/features/matching-apps';
import { sql, type RawBuilder } from 'kysely';
import { isVisibleTo } from '../../core/content/visibility';

/** Encodes `filters` as the view `experience_facets` does. */
export function toFacets({ appName, ...otherFilters }: FeedFilters): string[] {
  const isOutsideCatalog = appName !== undefined && getAppGroup(appName) !== appName;
  const appFilter = isOutsideCatalog ? { otherApp: foldName(appName) } : { appName };
  return Object.entries({ ...appFilter, ...otherFilters })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}:${value}`);
}

/** Tests that an experience is among the matches that `selectPageRows` needs after `cursor`. */
export function isOnFilteredPage(
  viewerId: RawBuilder<string>,
  facets: RawBuilder<string[]>,
  cursor: RawBuilder<string>,
): RawBuilder<boolean> {
  const rowCount = sql.lit(PAGE_SIZE + 1);
  // PostgreSQL evaluates the recursion lazily: it reads another batch only if the viewer may not
  // see some of the previous one.
  return sql`experiences.id = ANY (ARRAY(
    WITH RECURSIVE batches (ids) AS (
      SELECT find_experience_ids(${facets}, ${cursor}, ${rowCount})
      UNION ALL
      SELECT find_experience_ids(${facets}, ids[${rowCount}], ${rowCount})
      FROM batches WHERE cardinality(ids) = ${rowCount}
    )
    SELECT candidate_id FROM batches, unnest(ids) AS candidate_id
    WHERE (SELECT ${isVisibleTo(viewerId)} FROM content WHERE content.id = candidate_id)
    LIMIT ${rowCount}
  ))`;
}
