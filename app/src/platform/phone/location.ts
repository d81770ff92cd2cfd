import type { Coordinates } from '@atobanashi/contract/features/geography';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import {
  MAX_POSITION_AGE_MS,
  POSITION_TIMEOUT_MS,
  type LocationResult,
  type LocationService,
} from '../location';

async function getPosition(mayPrompt: boolean): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** expo-location has no timeout option, and may get no fix underground. */
function locateWithTimeout(mayPrompt: boolean): Promise<LocationResult> {
  return new Promise((resolve) => {
    const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
    getPosition(mayPrompt)
      .then((position) => resolve({ status: 'located', position }), resolveUnavailable)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async locateDevice({ mayPrompt }) {
    const permission = mayPrompt
      ? await requestForegroundPermissionsAsync()
      : await getForegroundPermissionsAsync();
    if (permission.granted) return locateWithTimeout(mayPrompt);
    return { status: permission.canAskAgain ? 'notGranted' : 'blocked' };
  },
  openSettings: () => Linking.openSettings(),
};
