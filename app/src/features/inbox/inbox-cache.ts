import type { Page } from '@atobanashi/contract/core/paging';
import { inboxEndpoints, type InboxEntry } from '@atobanashi/contract/features/inbox';
import type { InfiniteData } from '@tanstack/react-query';
import { getQueryKey, type DataSource } from '../../core/data/query-client';

function updateCachedEntries(
  { queryClient }: DataSource,
  updateEntries: (entries: InboxEntry[]) => InboxEntry[],
): void {
  queryClient.setQueryData<InfiniteData<Page<InboxEntry>>>(
    getQueryKey(inboxEndpoints.listInbox),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateEntries(page.items) })),
      },
    // Setting data clears an invalidation, so the list is kept stale by its age.
    { updatedAt: 0 },
  );
}

/** Keeps a blocked or deleted member off the screen until the list is next fetched. */
export function removeCachedEntriesByAuthor(source: DataSource, authorId: string): void {
  updateCachedEntries(source, (entries) => entries.filter(({ author }) => author?.id !== authorId));
}

/** Reloads a cached list that no screen shows, so that excerpts of removed content leave the device. */
export async function refreshInactiveInbox({ callApi, queryClient }: DataSource): Promise<void> {
  const queryKey = getQueryKey(inboxEndpoints.listInbox);
  const isInactive = (): boolean =>
    queryClient.getQueryCache().find({ queryKey, type: 'inactive' }) !== undefined;
  if (!isInactive()) return;
  const firstPage = await callApi(inboxEndpoints.listInbox, {});
  if (isInactive())
    queryClient.setQueryData(
      queryKey,
      { pages: [firstPage], pageParams: [null] },
      { updatedAt: 0 },
    );
}

export async function markInboxRead(source: DataSource, lastReadId: string): Promise<void> {
  const count = await source.callApi(inboxEndpoints.markInboxRead, { lastReadId });
  source.queryClient.setQueryData(getQueryKey(inboxEndpoints.countUnread), count);
  updateCachedEntries(source, (entries) =>
    entries.map((entry) =>
      Number(entry.id) <= Number(lastReadId) ? { ...entry, isUnread: false } : entry,
    ),
  );
}
