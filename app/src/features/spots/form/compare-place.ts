import { getDistanceMeters, type Coordinates } from '@atobanashi/contract/features/geography';
import { DUPLICATE_RADIUS_METERS } from '@atobanashi/contract/features/spots';
import type { Place } from '../places/place';

/** A pin that moves no further than this is being adjusted within one place. */
const ADJUSTMENT_RADIUS_METERS = 200;

/** Returns the name of `place` if it is a venue and `pin` is still on it. */
export function getVenueName(pin: Coordinates, place: Place | undefined): string {
  if (place?.kind !== 'landmark' && place?.kind !== 'spot') return '';
  const distance = getDistanceMeters(pin, { lat: place.lat, lng: place.lon });
  return distance <= DUPLICATE_RADIUS_METERS ? place.name : '';
}

/** Compares the place that a form describes with a newly chosen one. A restored draft has no pin. */
export function comparePlace(
  described: { name: string; pin: Coordinates | undefined },
  chosen: { venueName: string; pin: Coordinates },
): 'same' | 'different' | 'unknown' {
  const distance = described.pin && getDistanceMeters(described.pin, chosen.pin);
  if (distance !== undefined && distance <= DUPLICATE_RADIUS_METERS) return 'same';
  if (chosen.venueName !== '')
    return described.name.includes(chosen.venueName) ? 'same' : 'different';
  if (distance === undefined) return 'unknown';
  return distance <= ADJUSTMENT_RADIUS_METERS ? 'same' : 'different';
}
