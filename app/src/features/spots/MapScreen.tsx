import { MAX_VIEWPORT_SPOTS } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount, useApp } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { Entry } from '../../ui/content/Entry';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { PagedList } from '../../ui/list/PagedList';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { CategoryChips } from './map/CategoryChips';
import { CreditsSheet } from './map/CreditsSheet';
import { MapStore } from './map/map-store';
import { PinMap } from './map/PinMap';
import { getPlaceCamera } from './map/place-camera';
import { PlaceSearch } from './map/PlaceSearch';
import { useDeviceLocation } from './map/use-device-location';
import { useMapAvailability } from './map/use-map-availability';
import { useViewportSpots } from './map/use-viewport-spots';
import type { Place } from './places/place';
import { useOpenSpot } from './sheet/use-open-spot';
import { SpotRow } from './SpotRow';

export const MapScreen = observer(function MapScreen(): ReactNode {
  const { t } = useLingui();
  const { isOnline } = useApp().connectivity;
  const account = useAccount();
  const store = account.getStore(MapStore);
  const navigation = useRootNavigation();
  const { openSheet } = useSheet();
  const openSpot = useOpenSpot();
  const centerOnDevice = useDeviceLocation();
  const query = useViewportSpots();
  const { isMapAvailable, unavailableNotice, reportFailure } = useMapAvailability();
  const [prefersList, setPrefersList] = useState(false);

  const locationStatus = store.location?.status;
  const lacksPermission = locationStatus === 'notGranted' || locationStatus === 'blocked';
  const emptyMessage = isOnline
    ? t`No spots here yet. Try another area, or add one with +.`
    : t`Spots that you view while online will be listed here.`;
  const truncationMessage = query.isTruncated
    ? t`Showing the top ${MAX_VIEWPORT_SPOTS} spots. Narrow the area to see more.`
    : undefined;

  function showPlace(place: Place): void {
    store.setCamera(getPlaceCamera(place));
    if (place.kind !== 'spot') return;
    store.setCategory(undefined);
    openSpot(place.id);
  }

  return (
    <Screen
      title={t`Map`}
      actions={
        <>
          <IconButton
            icon={Info}
            label={t`About the map`}
            onPress={() => openSheet(<CreditsSheet />)}
          />
          {isMapAvailable && (
            <IconButton
              icon={prefersList ? MapIcon : List}
              label={prefersList ? t`Show the map` : t`Show as a list`}
              onPress={() => setPrefersList(!prefersList)}
            />
          )}
        </>
      }
    >
      <PlaceSearch onSelect={showPlace}>
        <CategoryChips />
        {unavailableNotice}
        {isOnline && lacksPermission && (
          <Notice
            isBanner
            icon={LocateOff}
            message={t`See spots near you.`}
            action={<Button variant="plain" label={t`Enable location`} onPress={centerOnDevice} />}
          />
        )}
        <Column isFlexible>
          {isMapAvailable && !prefersList ? (
            <PinMap
              query={query}
              message={query.items?.length === 0 ? emptyMessage : truncationMessage}
              onLocate={centerOnDevice}
              onFailure={reportFailure}
            />
          ) : (
            <>
              {truncationMessage !== undefined && (
                <Notice isBanner icon={MapPin} message={truncationMessage} />
              )}
              <PagedList
                query={query}
                emptyState={<EmptyState icon={MapPin} message={emptyMessage} />}
                renderItem={(spot) => (
                  <Entry>
                    <SpotRow spot={spot} onPress={() => openSpot(spot.id)} />
                  </Entry>
                )}
              />
            </>
          )}
          <IconButton
            icon={Plus}
            label={t`Add spot`}
            variant="floating"
            isDisabled={!account.canWrite}
            onPress={() => navigation.navigate('NewSpot')}
          />
        </Column>
      </PlaceSearch>
    </Screen>
  );
});
