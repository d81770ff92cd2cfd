const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
const DECIMAL_PATTERN = /^\s*-?\d+(\.\d+)?(e-?\d+)?\s*$/;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** In degrees. `west` exceeds `east` if the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Maps any longitude to the range -180 to 180. A map reports larger ones after a pan around the globe. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns a box that contains the circle of `radiusMeters` around `center`. */
export function getBoundingBox({ lat, lng }: Coordinates, radiusMeters: number): BoundingBox {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(lat));
  return [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
}

/** Formats a box, whose edges may be out of range, as a valid `bbox` parameter. */
export function formatBoundingBox([west, south, east, north]: BoundingBox): string {
  const spansGlobe = east - west >= 360;
  return [
    spansGlobe ? -180 : wrapLongitude(west),
    Math.max(-90, south),
    spansGlobe ? 180 : wrapLongitude(east),
    Math.min(90, north),
  ].join(',');
}

/** Parses `west,south,east,north`. Returns undefined if `text` is malformed or out of range. */
export function parseBoundingBox(text: string): BoundingBox | undefined {
  const parts = text.split(',');
  if (parts.length !== 4 || !parts.every((part) => DECIMAL_PATTERN.test(part))) return undefined;
  const box = parts.map(Number) as BoundingBox;
  const [west, south, east, north] = box;
  const isInRange =
    Math.abs(west) <= 180 && Math.abs(east) <= 180 && -90 <= south && south <= north && north <= 90;
  return isInRange ? box : undefined;
}
