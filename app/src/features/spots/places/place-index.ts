import { createPlace, type Place } from './place';

/** A tuple, because field names would be a third of the file. */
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

export interface PlaceIndex {
  details: string[];
  /** Sorted by descending size. */
  rows: PlaceRow[];
}

/** Loads the bundled index. Its keys are precomputed, so loading needs no further work. */
export async function loadPlaceIndex(): Promise<PlaceIndex> {
  const indexModule = await import('./place-index.generated.json');
  return indexModule.default as PlaceIndex;
}

export function decodePlace(index: PlaceIndex, row: PlaceRow): Place {
  const [, , kind, name, detailIndex, lat, lon] = row;
  const detail = index.details[detailIndex] ?? '';
  return createPlace({ id: `${kind}:${name}:${lat},${lon}`, kind, lat, lon, name, detail });
}
