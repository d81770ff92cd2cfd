import { spotEndpoints as endpoints, type SpotComment } from '@atobanashi/contract/features/spots';
import { sql, type SelectQueryBuilder } from 'kysely';
import { createChild } from '../../core/content/create-child';
import { toContent, type ContentRow } from '../../core/content/rows';
import { deleteOwnContent } from '../../core/content/status';
import { selectVisibleContent, type ContentSchema } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import type { RouteContext } from '../../core/http/router';
import { getSpot } from './queries';

interface CommentRow extends ContentRow {
  body: string;
  spot_id: string;
}

function selectComments(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<ContentSchema, 'content' | 'users', CommentRow> {
  return selectVisibleContent(db, viewerId)
    .select(['content.body', sql<string>`content.parent_id`.as('spot_id')])
    .where('content.kind', '=', 'spotComment');
}

function toComment(row: CommentRow): SpotComment {
  return { ...toContent(row), kind: 'spotComment', spotId: row.spot_id, body: row.body };
}

export function registerSpotCommentRoutes(context: RouteContext): void {
  const { addRoute, db } = context;

  addRoute(endpoints.listSpotComments, async ({ input, viewer }) => {
    const query = selectComments(db, viewer.id).where('content.parent_id', '=', input.spotId);
    const page = await fetchPage(query, {
      orderBy: 'content.id',
      direction: 'desc',
      cursor: input.cursor,
      toItem: toComment,
    });
    // A visible comment implies a visible spot, so only an empty page needs the spot checked.
    if (page.items.length === 0) await getSpot(db, viewer.id, input.spotId);
    return page;
  });

  addRoute(endpoints.createSpotComment, async (call) => {
    const { spotId, body } = call.input;
    const { content } = await createChild(context, call, {
      kind: 'spotComment',
      parentId: spotId,
      parentKinds: ['spot'],
      body,
    });
    return { kind: 'spotComment' as const, spotId, body, ...content };
  });

  addRoute(endpoints.deleteSpotComment, ({ input, viewer }) =>
    deleteOwnContent(context, { id: input.id, kind: 'spotComment', viewerId: viewer.id }),
  );
}
