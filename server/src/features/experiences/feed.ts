import type { Page } from '@atobanashi/contract/core/paging';
import type { Experience, FeedFilters } from '@atobanashi/contract/features/experiences';
import { defineCompiledQuery, type GetParameter } from '../../core/database/compiled-query';
import type { Database } from '../../core/database/database';
import { MAX_BIGINT, selectPageRows, toPage, type PageRow } from '../../core/database/paging';
import { isOnFilteredPage, toFacets } from './feed-filters';
import {
  selectExperiences,
  toExperience,
  type ExperienceQuery,
  type ExperienceRow,
} from './queries';

interface FeedValues {
  viewerId: string;
  cursor: string;
  facets: string[];
}

type FeedRow = PageRow<ExperienceRow>;

function selectFeedRows(
  getParameter: GetParameter<FeedValues>,
  db: Database,
): ExperienceQuery<FeedRow> {
  return selectPageRows(selectExperiences(db, getParameter('viewerId')), {
    orderBy: 'experiences.id',
    direction: 'desc',
    cursor: getParameter('cursor'),
  });
}

const fetchUnfilteredRows = defineCompiledQuery<FeedValues, FeedRow>(selectFeedRows);

const fetchFilteredRows = defineCompiledQuery<FeedValues, FeedRow>((getParameter, db) =>
  selectFeedRows(getParameter, db).where(
    isOnFilteredPage(getParameter('viewerId'), getParameter('facets'), getParameter('cursor')),
  ),
);

export async function fetchFeedPage(
  db: Database,
  viewerId: string,
  { cursor = MAX_BIGINT, ...filters }: FeedFilters & { cursor?: string },
): Promise<Page<Experience>> {
  const facets = toFacets(filters);
  const fetchRows = facets.length === 0 ? fetchUnfilteredRows : fetchFilteredRows;
  return toPage(await fetchRows(db, { viewerId, cursor, facets }), toExperience);
}
