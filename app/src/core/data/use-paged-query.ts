import type { Endpoint, InputOf, ResponseOf } from '@atobanashi/contract/core/endpoint';
import type { Page } from '@atobanashi/contract/core/paging';
import { hashKey, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useAccount } from '../context';
import type { AnyContent } from './content-types';
import { getQueryKey, keepFirstPage } from './query-client';

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export interface PagedQuery<Item> {
  /** Changes with the endpoint or its input. */
  key: string;
  /** Undefined until a page has been loaded or restored. */
  items: Item[] | undefined;
  error: Error | null;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): void;
  /** Repeats the request that failed. */
  retryFetch(): void;
  /** Reloads the first page and drops the others. */
  refreshList(): Promise<void>;
}

interface PagedQueryOptions<E extends Endpoint> {
  /** False keeps the list out of the offline snapshot. */
  isPersisted?: boolean;
  /** Called with each page's items before they are shown. */
  onItemsLoaded?(items: ItemOf<E>[]): void;
}

function usePages<E extends Endpoint, Item>(
  endpoint: E,
  input: InputOf<E>,
  {
    isPersisted = true,
    holdsContentIds,
    onItemsLoaded,
  }: PagedQueryOptions<E> & { holdsContentIds: boolean },
): PagedQuery<Item> {
  const { callApi, entities, queryClient } = useAccount();
  const queryKey = getQueryKey(endpoint, input);
  const query = useInfiniteQuery({
    queryKey,
    meta: { isPersisted, holdsContentIds },
    gcTime: isPersisted ? Infinity : 0,
    initialPageParam: null as string | null,
    async queryFn({ pageParam }): Promise<Page<unknown>> {
      const page = (await callApi(endpoint, {
        ...input,
        cursor: pageParam ?? undefined,
      })) as Page<AnyContent>;
      onItemsLoaded?.(page.items as ItemOf<E>[]);
      if (!holdsContentIds) return page;
      entities.putContents(page.items);
      return { ...page, items: page.items.map((content) => content.id) };
    },
    getNextPageParam: (page) => page.nextCursor,
  });

  return {
    key: hashKey(queryKey),
    items: query.data?.pages.flatMap((page) => page.items as Item[]),
    error: query.error,
    isFetching: query.isFetching,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    retryFetch: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    async refreshList() {
      queryClient.setQueryData<InfiniteData<unknown>>(
        queryKey,
        (data) => data && keepFirstPage(data),
      );
      await query.refetch();
    },
  };
}

/** Pages through an endpoint whose items are not content. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: PagedQueryOptions<E>,
): PagedQuery<ItemOf<E>> {
  return usePages(endpoint, input, { ...options, holdsContentIds: false });
}

/** Pages through content, and returns ids in the entity store. The caller must be a MobX observer. */
export function useContentIds<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: PagedQueryOptions<E>,
): PagedQuery<string> {
  const { entities } = useAccount();
  const query = usePages<E, string>(endpoint, input, { ...options, holdsContentIds: true });
  return {
    ...query,
    items: query.items && [...new Set(query.items)].filter((id) => entities.hasContent(id)),
  };
}
