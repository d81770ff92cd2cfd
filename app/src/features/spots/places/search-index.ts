import { foldText } from '@atobanashi/contract/core/text';

import { getDistanceMeters } from './distance';
import type { Place } from './place';
import { decodePlace, findRowsContaining, type PlaceIndex, type PlaceRow } from './place-index';
import { createRanker, createStationKey, MAX_RESULT_COUNT, RANK, type Match } from './ranking';

interface Term {
  word: string;
  namesakes: Match[];
}

// Each word costs up to two scans of the index.
const MAX_WORD_COUNT = 4;

/** How far a place extends when a query uses it as an area, as 京都 in "京都 水族館". */
const AREA_RADIUS_METERS: Record<Place['kind'], number> = {
  prefecture: 80_000,
  town: 20_000,
  area: 2_000,
  station: 1_500,
  landmark: 1_000,
  spot: 0,
};

const WORD_SEPARATOR_PATTERN = /[\s,、・/()]+/;
const OPERATOR_PREFIX_PATTERN = /^(?:jr|地下鉄)/;
const DIRECTIONS_SUFFIX_PATTERN = /(?:[東西南北]口|中央口|改札|の?(?:周辺|付近|近く)|えりあ|店)$/;
// Kanji or kana only, because most Latin words start or end with some short station name.
const EMBEDDED_NAME_PATTERN = /^[ぁ-ゖー々一-鿿]+$/;
const SHORT_KANA_PATTERN = /^[ぁ-ゖー]{1,3}$/;
const SCRIPT_RUN_PATTERN = /[々一-鿿]+|[^々一-鿿]+/g;
const MAX_EMBEDDED_NAME_LENGTH = 8;
// Common nouns that are also the whole name of a small station.
const GENERIC_WORDS = ['公園', '市場', '大学', '学校', '中央', '神社', '温泉', '海岸', '大橋'];

/** Returns the biggest places of each rank for `term`, among the rows that `isEligible` accepts. */
function findMatches(
  index: PlaceIndex,
  term: string,
  isEligible: (row: PlaceRow) => boolean = () => true,
): Match[] {
  const rankPlace = createRanker(term);
  const matches: Match[] = [];
  const countsByRank: number[] = [];
  for (const row of findRowsContaining(index, createStationKey(term))) {
    // Fields are read by position, because destructuring runs an iterator per row on Hermes.
    const rank = rankPlace(row[0], row[2]);
    const matchCount = countsByRank[rank] ?? 0;
    if (rank === RANK.none || matchCount === MAX_RESULT_COUNT || !isEligible(row)) continue;
    countsByRank[rank] = matchCount + 1;
    matches.push({ place: decodePlace(index, row), rank, size: row[1] });
  }
  return matches;
}

/** Returns the places whose whole name is `term`. */
function findNamesakes(index: PlaceIndex, term: string): Match[] {
  if (GENERIC_WORDS.includes(term)) return [];
  return findMatches(index, term).filter(({ rank }) => rank === RANK.exact);
}

function findMatchesInAreas(index: PlaceIndex, term: string, areas: Place[]): Match[] {
  const matches = findMatches(index, term, ([, , , , , lat, lon]) =>
    areas.some((area) => getDistanceMeters(area, { lat, lon }) <= AREA_RADIUS_METERS[area.kind]),
  );
  // A single character occurs in too many names to count unless it is the whole name.
  // Size is discounted by distance, so "大阪 水族館" lists Osaka's aquarium before Kyoto's.
  return matches
    .filter(({ rank }) => term.length > 1 || rank === RANK.exact)
    .map((match) => {
      const meters = Math.min(...areas.map((area) => getDistanceMeters(area, match.place)));
      return { ...match, size: match.size / (1 + meters / 1000) };
    });
}

/** Returns the places whose keys contain every word. なら公園 needs a kana key and a kanji key. */
function findMatchesOfAllWords(index: PlaceIndex, words: string[]): Match[] {
  const [firstRun = '', ...otherRuns] = words.flatMap(
    (word) => word.match(SCRIPT_RUN_PATTERN) ?? [],
  );
  const rankers = otherRuns.map(createRanker);
  return findMatches(index, firstRun, (row) =>
    rankers.every((rankPlace) => rankPlace(row[0], row[2]) !== RANK.none),
  );
}

function isEmbeddedPlaceName(index: PlaceIndex, text: string): boolean {
  return (
    EMBEDDED_NAME_PATTERN.test(text) &&
    !SHORT_KANA_PATTERN.test(text) &&
    findNamesakes(index, text).length > 0
  );
}

/** Splits off the longest place name at either end of `text`, as in 名古屋の栄 or アトレ恵比寿. */
function splitAtPlaceName(index: PlaceIndex, text: string): string[] {
  for (let length = Math.min(text.length, MAX_EMBEDDED_NAME_LENGTH); length >= 2; length -= 1) {
    const head = text.slice(0, length);
    if (isEmbeddedPlaceName(index, head)) return [head, text.slice(length).replace(/^の/, '')];
    const tail = text.slice(-length);
    if (isEmbeddedPlaceName(index, tail)) return [text.slice(0, -length), tail];
  }
  return [text];
}

/** Returns the words with their namesakes, from the narrowest place to the widest. */
function createTerms(index: PlaceIndex, words: string[]): Term[] {
  // A landmark is what a query asks for and never its area, however well known it is.
  const getExtent = ({ namesakes: [biggest] }: Term): number =>
    biggest && biggest.place.kind !== 'landmark' ? biggest.size : 0;
  return words
    .map((word) => ({ word, namesakes: findNamesakes(index, word) }))
    .sort((a, b) => getExtent(a) - getExtent(b));
}

/** Searches for each word inside the narrowest area that another word names. */
function searchWords(index: PlaceIndex, words: string[]): Match[] {
  const terms = createTerms(index, words);
  // A single character (the 坂 of 北野坂) names a place mostly by chance, so it is tried last.
  const areaTerms = terms
    .filter(({ namesakes }) => namesakes.length > 0)
    .sort((a, b) => Number(a.word.length === 1) - Number(b.word.length === 1));
  // No indexed place matches "渋谷 カフェ", but 渋谷 takes the map to the right area.
  const wordMatches = areaTerms[0]?.namesakes ?? findMatches(index, words[0] ?? '');
  const partialMatches = wordMatches.map((match) => ({ ...match, rank: RANK.partial }));

  for (const term of terms) {
    const areas = areaTerms.find((other) => other !== term)?.namesakes.map(({ place }) => place);
    const matches = areas ? findMatchesInAreas(index, term.word, areas) : [];
    if (matches.length > 0) return [...matches, ...partialMatches];
  }
  return [...findMatchesOfAllWords(index, words), ...partialMatches];
}

/** Searches for `query` as one name and, if nothing matches, as an area and a name. */
export function searchIndex(index: PlaceIndex, query: string): Match[] {
  const matches = findMatches(index, query);
  if (matches.length > 0) return matches;

  const words = foldText(query)
    .replace(OPERATOR_PREFIX_PATTERN, '')
    .replace(DIRECTIONS_SUFFIX_PATTERN, '')
    .replace(/駅前$/, '駅')
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== '')
    .slice(0, MAX_WORD_COUNT);
  return searchWords(index, words.length > 1 ? words : splitAtPlaceName(index, words.join('')));
}
