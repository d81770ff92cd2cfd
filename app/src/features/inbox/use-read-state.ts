import type { InboxEntry } from '@atobanashi/contract/features/inbox';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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

  // A ref, because React 19.2 never updates `useEffectEvent` in a memoized component such as an observer.
  const latestUnreadId = useRef<string>(undefined);
  useEffect(() => {
    latestUnreadId.current = unreadIds[0];
  });

  const isReading = isVisible && connectivity.isOnline && highlightedIds.length > 0;
  useEffect(() => {
    if (!isReading) return undefined;
    function markShownEntries(): void {
      const lastReadId = latestUnreadId.current;
      // After a failure the entries stay unread, and the next visit tries again.
      if (lastReadId) markInboxRead(account, lastReadId).catch(() => undefined);
    }
    markShownEntries();
    void platform.push?.dismissPushes();
    // Later arrivals wait until the member leaves: while an entry is unread, reactions send no event.
    return markShownEntries;
  }, [account, isReading, platform]);

  return highlightedIds;
}
