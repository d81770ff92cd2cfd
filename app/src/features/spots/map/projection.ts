import type { BoundingBox, Coordinates } from '@atobanashi/contract/features/geography';
import type { MapCamera } from '../../../platform/map';

// The width of the world at zoom 0 in both MapLibre libraries, in points.
const WORLD_SIZE = 512;
// About 870 m of latitude.
const MIN_GRID_DEGREES = 1 / 128;
const MIN_GRID_COLUMNS = 2;

export interface Point {
  x: number;
  y: number;
}

/** Returns the Web Mercator position in points, east and north of latitude 0, longitude 0. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    x: (lng / 360) * worldSize,
    y: (Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * worldSize,
  };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    lng: (x / worldSize) * 360,
    lat: (Math.atan(Math.sinh((y / worldSize) * 2 * Math.PI)) * 180) / Math.PI,
  };
}

/** Computed instead of read from the map, so that the list also works where no map can be drawn. */
export function getViewportBox(
  camera: MapCamera,
  { width, height }: { width: number; height: number },
): BoundingBox {
  const { x, y } = projectCoordinates(camera, camera.zoom);
  const southWest = unprojectPoint({ x: x - width / 2, y: y - height / 2 }, camera.zoom);
  const northEast = unprojectPoint({ x: x + width / 2, y: y + height / 2 }, camera.zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/**
 * Expands a box to grid lines. The centre of a viewport may be the member's position, which the
 * expanded box does not reveal. A small pan also gives the same box, and so needs no request.
 */
export function expandToGrid([west, south, east, north]: BoundingBox): BoundingBox {
  const step = Math.max(
    MIN_GRID_DEGREES,
    2 ** Math.floor(Math.log2((east - west) / MIN_GRID_COLUMNS)),
  );
  const roundDown = (degrees: number): number => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number): number => Math.ceil(degrees / step) * step;
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}

export function isInBox(
  { lat, lng }: Coordinates,
  [west, south, east, north]: BoundingBox,
): boolean {
  return south <= lat && lat <= north && west <= lng && lng <= east;
}
