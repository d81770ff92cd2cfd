import { trimText } from '@atobanashi/contract/core/text';

import type { Place } from './place';
import { loadPlaceIndex } from './place-index';
import { createRanker, RANK, selectBestPlaces, type Match } from './ranking';
import { searchIndex } from './search-index';
import { joinSearchKeys } from './search-key';

export interface Geocoder {
  /** Returns up to five places, best first. Rejects only if the bundled index fails to load. */
  search(query: string): Promise<Place[]>;
}

type SearchSpots = (query: string) => Promise<Place[]>;

const MAX_QUERY_LENGTH = 200;
const SPOT_SEARCH_TIMEOUT_MS = 1500;
// On the scale of the index: below a landmark or a hub, above a local station.
const SPOT_SIZE = 100;

/** Resolves to no spots on failure or timeout, so that the bundled index also works offline. */
function fetchSpots(searchSpots: SearchSpots, query: string): Promise<Place[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), SPOT_SEARCH_TIMEOUT_MS);
    searchSpots(query)
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

function rankSpots(spots: Place[], query: string): Match[] {
  const rankPlace = createRanker(query);
  return spots.map((place) => ({
    place,
    // `searchSpots` may have matched the address, so every spot counts as at least a substring.
    rank: Math.min(rankPlace(joinSearchKeys([place.name]), place.kind), RANK.substring),
    size: SPOT_SIZE,
  }));
}

/** Creates a geocoder over the bundled index and the spots that `searchSpots` finds. */
export function createGeocoder(searchSpots: SearchSpots): Geocoder {
  return {
    async search(rawQuery) {
      const query = trimText(rawQuery);
      if (query === '' || query.length > MAX_QUERY_LENGTH) return [];
      const [index, spots] = await Promise.all([loadPlaceIndex(), fetchSpots(searchSpots, query)]);
      return selectBestPlaces([...searchIndex(index, query), ...rankSpots(spots, query)]);
    },
  };
}
