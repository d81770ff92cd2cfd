import { readJapaneseCities, type City } from './geonames';
import { readTable } from './read-table';
import type { NameTokenizer } from './readings';
import type { SourcePlace } from './source-place';

const JAPANESE_PATTERN = /^[ぁ-ゖァ-ヶー々一-鿿]+$/;
const KANJI_PATTERN = /[一-鿿]/;
const TOWN_SUFFIX_PATTERN = /[市区町村]$/;
const LATIN_SUFFIX_PATTERN = /[- ](shi|ku|machi|chō|mura|town|city)$/i;
const CAPITAL_FEATURE_CODES = ['PPLA', 'PPLC'];

/** GeoNames aliases carry no language, so the dictionary separates 横浜市 from Chinese 横滨市. */
function scoreJapaneseName(tokenizer: NameTokenizer, name: string): number {
  const tokens = tokenizer.tokenize(name);
  const stem = name.replace(TOWN_SUFFIX_PATTERN, '');
  const isKnown = tokens.every((token) => token.word_type === 'KNOWN');
  const isSingleWord = tokens[0]?.surface_form.startsWith(stem) ?? false;
  return (
    (KANJI_PATTERN.test(name) ? 8 : 0) +
    (isKnown ? 4 : 0) +
    (isSingleWord ? 2 : 0) +
    (stem === name ? 0 : 1)
  );
}

function createTown(tokenizer: NameTokenizer, city: City, prefectureName: string): SourcePlace {
  const japaneseNames = city.alternateNames
    .filter((alias) => JAPANESE_PATTERN.test(alias))
    .sort(
      (a, b) =>
        scoreJapaneseName(tokenizer, b) - scoreJapaneseName(tokenizer, a) || b.length - a.length,
    );
  const name = japaneseNames[0] ?? city.name;
  const latinStem = city.name.replace(LATIN_SUFFIX_PATTERN, '');
  return {
    kind: 'town',
    name,
    detail: prefectureName,
    lat: city.latitude,
    lon: city.longitude,
    aliases: [...japaneseNames, name.replace(TOWN_SUFFIX_PATTERN, ''), city.name, latinStem],
    size: city.population / 1000,
  };
}

/** Returns the towns of Japan, and each prefecture at the position of its capital. */
export function loadTowns(tokenizer: NameTokenizer): SourcePlace[] {
  const cities = readJapaneseCities();
  return readTable('prefectures.txt', ['code', 'name', 'aliases']).flatMap((row) => {
    const prefectureCities = cities.filter(({ admin1Code }) => admin1Code === row.code);
    const capital = prefectureCities.find((it) => CAPITAL_FEATURE_CODES.includes(it.featureCode));
    if (!capital) throw new Error(`prefectures.txt: no capital for code ${row.code}`);
    const prefecture: SourcePlace = {
      ...createTown(tokenizer, capital, ''),
      kind: 'prefecture',
      name: row.name,
      aliases: [row.name.replace(/[都府県]$/, ''), ...row.aliases.split(',')],
    };
    // The record of the national capital (PPLC) is the prefecture 東京都 itself.
    const towns = prefectureCities
      .filter(({ featureCode }) => featureCode !== 'PPLC')
      .map((city) => createTown(tokenizer, city, row.name));
    return [...towns, prefecture];
  });
}
