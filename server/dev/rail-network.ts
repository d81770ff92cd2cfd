import { createRequire } from 'node:module';

import type { Feature, FeatureCollection, MultiLineString, Point, Position } from 'geojson';

// Only the fields of japan-train-data that come from ekidata.jp.
interface Station {
  /** Shared by the records of one interchange. */
  gid: number;
  name: { ja: string };
  location: { lat: number; lng: number };
}

interface Line {
  id: number;
  name: { ja: string };
  stations: Station[];
}

type LineFeature = Feature<MultiLineString, { lineId: number; isJr: boolean }>;
type StationFeature = Feature<Point, { name: string; lineCount: number }>;

// These services skip stations on other lines' tracks, and would draw as chords across the city.
const THROUGH_SERVICE_PATTERN = /成田エクスプレス|湘南新宿ライン|上野東京ライン/;
const LOOP_LINE_PATTERN = /^JR山手線|大阪環状線|名城線/;
const MIN_BRANCH_GAP_DEGREES = 0.03;

function getPosition({ location }: Station): Position {
  return [Number(location.lng.toFixed(4)), Number(location.lat.toFixed(4))];
}

function getGapDegrees({ location: from }: Station, { location: to }: Station): number {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng);
}

/** A line lists its branches in one array. A long step past another station starts a branch. */
function isBranchStart(line: Line, previous: Station, station: Station): boolean {
  const gap = getGapDegrees(previous, station);
  return (
    gap > MIN_BRANCH_GAP_DEGREES &&
    line.stations.some(
      (other) => getGapDegrees(previous, other) < gap && getGapDegrees(other, station) < gap,
    )
  );
}

function splitBranches(line: Line): Station[][] {
  const closingStations = LOOP_LINE_PATTERN.test(line.name.ja) ? line.stations.slice(0, 1) : [];
  const branches: Station[][] = [];
  for (const station of [...line.stations, ...closingStations]) {
    const branch = branches.at(-1) ?? [];
    const previous = branch.at(-1);
    if (previous && !isBranchStart(line, previous, station)) branch.push(station);
    else branches.push([station]);
  }
  return branches.filter((branch) => branch.length > 1);
}

function getStationName(station: Station): string {
  return station.name.ja.replace(/[（〈].*/, '');
}

/** Returns the rail lines and stations of Japan as GeoJSON. */
export function loadRailNetwork(): { lines: FeatureCollection; stations: FeatureCollection } {
  // The package is 24 MB of untyped CommonJS, so it is loaded only when the style is built.
  const railData = createRequire(import.meta.url)('japan-train-data') as { lines: Line[] };
  // The package repeats a line for each prefecture that it crosses.
  const lines = [...new Map(railData.lines.map((line) => [line.id, line])).values()];
  const stationFeatures = new Map<string, StationFeature>();

  /** Counts a line at `station`, and returns the one position where all of its lines meet. */
  function registerStop(station: Station): Position {
    const name = getStationName(station);
    const key = `${station.gid}:${name}`;
    const feature = stationFeatures.get(key) ?? {
      type: 'Feature',
      properties: { name, lineCount: 0 },
      geometry: { type: 'Point', coordinates: getPosition(station) },
    };
    feature.properties.lineCount += 1;
    stationFeatures.set(key, feature);
    return feature.geometry.coordinates;
  }

  const lineFeatures = lines
    .filter((line) => !THROUGH_SERVICE_PATTERN.test(line.name.ja))
    .map((line): LineFeature => ({
      type: 'Feature',
      properties: { lineId: line.id, isJr: line.name.ja.startsWith('JR') },
      geometry: {
        type: 'MultiLineString',
        coordinates: splitBranches(line).map((branch) => branch.map(registerStop)),
      },
    }));
  return {
    lines: { type: 'FeatureCollection', features: lineFeatures },
    stations: { type: 'FeatureCollection', features: [...stationFeatures.values()] },
  };
}
