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
const GRID_CELL_DEGREES = 0.007;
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

function getGridCell({ lat, lon }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(lat / GRID_CELL_DEGREES) + rowOffset;
  const column = Math.floor(lon / GRID_CELL_DEGREES) + columnOffset;
  return `${row},${column}`;
}

/** Counts, for each grid cell, the stations in it and in the eight cells around it. */
function countNearbyStations(stations: Station[]): Map<string, number> {
  const countsByCell = new Map<string, number>();
  for (const station of stations) {
    for (const rowOffset of [-1, 0, 1]) {
      for (const columnOffset of [-1, 0, 1]) {
        const cell = getGridCell(station, rowOffset, columnOffset);
        countsByCell.set(cell, (countsByCell.get(cell) ?? 0) + 1);
      }
    }
  }
  return countsByCell;
}

/** The source has no passenger counts, so size grows with lines and with stations nearby. */
function estimateSize(station: Station, nearbyCounts: Map<string, number>): number {
  const nearbyCount = nearbyCounts.get(getGridCell(station)) ?? 1;
  return Math.round(SIZE_PER_LINE * Math.sqrt(station.lineNames.length ** 3 * nearbyCount));
}

export function loadStations(): SourcePlace[] {
  const stations = mergeStationRecords();
  applyRenames(stations);
  applyAliases(stations);
  const nearbyCounts = countNearbyStations(stations);
  return stations
    .filter(({ lineNames }) => lineNames.length > 0)
    .map((station) => ({
      kind: 'station',
      name: `${station.name}駅`,
      detail: station.lineNames.slice(0, SHOWN_LINE_COUNT).join('・'),
      lat: station.lat,
      lon: station.lon,
      aliases: station.aliases,
      size: estimateSize(station, nearbyCounts),
    }));
}
