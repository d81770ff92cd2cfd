import {
  MAX_POSITION_AGE_MS,
  POSITION_TIMEOUT_MS,
  type LocationResult,
  type LocationService,
} from '../location';

function requestPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', position: { lat: coords.latitude, lng: coords.longitude } }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'blocked' : 'unavailable' }),
      { maximumAge: MAX_POSITION_AGE_MS, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const location: LocationService = {
  async locateDevice({ mayPrompt }) {
    if (mayPrompt) return requestPosition();
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'granted') return requestPosition();
    return { status: state === 'denied' ? 'blocked' : 'notGranted' };
  },
};
