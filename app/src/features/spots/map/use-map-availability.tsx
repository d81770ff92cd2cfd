import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useApp } from '../../../core/context';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

interface MapAvailability {
  isMapAvailable: boolean;
  /** Says why the map is unavailable. Null while it is available. */
  unavailableNotice: ReactNode;
  reportFailure(): void;
}

/** The caller must be a MobX observer. */
export function useMapAvailability(): MapAvailability {
  const { t } = useLingui();
  const { isOnline } = useApp().connectivity;
  const [hasFailed, setHasFailed] = useState(false);
  // Tiles fail as the connection drops, so a reconnection retries by itself.
  if (hasFailed && !isOnline) setHasFailed(false);

  const isMapAvailable = isOnline && !hasFailed;
  return {
    isMapAvailable,
    reportFailure: () => setHasFailed(true),
    unavailableNotice: isMapAvailable ? null : (
      <Notice
        isBanner
        icon={MapPinOff}
        message={isOnline ? t`Couldn't load the map.` : t`Map unavailable offline`}
        action={
          isOnline && (
            <Button variant="plain" label={t`Retry`} onPress={() => setHasFailed(false)} />
          )
        }
      />
    ),
  };
}
