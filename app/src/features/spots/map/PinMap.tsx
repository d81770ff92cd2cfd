import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../../core/context';
import type { PagedQuery } from '../../../core/data/use-paged-query';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, RAISED_SHADOW, SPACE } from '../../../ui/tokens';
import { MapStore } from './map-store';
import { SpotMap } from './SpotMap';
import { useSpotMarkers } from './use-spot-markers';

interface PinMapProps {
  query: PagedQuery<Spot>;
  /** Shown over the top of the map, so that its appearance resizes nothing. */
  message: string | undefined;
  onLocate(): void;
  onFailure(): void;
}

/** The spots of `query` as pins, with the controls that lie over the map. */
export const PinMap = observer(function PinMap({
  query,
  message,
  onLocate,
  onFailure,
}: PinMapProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { camera, setCamera } = useAccount().getStore(MapStore);
  const markers = useSpotMarkers(query.items ?? []);
  return (
    <>
      <SpotMap camera={camera} markers={markers} onCameraChange={setCamera} onFailure={onFailure} />
      <View style={styles.notices}>
        {query.error ? (
          <Notice
            isError
            icon={CloudOff}
            message={t`Couldn't load the latest.`}
            action={<Button variant="plain" label={t`Retry`} onPress={query.retryFetch} />}
          />
        ) : (
          message !== undefined && <Notice icon={MapPin} message={message} />
        )}
      </View>
      <View style={styles.locateButton}>
        <IconButton icon={LocateFixed} label={t`Go to my location`} onPress={onLocate} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Wider than the page, so that a message fits beside its button at 320 points.
  notices: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm },
  // Centred above the floating button.
  locateButton: {
    position: 'absolute',
    right: 27,
    bottom: 92,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: RAISED_SHADOW,
  },
}));
