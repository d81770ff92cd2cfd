import { inboxEndpoints } from '@atobanashi/contract/features/inbox';
import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useAccount, useApp } from '../../core/context';
import { invalidateEndpoints } from '../../core/data/query-client';
import { useRootNavigation } from '../../core/navigation';
import { createThrottledTask } from '../../core/throttle';
import { refreshInactiveInbox, removeCachedEntriesByAuthor } from './inbox-cache';
import { PushStore } from './push-store';

/** A burst of events within this delay causes one refetch. */
const REFETCH_DELAY_MS = 1500;

/** Keeps the inbox live and the push registration current, and opens the inbox from a push. */
export function useInboxSync(): void {
  const { connectivity, language, platform } = useApp();
  const { push } = platform;
  const account = useAccount();
  const navigation = useRootNavigation();

  useEffect(() => {
    const refetchTask = createThrottledTask(
      () => invalidateEndpoints(account, [inboxEndpoints.listInbox, inboxEndpoints.countUnread]),
      REFETCH_DELAY_MS,
    );
    const removeListener = account.live.addEventListener((event) => {
      if (event.type === 'inboxChanged') refetchTask.schedule();
      if (event.type === 'userDeleted' || (event.type === 'blockChanged' && event.isBlocked))
        removeCachedEntriesByAuthor(account, event.userId);
    });
    return () => {
      removeListener();
      refetchTask.cancel();
    };
  }, [account]);

  useEffect(() => {
    // After a failure, the next event or reconnection tries again.
    const refreshTask = createThrottledTask(
      () => void refreshInactiveInbox(account).catch(() => undefined),
      REFETCH_DELAY_MS,
    );
    const subscriptions = [
      account.live.addEventListener((event) => {
        if (event.type === 'inboxChanged') refreshTask.schedule();
      }),
      autorun(() => {
        if (connectivity.isOnline && connectivity.isForeground) refreshTask.schedule();
      }),
      refreshTask.cancel,
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [account, connectivity]);

  useEffect(
    () =>
      autorun(() => {
        if (push && connectivity.isOnline && connectivity.isForeground)
          account.getStore(PushStore).syncRegistration(push, language.locale);
      }),
    [account, connectivity, language, push],
  );

  useEffect(() => push?.watchTaps(() => navigation.navigate('Inbox')), [navigation, push]);
}
