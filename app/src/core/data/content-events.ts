import { hasErrorCode } from '@atobanashi/contract/core/errors';
import type { User } from '@atobanashi/contract/features/profiles';
import type { LiveEvent } from '@atobanashi/contract/live';
import { isPostKind, POST_ENDPOINTS, type PostKind } from './content-types';
import type { DataSource } from './query-client';

/** Loads one post into the entity store, or removes it from there on `not_found`. Returns `id`. */
export async function loadPost(
  { callApi, entities }: DataSource,
  kind: PostKind,
  id: string,
): Promise<string> {
  try {
    entities.putContents([await callApi(POST_ENDPOINTS[kind], { id })]);
    return id;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) entities.removeContent(id);
    throw error;
  }
}

/** Reloads a post that the entity store holds. A failure leaves the cached copy. */
export function refetchPost(source: DataSource, id: string): void {
  const kind = source.entities.getAnyContent(id)?.kind;
  // Not through the query, which would join a request that started before the change.
  if (kind && isPostKind(kind)) loadPost(source, kind, id).catch(() => undefined);
}

/** A block applies to every list, so all of them are refetched. */
export function applyBlockChange(
  { entities, queryClient }: DataSource,
  { userId, isBlocked }: { userId: string; isBlocked: boolean },
): void {
  if (isBlocked) entities.removeContentByAuthor(userId);
  void queryClient.invalidateQueries();
}

export function applyContentEvent(account: DataSource & { user: User }, event: LiveEvent): void {
  const { entities, user } = account;
  if (event.type === 'reactionsChanged' || event.type === 'repliesChanged') {
    entities.putCounters(event.id, event);
  } else if (event.type === 'userDeleted') {
    entities.removeAuthor(event.userId);
  } else if (event.type === 'blockChanged') {
    applyBlockChange(account, event);
  } else if (event.type === 'contentChanged' || event.type === 'contentRemoved') {
    const content = entities.getAnyContent(event.id);
    if (!content || content.version >= event.version) return;
    // An author still sees their own hidden content, so it is refetched instead of removed.
    const shouldRemove = event.type === 'contentRemoved' && content.author?.id !== user.id;
    if (shouldRemove) entities.removeContent(event.id, event.version);
    else refetchPost(account, event.id);
  }
}
