export interface Coordinates {
  lat: number;
  lon: number;
}

const METERS_PER_DEGREE = 111_195;

/** Returns the equirectangular distance, which is accurate at the scale of a prefecture. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lon - from.lon) * longitudeScale) * METERS_PER_DEGREE;
}
