import { readJapaneseCities, type City } from './geonames';
import { readTable } from './read-table';
import { hasKanji, type NameTokenizer } from './readings';
import type { SourcePlace } from './source-place';

const JAPANESE_PATTERN = /^[ぁ-ゖァ-ヶー々一-鿿]+$/;
const TOWN_SUFFIX_PATTERN = /[市区町村]$/;
const LATIN_SUFFIX_PATTERN = /[- ](shi|ku|machi|chō|mura|town|city)$/i;
const CAPITAL_FEATURE_CODES = ['PPLA', 'PPLC'];
// GeoNames records whose best Japanese alias is misspelt or incomplete.
const NAME_CORRECTIONS: Record<string, string> = {
  さいたま: 'さいたま市',
  調布ヶ丘: '調布市',
  加古川町本町: '加古川市',
  茨城市: '茨木市',
  松坂市: '松阪市',
  仁賀保市: 'にかほ市',
  夷隅市: 'いすみ市',
  霞浦市: 'かすみがうら市',
  河北市: 'かほく市',
  鰺澤町: '鰺ヶ沢町',
};

function getStem(name: string): string {
  return name.replace(TOWN_SUFFIX_PATTERN, '');
}

/** GeoNames aliases carry no language, so the dictionary separates 横浜市 from Chinese 横滨市. */
function scoreJapaneseName(tokenizer: NameTokenizer, name: string): number {
  const tokens = tokenizer.tokenize(name);
  const stem = getStem(name);
  const isKnown = tokens.every((token) => token.word_type === 'KNOWN');
  const isSingleWord = tokens[0]?.surface_form.startsWith(stem) ?? false;
  return (
    (hasKanji(name) ? 8 : 0) + (isKnown ? 4 : 0) + (isSingleWord ? 2 : 0) + (stem === name ? 0 : 1)
  );
}

function createTown(tokenizer: NameTokenizer, city: City, prefectureName: string): SourcePlace {
  const japaneseNames = city.alternateNames
    .filter((alias) => JAPANESE_PATTERN.test(alias))
    .sort(
      (a, b) =>
        scoreJapaneseName(tokenizer, b) - scoreJapaneseName(tokenizer, a) || b.length - a.length,
    );
  const sourceName = japaneseNames[0] ?? city.name;
  const name = NAME_CORRECTIONS[sourceName] ?? sourceName;
  // Many cities are listed without 市, and people search both with and without it.
  const suffixVariant = TOWN_SUFFIX_PATTERN.test(name) ? getStem(name) : `${name}市`;
  const latinStem = city.name.replace(LATIN_SUFFIX_PATTERN, '');
  return {
    kind: 'town',
    name,
    detail: prefectureName,
    lat: city.latitude,
    lon: city.longitude,
    aliases: [...japaneseNames, suffixVariant, city.name, latinStem],
    size: city.population / 1000,
  };
}

/** GeoNames lists some towns of a prefecture twice (甲府市 and 甲府). This keeps the bigger record. */
function removeDuplicateTowns(towns: SourcePlace[]): SourcePlace[] {
  const ascending = towns.toSorted((a, b) => a.size - b.size);
  return [...new Map(ascending.map((town) => [getStem(town.name), town])).values()];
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
    return [...removeDuplicateTowns(towns), prefecture];
  });
}
