import type { Spot } from '@atobanashi/contract/features/spots';
import { msg } from '@lingui/core/macro';
import { Platform } from 'react-native';

export const LINK_FAILURE_MESSAGE = msg`Couldn't open the link.`;

function formatCoordinates({ lat, lng }: Spot): string {
  return encodeURIComponent(`${lat.toFixed(6)},${lng.toFixed(6)}`);
}

/** Opens on any device, in the Google Maps app or else in a browser. */
export function getUniversalMapUrl(spot: Spot): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(spot)}`;
}

/** Opens the maps app that comes with this device. */
export function getDeviceMapUrl(spot: Spot): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${formatCoordinates(spot)}&q=${encodeURIComponent(spot.name)}`
    : getUniversalMapUrl(spot);
}
