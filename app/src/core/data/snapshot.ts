import type { Page } from '@atobanashi/contract/core/paging';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { reaction } from 'mobx';
import type { Unsubscribe } from '../../platform/platform';
import type { Connectivity } from '../connectivity';
import type { StoredValue } from '../stored-value';
import { createThrottledTask } from '../throttle';
import type { AnyContent } from './content-types';
import { keepFirstPage, type DataSource } from './query-client';

const SAVE_DELAY_MS = 1000;
const MAX_QUERIES_PER_ENDPOINT = 12;

type SavedQuery = DehydratedState['queries'][number];

/** What the app shows before or without a connection: first pages and recently opened items. */
export interface Snapshot {
  queries: SavedQuery[];
  contents: AnyContent[];
}

function isPaged(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getContentIds({ meta, state: { data } }: SavedQuery): string[] {
  if (!meta?.holdsContentIds) return [];
  return (isPaged(data) ? data.pages.flatMap((page) => page.items) : [data].flat()) as string[];
}

function keepRecentQueries(queries: SavedQuery[]): SavedQuery[] {
  const countsByPath = new Map<unknown, number>();
  return queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [path, input] }) => {
      // An unfiltered list is what a screen opens with, so it is never evicted.
      if (JSON.stringify(input) === '{}') return true;
      const queryCount = (countsByPath.get(path) ?? 0) + 1;
      countsByPath.set(path, queryCount);
      return queryCount <= MAX_QUERIES_PER_ENDPOINT;
    });
}

export function createSnapshot({ entities, queryClient }: DataSource): Snapshot {
  const dehydrated = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && state.data !== undefined,
    serializeData: (data) => (isPaged(data) ? keepFirstPage(data) : data),
  });
  const queries = keepRecentQueries(dehydrated.queries).map((query): SavedQuery => ({
    ...query,
    // The data stay valid when the latest refetch has failed.
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  const ids = new Set(queries.flatMap(getContentIds));
  return { queries, contents: [...ids].flatMap((id) => entities.getAnyContent(id) ?? []) };
}

export async function restoreSnapshot(
  { entities, queryClient }: DataSource,
  storedSnapshot: StoredValue<Snapshot>,
): Promise<void> {
  const snapshot = await storedSnapshot.readValue();
  if (!snapshot) return;
  entities.putContents(snapshot.contents);
  hydrate(queryClient, { queries: snapshot.queries });
}

export function startSavingSnapshots(
  source: DataSource,
  storedSnapshot: StoredValue<Snapshot>,
  connectivity: Connectivity,
): Unsubscribe {
  const saveSnapshot = (): void => void storedSnapshot.writeValue(createSnapshot(source));
  const saveTask = createThrottledTask(saveSnapshot, SAVE_DELAY_MS);
  const subscriptions = [
    source.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') saveTask.schedule();
    }),
    reaction(() => source.entities.revision, saveTask.schedule),
    // The system may end a background app before the delay has passed.
    reaction(
      () => connectivity.isForeground,
      (isForeground) => isForeground || saveSnapshot(),
    ),
    saveTask.cancel,
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
