import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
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

export function createQueryClient(): QueryClient {
  return new QueryClient({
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
