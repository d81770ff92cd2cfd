import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import {
  QueryClient,
  type InfiniteData,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type { CallApi } from '../api';
import type { EntityStore } from './entities';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Whether the offline snapshot keeps the query. */
      isPersisted: boolean;
      /** Whether its data are ids in the entity store. */
      holdsContentIds: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

/** The parts of an account that load and hold server data. */
export interface DataSource {
  callApi: CallApi;
  entities: EntityStore;
  queryClient: QueryClient;
}

/**
 * TanStack Query restarts a request on invalidation only for an active query that has data. Any
 * other request in flight may predate the change, so its query is invalidated again after it.
 */
class RevalidatingQueryClient extends QueryClient {
  override invalidateQueries(
    filters?: InvalidateQueryFilters,
    options?: InvalidateOptions,
  ): Promise<void> {
    for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
      if (query.isActive() && query.state.data !== undefined) continue;
      const queryFilters = { ...filters, queryKey: query.queryKey, exact: true };
      // `fetch` joins the request in flight. After a failure, the query is stale already.
      query.fetch().then(
        () => super.invalidateQueries(queryFilters, { cancelRefetch: false }),
        () => undefined,
      );
    }
    return super.invalidateQueries(filters, options);
  }
}

export function createQueryClient(): QueryClient {
  return new RevalidatingQueryClient({
    defaultOptions: {
      // `callApi` retries, and fails fast when offline. Unused queries stay for the offline snapshot.
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      // The default would queue writes while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function getQueryKey(endpoint: Endpoint, input: object = {}): QueryKey {
  return [endpoint.path, input];
}

/** Refetches the queries of `endpoints` that are on a screen, and the rest when they next are. */
export function invalidateEndpoints({ queryClient }: DataSource, endpoints: Endpoint[]): void {
  for (const endpoint of endpoints)
    void queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) });
}

export function keepFirstPage<PageData>({
  pages,
  pageParams,
}: InfiniteData<PageData>): InfiniteData<PageData> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
