import * as geography from '@atobanashi/contract/features/geography';

/** Geocoder results name the longitude `lon`, whereas the API names it `lng`. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return geography.getDistanceMeters(
    { lat: from.lat, lng: from.lon },
    { lat: to.lat, lng: to.lon },
  );
}
