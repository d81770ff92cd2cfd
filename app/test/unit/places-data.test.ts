import { expect, test } from 'vitest';

import { buildPlaceIndex } from '../../scripts/places/build-index';
import { loadCuratedPlaces } from '../../scripts/places/curated-places';
import { loadStations } from '../../scripts/places/stations';
import { getDistanceMeters } from '../../src/features/spots/places/distance';
import { createGeocoder } from '../../src/features/spots/places/geocoder';
import { loadPlaceIndex } from '../../src/features/spots/places/place-index';

const WALKING_DISTANCE_METERS = 1500;
const STATED_DISTANCE_TOLERANCE_METERS = 750;
const TEST_OPTIONS = { timeout: 120_000 };

test('each curated place lies at its stated distance from its station', TEST_OPTIONS, () => {
  const stations = loadStations();
  for (const place of loadCuratedPlaces()) {
    const namesakes = stations.filter(({ name }) => name === place.stationName);
    const meters = Math.min(...namesakes.map((station) => getDistanceMeters(place, station)));
    if (place.stationKilometers === undefined) {
      expect.soft(meters, place.name).toBeLessThan(WALKING_DISTANCE_METERS);
    } else {
      const errorMeters = Math.abs(meters - place.stationKilometers * 1000);
      expect.soft(errorMeters, place.name).toBeLessThan(STATED_DISTANCE_TOLERANCE_METERS);
    }
  }
});

test('each curated place is found by its name and every alias', TEST_OPTIONS, async () => {
  const geocoder = createGeocoder(async () => []);
  for (const place of loadCuratedPlaces()) {
    for (const query of [place.name, ...place.aliases]) {
      const names = (await geocoder.search(query)).map(({ name }) => name);
      expect.soft(names, query).toContain(place.name);
    }
  }
});

test('the committed index equals the output of `npm run places:build`', TEST_OPTIONS, async () => {
  const { details, rows } = await loadPlaceIndex();
  const builtIndex = await buildPlaceIndex();
  expect(details).toEqual(builtIndex.details);
  expect(rows).toHaveLength(builtIndex.rows.length);
  // Row by row, because a diff of the whole index is too slow to print.
  rows.forEach((row, rowIndex) => expect(row).toEqual(builtIndex.rows[rowIndex]));
});
