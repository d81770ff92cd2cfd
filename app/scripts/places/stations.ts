import { lines } from 'japan-train-data';

import { getDistanceMeters, type Coordinates } from '../../src/features/spots/places/distance';
import { readTable } from './read-table';
import type { SourcePlace } from './source-place';

interface Station extends Coordinates {
  name: string;
  aliases: string[];
  lineNames: string[];
}

const SAME_STATION_METERS = 450;
const NEIGHBORHOOD_DEGREES = 0.01;
const SIZE_PER_LINE = 10;
const SHOWN_LINE_COUNT = 2;

/** Splits 押上〈スカイツリー前〉 into the name and its bracketed subtitle. */
function splitSubtitle(text: string): { name: string; subtitle: string } {
  const [name = '', subtitle = ''] = text.normalize('NFKC').split(/[()〈〉]/);
  return { name: name.replace(/駅$/, ''), subtitle };
}

/** The source has a record per station and line. This merges the nearby records of one name. */
function mergeStationRecords(): Station[] {
  const stationsByName = new Map<string, Station[]>();
  for (const line of lines.toSorted((a, b) => a.id - b.id)) {
    const lineName = splitSubtitle(line.name.ja).name;
    for (const record of line.stations) {
      const { name, subtitle } = splitSubtitle(record.name.ja);
      const position = { lat: record.location.lat, lon: record.location.lng };
      const nameKey = name.replaceAll('ケ', 'ヶ');
      const namesakes = stationsByName.get(nameKey) ?? [];
      let station = namesakes.find((it) => getDistanceMeters(it, position) < SAME_STATION_METERS);
      if (!station) {
        station = { ...position, name, aliases: [], lineNames: [] };
        stationsByName.set(nameKey, [...namesakes, station]);
      }
      station.aliases.push(subtitle);
      if (!station.lineNames.includes(lineName)) station.lineNames.push(lineName);
    }
  }
  return [...stationsByName.values()].flat();
}

function applyRenames(stations: Station[]): void {
  for (const row of readTable('renamed-stations.txt', ['oldName', 'line', 'name', 'aliases'])) {
    const station = stations.find(
      ({ name, lineNames }) => name === row.oldName && lineNames.join().includes(row.line),
    );
    if (!station) throw new Error(`renamed-stations.txt: no ${row.oldName} on ${row.line}`);
    // Other operators' lines at the same station keep the old name.
    const lineNames = station.lineNames.filter((lineName) => lineName.includes(row.line));
    station.lineNames = station.lineNames.filter((lineName) => !lineNames.includes(lineName));
    const aliases = [row.oldName, ...row.aliases.split(',')];
    stations.push({ ...station, name: row.name, aliases, lineNames });
  }
}

function applyAliases(stations: Station[]): void {
  for (const row of readTable('station-aliases.txt', ['name', 'aliases'])) {
    const namesakes = stations.filter(({ name }) => name === row.name);
    if (namesakes.length === 0) throw new Error(`station-aliases.txt: no station ${row.name}`);
    for (const station of namesakes) station.aliases.push(...row.aliases.split(','));
  }
}

/** The source has no passenger counts, so size grows with lines and with stations nearby. */
function estimateSize(station: Station, stations: Station[]): number {
  const neighbors = stations.filter(
    ({ lat, lon }) =>
      Math.abs(lat - station.lat) < NEIGHBORHOOD_DEGREES &&
      Math.abs(lon - station.lon) < NEIGHBORHOOD_DEGREES,
  );
  return SIZE_PER_LINE * station.lineNames.length ** 1.5 * Math.sqrt(neighbors.length);
}

export function loadStations(): SourcePlace[] {
  const stations = mergeStationRecords();
  applyRenames(stations);
  applyAliases(stations);
  return stations
    .filter(({ lineNames }) => lineNames.length > 0)
    .map((station) => ({
      kind: 'station',
      name: `${station.name}駅`,
      detail: station.lineNames.slice(0, SHOWN_LINE_COUNT).join('・'),
      lat: station.lat,
      lon: station.lon,
      aliases: station.aliases,
      size: estimateSize(station, stations),
    }));
}
