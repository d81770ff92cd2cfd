import type { Author } from '@atobanashi/contract/core/content';
import { ApiError } from '@atobanashi/contract/core/errors';
import { blockEndpoints as endpoints } from '@atobanashi/contract/features/blocks';
import { fetchPage } from '../../core/database/paging';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { AUTHOR_COLUMNS, toAuthor } from '../../core/users';

export function registerBlockRoutes(context: RouteContext): void {
  const { addRoute, db, throttles } = context;

  /** Reaches the blocker's other devices, and never the blocked user. */
  function notifyBlockChanged(blockerId: string, userId: string, isBlocked: boolean): void {
    context.publishNotification({
      audience: { userIds: [blockerId] },
      event: { type: 'blockChanged', userId, isBlocked },
    });
  }

  addRoute(endpoints.listBlockedUsers, ({ input, viewer }) => {
    const query = db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blocked_id')
      .select(AUTHOR_COLUMNS)
      .where('blocks.blocker_id', '=', viewer.id)
      .where('users.status', '<>', 'deleted');
    return fetchPage(query, {
      orderBy: 'blocks.id',
      direction: 'desc',
      cursor: input.cursor,
      toItem: (row) => toAuthor(row) as Author,
    });
  });

  addRoute(endpoints.blockUser, async ({ input: { userId }, viewer }) => {
    if (userId === viewer.id) throw new ApiError('invalid', "userId is the member's own id");
    await throttles.reactions.consumePoint(viewer.id);
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('status', '<>', 'deleted')
      .executeTakeFirstOrThrow(createNotFoundError);
    await db
      .insertInto('blocks')
      .values({ blocker_id: viewer.id, blocked_id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    notifyBlockChanged(viewer.id, userId, true);
  });

  addRoute(endpoints.unblockUser, async ({ input: { userId }, viewer }) => {
    const { numDeletedRows } = await db
      .deleteFrom('blocks')
      .where('blocker_id', '=', viewer.id)
      .where('blocked_id', '=', userId)
      .executeTakeFirst();
    if (numDeletedRows > 0) notifyBlockChanged(viewer.id, userId, false);
  });
}
