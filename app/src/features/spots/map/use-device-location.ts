import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount, useApp } from '../../../core/context';
import type { LocationResult } from '../../../platform/location';
import { useToast } from '../../../ui/Toast';
import { MapStore } from './map-store';

const NEIGHBORHOOD_ZOOM = 14;

/**
 * Keeps `MapStore.location` current without prompting, and returns the action of the location
 * buttons. The caller must be a MobX observer.
 */
export function useDeviceLocation(): () => Promise<void> {
  const { t } = useLingui();
  const { connectivity, platform } = useApp();
  const { isForeground } = connectivity;
  const store = useAccount().getStore(MapStore);
  const showToast = useToast();

  async function updateLocation(isRequested: boolean): Promise<LocationResult> {
    const wasBlocked = store.location?.status === 'blocked';
    const result = await platform.location.locateDevice({ mayPrompt: isRequested });
    store.setLocation(result);
    // An automatic update must not move the map away from an area that the member has chosen.
    const shouldCenter = isRequested || wasBlocked || store.isAtDefaultCenter;
    if (result.status === 'located' && shouldCenter)
      store.setCamera({ ...result.position, zoom: NEIGHBORHOOD_ZOOM });
    return result;
  }

  // Also runs on a return from the system settings.
  const updateAutomatically = useLatestCallback(() => void updateLocation(false));
  useEffect(() => {
    if (isForeground) updateAutomatically();
  }, [isForeground, updateAutomatically]);

  return async function centerOnDevice() {
    const { openSettings } = platform.location;
    if (store.location?.status === 'blocked' && openSettings) return openSettings();
    const { status } = await updateLocation(true);
    if (status === 'unavailable')
      showToast(t`Couldn't find your location. Check that location is on for this device.`);
    if (status === 'blocked' && !openSettings)
      showToast(t`Allow location for this site in your browser's settings.`);
  };
}
