import type { Page } from '@atobanashi/contract/core/paging';
import {
  MAX_BULK_TARGETS,
  moderationEndpoints as endpoints,
  type Decision,
  type QueueItem,
} from '@atobanashi/contract/features/moderation';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { spotEndpoints } from '@atobanashi/contract/features/spots';
import type { InfiniteData } from '@tanstack/react-query';
import type { Account } from '../../core/account';
import { getQueryKey, invalidateEndpoints } from '../../core/data/query-client';
import { createThrottledTask } from '../../core/throttle';

// A bulk action raises one event for each target.
const REFETCH_DELAY_MS = 1000;

/** Sends a moderator's decisions, and keeps the moderation queries current. */
export class ModerationStore {
  private readonly refetchTask = createThrottledTask(() => this.refetchQueries(), REFETCH_DELAY_MS);

  constructor(private readonly account: Account) {
    account.live.addEventListener((event) => {
      if (event.type === 'queueChanged') this.refetchTask.schedule();
    });
    account.addCleanup(this.refetchTask.cancel);
  }

  async fetchQueueCount(): Promise<number> {
    return (await this.account.callApi(endpoints.countQueue, {})).count;
  }

  /** Returns the number of targets that were skipped. A single target is never skipped: it rejects. */
  async sendDecision(targets: TargetKey[], decision: Decision): Promise<number> {
    const { callApi } = this.account;
    const keys = targets.map(({ targetType, targetId }) => ({ targetType, targetId }));
    const [firstKey] = keys;
    if (firstKey && keys.length === 1) {
      await callApi(endpoints.applyAction, { ...firstKey, ...decision });
      return 0;
    }
    let skippedCount = 0;
    for (let start = 0; start < keys.length; start += MAX_BULK_TARGETS) {
      const batch = keys.slice(start, start + MAX_BULK_TARGETS);
      const result = await callApi(endpoints.applyBulkAction, { ...decision, targets: batch });
      skippedCount += result.skippedCount;
    }
    return skippedCount;
  }

  async dismissReporter(userId: string): Promise<void> {
    await this.account.callApi(endpoints.dismissReporter, { userId });
    this.refetchQueries();
  }

  /** Removes resolved rows at once, because a refetch reloads every loaded page in turn. */
  removeQueueRows(targets: TargetKey[]): void {
    const targetIds = new Set(targets.map((target) => target.targetId));
    this.account.queryClient.setQueryData<InfiniteData<Page<QueueItem>>>(
      getQueryKey(endpoints.listQueue),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter((item) => !targetIds.has(item.targetId)),
          })),
        },
    );
  }

  refetchQueries(): void {
    this.refetchTask.cancel();
    const { listQueue, countQueue, getTarget, listReports, listLog } = endpoints;
    invalidateEndpoints(this.account, [listQueue, countQueue, getTarget, listReports, listLog]);
    const { listSpots, listSpotsForModeration, getSpotForModeration } = spotEndpoints;
    invalidateEndpoints(this.account, [listSpots, listSpotsForModeration, getSpotForModeration]);
  }
}
