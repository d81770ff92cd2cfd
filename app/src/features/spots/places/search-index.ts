import { foldText } from '@atobanashi/contract/core/text';

import { getDistanceMeters } from './distance';
import type { Place } from './place';
import { decodePlace, type PlaceIndex, type PlaceRow } from './place-index';
import { createRanker, MAX_RESULT_COUNT, RANK, type Match } from './ranking';

// Each word costs up to two scans of the index.
const MAX_WORD_COUNT = 4;

/** How far a place extends when a query uses it as an area, as 京都 in "京都 水族館". */
const AREA_RADIUS_METERS: Record<Place['kind'], number> = {
  prefecture: 80_000,
  town: 20_000,
  area: 5_000,
  station: 3_000,
  landmark: 1_000,
  spot: 0,
};

const WORD_SEPARATOR_PATTERN = /[\s,、・/()]+/;
// Latin letters are excluded, because most Latin words start with some short station name.
const JAPANESE_PREFIX_PATTERN = /^[ぁ-ゖー々一-鿿]{2,8}/;
const SHORT_KANA_PATTERN = /^[ぁ-ゖー]{1,3}$/;

/** Returns the biggest places of each rank for `term`, among the rows that `isEligible` accepts. */
function findMatches(
  index: PlaceIndex,
  term: string,
  isEligible: (row: PlaceRow) => boolean = () => true,
): Match[] {
  const rankPlace = createRanker(term);
  const matches: Match[] = [];
  const countsByRank: number[] = [];
  // Rows are read by position, because destructuring runs an iterator per row on Hermes.
  index.rows.forEach((row) => {
    const rank = rankPlace(row[0], row[2]);
    if (rank === RANK.none) return;
    const matchCount = countsByRank[rank] ?? 0;
    if (matchCount === MAX_RESULT_COUNT || !isEligible(row)) return;
    countsByRank[rank] = matchCount + 1;
    matches.push({ place: decodePlace(index, row), rank, size: row[1] });
  });
  return matches;
}

function findExactMatches(index: PlaceIndex, term: string): Match[] {
  return findMatches(index, term).filter(({ rank }) => rank === RANK.exact);
}

function findMatchesInAreas(index: PlaceIndex, term: string, areas: Place[]): Match[] {
  const matches = findMatches(index, term, ([, , , , , lat, lon]) =>
    areas.some((area) => getDistanceMeters(area, { lat, lon }) <= AREA_RADIUS_METERS[area.kind]),
  );
  // Size is discounted by distance, so "大阪 水族館" lists Osaka's aquarium before Kyoto's.
  return matches.map((match) => {
    const meters = Math.min(...areas.map((area) => getDistanceMeters(area, match.place)));
    return { ...match, size: match.size / (1 + meters / 1000) };
  });
}

/** Splits unspaced text after its longest leading place name: 名古屋の栄 gives 名古屋 and 栄. */
function splitAfterPlaceName(index: PlaceIndex, text: string): string[] {
  const prefix = JAPANESE_PREFIX_PATTERN.exec(text)?.[0] ?? '';
  for (let length = prefix.length; length >= 2; length -= 1) {
    const name = text.slice(0, length);
    if (!SHORT_KANA_PATTERN.test(name) && findExactMatches(index, name).length > 0) {
      return [name, text.slice(length).replace(/^の/, '')];
    }
  }
  return [text];
}

/** Searches for each word inside the narrowest area that another word names. */
function searchWords(index: PlaceIndex, words: string[]): Match[] {
  const terms = words
    .map((word) => {
      const namesakes = findExactMatches(index, word);
      return { word, namesakes, size: namesakes[0]?.size ?? 0 };
    })
    .sort((a, b) => a.size - b.size);
  const areaTerms = terms.filter(({ namesakes }) => namesakes.length > 0);

  for (const term of terms) {
    const areas = areaTerms.find((other) => other !== term)?.namesakes.map(({ place }) => place);
    const matches = areas ? findMatchesInAreas(index, term.word, areas) : [];
    if (matches.length > 0) return matches;
  }
  // No indexed place matches "渋谷 カフェ", but 渋谷 takes the map to the right area.
  return (areaTerms[0]?.namesakes ?? []).map((match) => ({ ...match, rank: RANK.partial }));
}

/** Searches for `query` as one name and, if nothing matches, as an area and a name. */
export function searchIndex(index: PlaceIndex, query: string): Match[] {
  const matches = findMatches(index, query);
  if (matches.length > 0) return matches;

  const words = foldText(query)
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== '')
    .slice(0, MAX_WORD_COUNT);
  return searchWords(index, words.length > 1 ? words : splitAfterPlaceName(index, words.join('')));
}
