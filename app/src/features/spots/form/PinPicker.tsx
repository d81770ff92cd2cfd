import { wrapLongitude, type Coordinates } from '@atobanashi/contract/features/geography';
import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../../platform/map';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/tokens';
import { useBackButton } from '../../../ui/use-back-button';
import { getPlaceCamera } from '../map/place-camera';
import { PlaceSearch } from '../map/PlaceSearch';
import { SpotMap } from '../map/SpotMap';
import { useMapAvailability } from '../map/use-map-availability';
import type { Place } from '../places/place';

// From further out, one point on the screen covers more than about 10 m.
const MIN_PIN_ZOOM = 12.5;
const PIN_SIZE = 48;
// The icon's tip is 10 of its 24 units below its centre.
const PIN_TIP_OFFSET = (PIN_SIZE * 10) / 24;

interface PinPickerProps {
  initialCamera: MapCamera;
  /** `place` is the search result that was chosen last, if any. */
  onConfirm(pin: Coordinates, place: Place | undefined): void;
  onBack(): void;
}

/** The pin stays at the centre and the map moves beneath it, so that no finger covers it. */
export const PinPicker = observer(function PinPicker({
  initialCamera,
  onConfirm,
  onBack,
}: PinPickerProps): ReactNode {
  const { t } = useLingui();
  const [camera, setCamera] = useState(initialCamera);
  const [place, setPlace] = useState<Place>();
  const { isMapAvailable, unavailableNotice, reportFailure } = useMapAvailability();
  const isPrecise = camera.zoom >= MIN_PIN_ZOOM;
  useBackButton(onBack);

  function selectPlace(selectedPlace: Place): void {
    setPlace(selectedPlace);
    setCamera(getPlaceCamera(selectedPlace));
  }

  return (
    <Screen title={t`Choose the location`} onBack={onBack}>
      <PlaceSearch onSelect={selectPlace}>
        <Column isFlexible style={styles.map}>
          {unavailableNotice}
          {isMapAvailable ? (
            <>
              <SpotMap
                camera={camera}
                markers={[]}
                onCameraChange={setCamera}
                onFailure={reportFailure}
              />
              <View style={[StyleSheet.absoluteFill, styles.pin]}>
                <Icon icon={MapPin} size={PIN_SIZE} color="onPrimary" fill="primary" />
              </View>
            </>
          ) : (
            <EmptyState
              icon={MapPin}
              message={place?.display_name ?? t`Search for a place to set the location.`}
            />
          )}
        </Column>
        <Column gap="sm" style={styles.controls}>
          {(isMapAvailable || !isPrecise) && (
            <Text variant="caption" color="textMuted" isCentered>
              {isPrecise
                ? t`Move the map until the pin is on the spot.`
                : t`Zoom in, or search for a nearby station.`}
            </Text>
          )}
          <Button
            label={t`Use this location`}
            isDisabled={!isPrecise || (!isMapAvailable && !place)}
            onPress={() => onConfirm({ lat: camera.lat, lng: wrapLongitude(camera.lng) }, place)}
          />
        </Column>
      </PlaceSearch>
    </Screen>
  );
});

const styles = StyleSheet.create({
  map: { marginTop: SPACE.sm },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    transform: [{ translateY: -PIN_TIP_OFFSET }],
  },
  controls: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
});
