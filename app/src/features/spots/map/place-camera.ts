import type { Coordinates } from '@atobanashi/contract/features/geography';
import type { MapCamera } from '../../../platform/map';
import type { Place } from '../places/place';

const ZOOM_BY_KIND: Record<Place['kind'], number> = {
  prefecture: 10,
  town: 12,
  area: 14,
  station: 14,
  landmark: 15,
  spot: 16,
};

export function getPlaceCamera({ lat, lon, kind }: Place): MapCamera {
  return { lat, lng: lon, zoom: ZOOM_BY_KIND[kind] };
}

export function getSpotCamera({ lat, lng }: Coordinates): MapCamera {
  return { lat, lng, zoom: ZOOM_BY_KIND.spot };
}
