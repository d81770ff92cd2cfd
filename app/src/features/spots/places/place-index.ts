import { createPlace, type Place } from './place';

/** A tuple, so that the file does not repeat field names 11,000 times. */
export type PlaceRow = [
  /** Every search key of the place, as `joinSearchKeys` returns them. */
  keys: string,
  /** Population in thousands, or an equivalent for stations and landmarks. */
  size: number,
  kind: Place['kind'],
  name: string,
  detailIndex: number,
  lat: number,
  lon: number,
];

export interface PlaceIndexFile {
  details: string[];
  /** Sorted by descending size. */
  rows: PlaceRow[];
}

export interface PlaceIndex extends PlaceIndexFile {
  /** The keys of all rows in one string, so that a native `indexOf` does the scanning. */
  keyText: string;
  /** For each row, the offset in `keyText` at which its keys end. */
  keyEndOffsets: number[];
}

let cachedIndex: PlaceIndex | undefined;

function createPlaceIndex(file: PlaceIndexFile): PlaceIndex {
  const rowKeys = file.rows.map((row) => row[0]);
  let offset = 0;
  const keyEndOffsets = rowKeys.map((keys) => (offset += keys.length));
  return { ...file, keyText: rowKeys.join(''), keyEndOffsets };
}

/** Loads the bundled index on first use. A failed load is retried by the next call. */
export async function loadPlaceIndex(): Promise<PlaceIndex> {
  if (cachedIndex) return cachedIndex;
  const indexModule = await import('./place-index.generated.json');
  cachedIndex = createPlaceIndex(indexModule.default as PlaceIndexFile);
  return cachedIndex;
}

/** Returns the rows with a key that contains `key`, biggest first. */
export function findRowsContaining(index: PlaceIndex, key: string): PlaceRow[] {
  if (key === '') return [];
  const { rows, keyText, keyEndOffsets } = index;
  const foundRows: PlaceRow[] = [];
  let matchOffset = keyText.indexOf(key);
  for (let rowIndex = 0; matchOffset !== -1; rowIndex += 1) {
    const endOffset = keyEndOffsets[rowIndex] as number;
    if (matchOffset >= endOffset) continue;
    foundRows.push(rows[rowIndex] as PlaceRow);
    matchOffset = keyText.indexOf(key, endOffset);
  }
  return foundRows;
}

export function decodePlace(index: PlaceIndex, row: PlaceRow): Place {
  const [, , kind, name, detailIndex, lat, lon] = row;
  const detail = index.details[detailIndex] ?? '';
  return createPlace({ id: `${kind}:${name}:${lat},${lon}`, kind, lat, lon, name, detail });
}
