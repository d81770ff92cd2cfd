import { toRomaji } from 'wanakana';

import type { PlaceIndexFile, PlaceRow } from '../../src/features/spots/places/place-index';
import { joinSearchKeys } from '../../src/features/spots/places/search-key';
import { loadCuratedPlaces } from './curated-places';
import { guessReadings, hasKanji, loadTokenizer, type NameTokenizer } from './readings';
import type { SourcePlace } from './source-place';
import { loadStations } from './stations';
import { loadTowns } from './towns';

// Four decimal places are about 10 m.
const COORDINATE_DIGITS = 4;

function createKeys(tokenizer: NameTokenizer, place: SourcePlace): string {
  const name = place.kind === 'station' ? place.name.replace(/駅$/, '') : place.name;
  const names = [name, ...place.aliases, ...guessReadings(tokenizer, name)];
  const romajiNames = names.filter((text) => !hasKanji(text)).map((kana) => toRomaji(kana));
  return joinSearchKeys([...names, ...romajiNames]);
}

export async function buildPlaceIndex(): Promise<PlaceIndexFile> {
  const tokenizer = await loadTokenizer();
  const places = [...loadCuratedPlaces(), ...loadStations(), ...loadTowns(tokenizer)];
  const details = [...new Set(places.map(({ detail }) => detail))].sort();
  const rows = places
    .sort((a, b) => b.size - a.size)
    .map((place): PlaceRow => [
      createKeys(tokenizer, place),
      Math.round(place.size),
      place.kind,
      place.name,
      details.indexOf(place.detail),
      Number(place.lat.toFixed(COORDINATE_DIGITS)),
      Number(place.lon.toFixed(COORDINATE_DIGITS)),
    ]);
  return { details, rows };
}
