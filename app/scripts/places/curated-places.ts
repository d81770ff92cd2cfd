import { readTable } from './read-table';
import type { SourcePlace } from './source-place';

interface CuratedPlace extends SourcePlace {
  /** A station of the rail data, against which a test checks the coordinates. */
  stationName: string;
  /** The stated distance from that station, or undefined if it is within walking distance. */
  stationKilometers: number | undefined;
}

const TABLES = [
  { fileName: 'areas.txt', kind: 'area', size: 200 },
  { fileName: 'landmarks.txt', kind: 'landmark', size: 150 },
  { fileName: 'wards.txt', kind: 'town', size: 140 },
  { fileName: 'new-stations.txt', kind: 'station', size: 20 },
] as const;

/** Returns the model-written places that no package supplies. */
export function loadCuratedPlaces(): CuratedPlace[] {
  return TABLES.flatMap(({ fileName, kind, size }) =>
    readTable(fileName, ['name', 'aliases', 'detail', 'lat', 'lon', 'station']).map((row) => {
      const [stationName, kilometers] = row.station.split(' ');
      return {
        kind,
        size,
        name: kind === 'station' ? `${row.name}駅` : row.name,
        aliases: row.aliases.split(','),
        detail: row.detail,
        lat: Number(row.lat),
        lon: Number(row.lon),
        stationName: `${stationName}駅`,
        stationKilometers: kilometers === undefined ? undefined : Number(kilometers),
      };
    }),
  );
}
