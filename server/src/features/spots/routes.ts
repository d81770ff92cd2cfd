import { ApiError } from '@atobanashi/contract/core/errors';
import { parseBoundingBox } from '@atobanashi/contract/features/geography';
import { spotEndpoints as endpoints } from '@atobanashi/contract/features/spots';
import { createChildInTransaction } from '../../core/content/create-child';
import { createPost } from '../../core/content/create-post';
import { runTransaction } from '../../core/database/transaction';
import type { RouteContext } from '../../core/http/router';
import { registerSpotCommentRoutes } from './comment-routes';
import { deleteOwnSpot } from './deletion';
import { assertNoDuplicateSpot } from './duplicates';
import { registerSpotEditorRoutes } from './editor-routes';
import { setSpotLike } from './likes';
import { getSpot, toSpotColumns } from './queries';
import { listSpotsInBox, searchSpots } from './ranked-queries';

export function registerSpotRoutes(context: RouteContext): void {
  const { addRoute, db, throttles } = context;
  registerSpotCommentRoutes(context);
  registerSpotEditorRoutes(context);

  addRoute(endpoints.listSpots, ({ input, viewer }) => {
    const box = parseBoundingBox(input.bbox);
    if (!box) {
      throw new ApiError('invalid', 'bbox must be west,south,east,north in degrees', {
        fields: { bbox: 'invalid' },
      });
    }
    return listSpotsInBox(db, viewer.id, { box, category: input.category });
  });

  addRoute(endpoints.searchSpots, async ({ input, viewer }) => {
    await throttles.searches.consumePoint(viewer.id);
    return { items: await searchSpots(db, viewer.id, input.q) };
  });

  addRoute(endpoints.getSpot, ({ input, viewer }) => getSpot(db, viewer.id, input.id));

  addRoute(endpoints.createSpot, async (call) => {
    // A refused duplicate rolls back its usage of the post quota, but still consumes a content id.
    await throttles.edits.consumePoint(call.viewer.id);
    return runTransaction(context, async (transaction) => {
      const { input, viewer } = call;
      const { id, isNew } = await createPost(transaction, call, {
        kind: 'spot',
        title: input.name,
        body: input.address ?? '',
      });
      if (!isNew) return getSpot(transaction.db, viewer.id, id);

      await assertNoDuplicateSpot(transaction, { ...input, id });
      await transaction.db
        .insertInto('spots')
        .values({ id, ...toSpotColumns(input) })
        .execute();
      if (input.comment) {
        // The comment commits with the spot, whose row already holds the idempotency key.
        await createChildInTransaction(
          transaction,
          { ...call, idempotencyKey: undefined },
          { kind: 'spotComment', parentId: id, parentKinds: ['spot'], body: input.comment },
        );
      }
      return getSpot(transaction.db, viewer.id, id);
    });
  });

  addRoute(endpoints.deleteSpot, ({ input, viewer }) =>
    runTransaction(context, (transaction) => deleteOwnSpot(transaction, viewer.id, input.id)),
  );

  addRoute(endpoints.setSpotLike, async ({ input, viewer }) => {
    await throttles.reactions.consumePoint(viewer.id);
    return runTransaction(context, (transaction) => setSpotLike(transaction, viewer.id, input));
  });
}
