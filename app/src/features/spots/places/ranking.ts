import { foldName } from '@atobanashi/contract/core/text';

import type { Place } from './place';
import { createSearchKey, KEY_SEPARATOR } from './search-key';

export const MAX_RESULT_COUNT = 5;

/** How well a place matches, best first. `partial` matches only a part of the query. */
export const RANK = { exact: 0, prefix: 1, substring: 2, partial: 3, none: 4 } as const;

export interface Match {
  place: Place;
  rank: number;
  size: number;
}

/** Returns the `RANK` of a place, given its joined search keys. */
type Ranker = (keys: string, kind: Place['kind']) => number;

// "eki" is a suffix only after a whole syllable, which excludes "Kasumigaseki".
const STATION_SUFFIX_PATTERN = /(?:駅|驛|えき|station|sta\.?|([aiueonāīūēō-])eki)$/;

function createKeyRanker(key: string): (keys: string) => number {
  const prefixNeedle = KEY_SEPARATOR + key;
  const exactNeedle = prefixNeedle + KEY_SEPARATOR;
  return (keys) => {
    if (key === '' || !keys.includes(key)) return RANK.none;
    if (keys.includes(exactNeedle)) return RANK.exact;
    return keys.includes(prefixNeedle) ? RANK.prefix : RANK.substring;
  };
}

/** Returns the search key of `term` without a suffix such as 駅, which station keys omit. */
export function createStationKey(term: string): string {
  return createSearchKey(foldName(term).replace(STATION_SUFFIX_PATTERN, '$1'));
}

export function createRanker(term: string): Ranker {
  const rankStation = createKeyRanker(createStationKey(term));
  const rankOther = createKeyRanker(createSearchKey(term));
  return (keys, kind) => (kind === 'station' ? rankStation(keys) : rankOther(keys));
}

/** Returns the best distinct places of `matches`: by rank, then bigger places first. */
export function selectBestPlaces(matches: Match[]): Place[] {
  const sorted = [...matches].sort((a, b) => a.rank - b.rank || b.size - a.size);
  const placesById = new Map(sorted.map(({ place }) => [place.id, place]));
  return [...placesById.values()].slice(0, MAX_RESULT_COUNT);
}
