import type { InputOf } from '@atobanashi/contract/core/endpoint';
import { assertNoEditConflict } from '@atobanashi/contract/core/patch';
import { spotEndpoints as endpoints, type Spot } from '@atobanashi/contract/features/spots';
import { notifyContentChanged } from '../../core/content/events';
import { selectContentForUpdate } from '../../core/content/ownership';
import { toTextColumns } from '../../core/content/rows';
import { selectAllContent } from '../../core/content/visibility';
import type { Database } from '../../core/database/database';
import { fetchPage } from '../../core/database/paging';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { recordModerationAction } from '../../core/moderation/log';
import { assertNoDuplicateSpot } from './duplicates';
import { joinSpots, toSpot, toSpotColumns, type SpotQuery } from './queries';
import { hasNameContaining } from './ranked-queries';

const DETAIL_FIELDS = ['name', 'category', 'lat', 'lng', 'address'] as const;

/** Ignores blocks and status. A deleted spot has no row in `spots`, so the join omits it. */
function selectAllSpots(db: Database, moderatorId: string): SpotQuery {
  return joinSpots(selectAllContent(db), moderatorId);
}

async function getAnySpot(db: Database, moderatorId: string, id: string): Promise<Spot> {
  const row = await selectAllSpots(db, moderatorId)
    .where('spots.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toSpot(row);
}

async function logCorrection(
  transaction: Transaction,
  moderatorId: string,
  previous: Spot,
  corrected: Spot,
): Promise<void> {
  const entry = {
    moderatorId,
    targetType: 'spot',
    targetId: previous.id,
    affectedUserId: previous.author?.id,
  } as const;
  if (DETAIL_FIELDS.some((field) => previous[field] !== corrected[field]))
    await recordModerationAction(transaction, { ...entry, action: 'edit' });
  if (previous.featured !== corrected.featured) {
    const action = corrected.featured ? 'feature' : 'unfeature';
    await recordModerationAction(transaction, { ...entry, action });
  }
}

async function correctSpot(
  transaction: Transaction,
  moderatorId: string,
  { id, expected, ...changes }: InputOf<typeof endpoints.correctSpot>,
): Promise<Spot> {
  const { db } = transaction;
  await selectContentForUpdate(transaction).where('id', '=', id).execute();
  const previous = await getAnySpot(db, moderatorId, id);
  assertNoEditConflict(previous, changes, expected);
  const spot = { ...previous, ...changes };
  await assertNoDuplicateSpot(transaction, spot);
  await logCorrection(transaction, moderatorId, previous, spot);
  await db
    .updateTable('spots')
    .set({ ...toSpotColumns(spot), featured: spot.featured })
    .where('id', '=', id)
    .execute();
  const changed = await db
    .updateTable('content')
    .set({ ...toTextColumns({ title: spot.name, body: spot.address }), version: spot.version + 1 })
    .where('id', '=', id)
    .returning(['id', 'version', 'author_id'])
    .executeTakeFirstOrThrow();
  if (spot.status === 'visible') notifyContentChanged(transaction, 'contentChanged', changed);
  return { ...spot, version: changed.version };
}

export function registerSpotEditorRoutes(context: RouteContext): void {
  const { addRoute, db } = context;

  addRoute(endpoints.listSpotsForModeration, ({ input, viewer }) => {
    let query = selectAllSpots(db, viewer.id);
    if (input.q !== undefined) query = query.where(hasNameContaining(input.q));
    if (input.only === 'featured') query = query.where('featured', '=', true);
    if (input.only === 'hidden') query = query.where('content.status', '=', 'hidden');
    return fetchPage(query, {
      orderBy: 'spots.id',
      direction: 'desc',
      cursor: input.cursor,
      toItem: toSpot,
    });
  });

  addRoute(endpoints.getSpotForModeration, ({ input, viewer }) =>
    getAnySpot(db, viewer.id, input.id),
  );

  addRoute(endpoints.correctSpot, ({ input, viewer }) =>
    runTransaction(context, (transaction) => correctSpot(transaction, viewer.id, input)),
  );
}
