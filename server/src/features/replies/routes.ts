import {
  REPLY_PARENT_TYPES,
  replyEndpoints as endpoints,
  type ReplyParentType,
} from '@atobanashi/contract/features/replies';
import { createChild } from '../../core/content/create-child';
import { deleteOwnContent } from '../../core/content/status';
import { selectVisibleContent } from '../../core/content/visibility';
import { fetchPage } from '../../core/database/paging';
import { createNotFoundError } from '../../core/http/errors';
import type { RouteContext } from '../../core/http/router';
import { selectReplies, toReply } from './queries';

export function registerReplyRoutes(context: RouteContext): void {
  const { addRoute, db } = context;

  addRoute(endpoints.listReplies, async ({ input, viewer }) => {
    const query = selectReplies(db, viewer.id).where('content.parent_id', '=', input.parentId);
    const page = await fetchPage(query, {
      orderBy: 'content.id',
      direction: 'asc',
      cursor: input.cursor,
      toItem: toReply,
    });
    // A visible reply implies a visible parent, so only an empty page needs the parent checked.
    if (page.items.length === 0) {
      await selectVisibleContent(db, viewer.id)
        .where('content.id', '=', input.parentId)
        .where('content.kind', 'in', REPLY_PARENT_TYPES)
        .executeTakeFirstOrThrow(createNotFoundError);
    }
    return page;
  });

  addRoute(endpoints.listMyReplies, ({ input, viewer }) => {
    const query = selectReplies(db, viewer.id)
      .select((eb) => eb.fn.coalesce('parent.title', 'parent.excerpt').as('parent_excerpt'))
      .where('content.author_id', '=', viewer.id);
    return fetchPage(query, {
      orderBy: 'content.id',
      direction: 'desc',
      cursor: input.cursor,
      toItem: toReply,
    });
  });

  addRoute(endpoints.getReply, async ({ input, viewer }) =>
    toReply(
      await selectReplies(db, viewer.id)
        .where('content.id', '=', input.id)
        .executeTakeFirstOrThrow(createNotFoundError),
    ),
  );

  addRoute(endpoints.createReply, async (call) => {
    const { parentId, body } = call.input;
    const { content, parentKind } = await createChild(context, call, {
      kind: 'reply',
      parentId,
      parentKinds: REPLY_PARENT_TYPES,
      body,
    });
    return {
      kind: 'reply' as const,
      parentId,
      parentType: parentKind as ReplyParentType,
      body,
      ...content,
    };
  });

  addRoute(endpoints.deleteReply, ({ input, viewer }) =>
    deleteOwnContent(context, { id: input.id, kind: 'reply', viewerId: viewer.id }),
  );
}
