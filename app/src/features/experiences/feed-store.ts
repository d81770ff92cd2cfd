import {
  matchesFeedFilters,
  toFeedFilterFields,
  type FeedFilterFields,
  type FeedFilters,
} from '@atobanashi/contract/features/experiences';
import type { LiveEvent } from '@atobanashi/contract/live';
import { makeAutoObservable, observableRef } from 'mobx';
import type { Account } from '../../core/account';

const MAX_ARRIVALS = 999;

/** Home's filters, and the posts that have arrived live but are not shown yet. */
export class FeedStore {
  filters: FeedFilters = {};
  private arrivals: (FeedFilterFields & { id: string })[] = [];

  constructor(private readonly account: Account) {
    makeAutoObservable<this, 'account' | 'arrivals'>(
      this,
      { account: false, filters: observableRef, arrivals: observableRef },
      { autoBind: true },
    );
    account.live.addEventListener(this.recordArrival);
  }

  setFilters(filters: FeedFilters): void {
    this.filters = filters;
  }

  /** Clears the filters if they exclude the experience `id`. */
  revealPost(id: string): void {
    const experience = this.account.entities.getContent('experience', id);
    if (experience && !matchesFeedFilters(toFeedFilterFields(experience), this.filters))
      this.filters = {};
  }

  /** Returns the arrivals that pass the filters and are newer than the post `newestShownId`. */
  getNewPostIds(newestShownId = '0'): string[] {
    return this.arrivals
      .filter(
        (arrival) =>
          Number(arrival.id) > Number(newestShownId) && matchesFeedFilters(arrival, this.filters),
      )
      .map((arrival) => arrival.id)
      .filter((id) => !this.account.entities.wasRemoved(id));
  }

  dismissArrivals(ids: string[]): void {
    this.arrivals = this.arrivals.filter((arrival) => !ids.includes(arrival.id));
  }

  private recordArrival(event: LiveEvent): void {
    // Arrivals name no author. A block refetches the feed, which brings the others' posts.
    if (event.type === 'blockChanged') this.arrivals = [];
    if (event.type === 'experienceCreated')
      this.arrivals = [...this.arrivals, event].slice(-MAX_ARRIVALS);
  }
}
