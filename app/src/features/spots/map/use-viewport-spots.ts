import { formatBoundingBox, type BoundingBox } from '@atobanashi/contract/features/geography';
import { spotEndpoints, type Spot, type SpotCategory } from '@atobanashi/contract/features/spots';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { useAccount, useApp } from '../../../core/context';
import { getQueryKey, type DataSource } from '../../../core/data/query-client';
import type { PagedQuery } from '../../../core/data/use-paged-query';
import { COLUMN_WIDTH } from '../../../ui/tokens';
import { MapStore } from './map-store';
import { expandToGrid, getViewportBox, isInBox } from './projection';

const MAX_CACHED_SPOTS = 300;
const VIEWPORT_GC_TIME_MS = 5 * 60 * 1000;
// The offline snapshot keeps this one list of ids. It keeps no query whose key holds a box.
const CACHED_IDS_KEY = getQueryKey(spotEndpoints.listSpots);

function matchesCategory(spot: Spot, category: SpotCategory | undefined): boolean {
  return category === undefined || spot.category === category;
}

/** The server's order: featured, then most liked, then newest. */
function compareSpots(first: Spot, second: Spot): number {
  return (
    Number(second.featured) - Number(first.featured) ||
    second.likeCount - first.likeCount ||
    Number(second.id) - Number(first.id)
  );
}

async function loadSpots(
  { callApi, entities, queryClient }: DataSource,
  box: BoundingBox,
  category: SpotCategory | undefined,
): Promise<{ ids: string[]; truncated: boolean }> {
  const bbox = formatBoundingBox(box);
  const { items, truncated } = await callApi(spotEndpoints.listSpots, { bbox, category });
  entities.putContents(items);
  const ids = items.map((spot) => spot.id);

  queryClient.setQueryData<string[]>(CACHED_IDS_KEY, (cachedIds = []) => {
    // The response replaces what was cached for its box, which drops hidden and deleted spots.
    const otherIds = cachedIds.filter((id) => {
      const spot = entities.getContent('spot', id);
      return spot && !(isInBox(spot, box) && matchesCategory(spot, category));
    });
    // Sorted, so that the order does not tell which area was viewed last.
    return [...ids, ...otherIds].slice(0, MAX_CACHED_SPOTS).sort();
  });
  return { ids, truncated };
}

/**
 * Returns the spots of the viewport, or every cached spot while offline. The caller must be a MobX
 * observer.
 */
export function useViewportSpots(): PagedQuery<Spot> & { isTruncated: boolean } {
  const account = useAccount();
  const { isOnline } = useApp().connectivity;
  const { camera, category } = account.getStore(MapStore);
  const { width, height } = useWindowDimensions();
  const box = expandToGrid(
    getViewportBox(camera, { width: Math.min(width, COLUMN_WIDTH), height }),
  );

  const { data: cachedIds = [] } = useQuery<string[]>({
    queryKey: CACHED_IDS_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true, holdsContentIds: true },
  });
  const query = useQuery({
    queryKey: getQueryKey(spotEndpoints.listSpots, { box, category }),
    queryFn: () => loadSpots(account, box, category),
    enabled: isOnline,
    gcTime: VIEWPORT_GC_TIME_MS,
    placeholderData: keepPreviousData,
  });

  function getSpots(ids: string[]): Spot[] {
    return ids
      .flatMap((id) => account.entities.getContent('spot', id) ?? [])
      .filter((spot) => matchesCategory(spot, category))
      .sort(compareSpots);
  }

  function getItems(): Spot[] | undefined {
    if (!isOnline) return getSpots(cachedIds);
    if (query.data && !query.isPlaceholderData) return getSpots(query.data.ids);
    const cachedSpots = getSpots(cachedIds).filter((spot) => isInBox(spot, box));
    return cachedSpots.length > 0 ? cachedSpots : undefined;
  }

  return {
    key: JSON.stringify([box, category]),
    items: getItems(),
    isTruncated: isOnline && query.data?.truncated === true,
    error: query.error,
    isFetching: query.isFetching,
    hasNextPage: false,
    fetchNextPage: () => undefined,
    retryFetch: () => void query.refetch(),
    refreshList: async () => void (await query.refetch()),
  };
}
