import type { MapCamera } from '../map';

/** Converts `camera` to the form that both MapLibre libraries take. */
export function toCameraOptions({ lat, lng, zoom }: MapCamera): {
  center: [lng: number, lat: number];
  zoom: number;
} {
  return { center: [lng, lat], zoom };
}
