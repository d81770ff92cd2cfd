import {
  formatBoundingBox,
  getDistanceMeters,
  parseBoundingBox,
} from '@atobanashi/contract/features/geography';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../../contract/test/property-options';
import { createClusters, findExpansionZoom } from '../../src/features/spots/map/clusters';
import { expandToGrid, getViewportBox, isInBox } from '../../src/features/spots/map/projection';
import { MAX_ZOOM, MIN_ZOOM } from '../../src/platform/map';

const PHONE_SIZE = { width: 390, height: 844 };
const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };

function createRange(min: number, max: number) {
  return fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
}

const zooms = createRange(MIN_ZOOM, MAX_ZOOM);
const cameras = fc.record({ lat: createRange(-85, 85), lng: createRange(-180, 180), zoom: zooms });
const pointLists = fc.array(
  fc.record({ lat: createRange(35.5, 35.75), lng: createRange(139.5, 139.75) }),
  { maxLength: 40, size: 'max' },
);

test('Tokyo Station is 403 km from Osaka Station', () => {
  expect(getDistanceMeters(TOKYO_STATION, { lat: 34.7025, lng: 135.4959 }) / 1000).toBeCloseTo(
    403,
    0,
  );
});

test('a phone shows 3 km of Tokyo from side to side at zoom 13', () => {
  const { lat } = TOKYO_STATION;
  const [west, , east] = getViewportBox({ ...TOKYO_STATION, zoom: 13 }, PHONE_SIZE);

  expect(getDistanceMeters({ lat, lng: west }, { lat, lng: east })).toBeCloseTo(3024, -1);
});

test('the expanded box contains the viewport', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const viewport = getViewportBox(camera, PHONE_SIZE);
      const [west, south, east, north] = viewport;
      const box = expandToGrid(viewport);
      return isInBox({ lat: south, lng: west }, box) && isInBox({ lat: north, lng: east }, box);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the server accepts the box of every camera', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const bbox = formatBoundingBox(expandToGrid(getViewportBox(camera, PHONE_SIZE)));
      return parseBoundingBox(bbox) !== undefined;
    }),
    PROPERTY_OPTIONS,
  );
});

test('every point is in exactly one cluster', () => {
  fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => {
      const items = createClusters(points, zoom).flatMap((cluster) => cluster.items);
      return items.length === points.length && points.every((point) => items.includes(point));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no two touch targets overlap', () => {
  fc.assert(
    fc.property(pointLists, zooms, (points, zoom) => {
      const centers = createClusters(points, zoom).map((cluster) => cluster.point);
      return centers.every((first, index) =>
        centers
          .slice(index + 1)
          .every(({ x, y }) => Math.max(Math.abs(first.x - x), Math.abs(first.y - y)) >= 44),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('identical points split at no zoom', () => {
  expect(findExpansionZoom([TOKYO_STATION, TOKYO_STATION], 13)).toBeUndefined();
});
