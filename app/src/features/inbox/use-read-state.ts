import type { InboxEntry } from '@atobanashi/contract/features/inbox';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount, useApp } from '../../core/context';
import { markInboxRead } from './inbox-cache';

/**
 * Marks `entries` as read while the member sees them. Returns the ids that have been unread since
 * the screen opened. The caller must be a MobX observer.
 */
export function useReadState(entries: InboxEntry[] = []): string[] {
  const { connectivity, platform } = useApp();
  const account = useAccount();
  const isVisible = useIsFocused() && connectivity.isForeground;
  const unreadIds = entries.filter((entry) => entry.isUnread).map((entry) => entry.id);
  const [highlightedIds, setHighlightedIds] = useState(unreadIds);
  const newIds = unreadIds.filter((id) => !highlightedIds.includes(id));
  if (newIds.length > 0) setHighlightedIds([...newIds, ...highlightedIds]);

  const markShownEntries = useLatestCallback(() => {
    const [lastReadId] = unreadIds;
    // After a failure the entries stay unread, and the next visit tries again.
    if (lastReadId) markInboxRead(account, lastReadId).catch(() => undefined);
  });

  const isReading = isVisible && connectivity.isOnline && highlightedIds.length > 0;
  useEffect(() => {
    if (!isReading) return undefined;
    markShownEntries();
    void platform.push?.dismissPushes();
    // Later arrivals wait until the member leaves: while an entry is unread, reactions send no event.
    return markShownEntries;
  }, [isReading, markShownEntries, platform]);

  return highlightedIds;
}
