import { MAX_QUEUE_COUNT, moderationEndpoints } from '@atobanashi/contract/features/moderation';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { ModerationStore } from './moderation-store';

/** Returns the live length of a moderator's queue, unless it is empty. The caller must be a MobX observer. */
export function useQueueBadge(): string | undefined {
  const account = useAccount();
  const { data: count = 0 } = useQuery({
    queryKey: getQueryKey(moderationEndpoints.countQueue),
    queryFn: () => account.getStore(ModerationStore).fetchQueueCount(),
    enabled: account.isModerator,
  });
  if (!account.isModerator || count === 0) return undefined;
  return count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT}+`;
}
