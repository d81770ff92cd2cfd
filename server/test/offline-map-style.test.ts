import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';

import { createOfflineMapStyle } from '../dev/offline-map-style';
import { loadRailNetwork } from '../dev/rail-network';

test('the style conforms to the MapLibre style specification', () => {
  expect(validateStyleMin(createOfflineMapStyle())).toEqual([]);
});

test('the style refers to no external resource', () => {
  expect(JSON.stringify(createOfflineMapStyle())).not.toMatch(/"(glyphs|sprite|tiles|url)"|:\/\//);
});

test('an interchange is one labelled point', () => {
  const { features } = loadRailNetwork().stations;
  expect(features.filter(({ properties }) => properties?.name === '東京')).toMatchObject([
    { geometry: { coordinates: [expect.closeTo(139.766), expect.closeTo(35.681)] } },
  ]);
});
