import { spotEndpoints } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CallApi } from '../../../core/api';
import { useAccount } from '../../../core/context';
import { getQueryKey } from '../../../core/data/query-client';
import { useDebouncedValue } from '../../../core/use-debounced-value';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Column, layoutStyles } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/list/Skeleton';
import { LoadError } from '../../../ui/LoadError';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createGeocoder } from '../places/geocoder';
import { createPlace, type Place } from '../places/place';

const DEBOUNCE_MS = 250;

const ICON_BY_KIND: Record<Place['kind'], LucideIcon> = {
  prefecture: MapIcon,
  town: MapIcon,
  area: MapIcon,
  station: TrainFront,
  landmark: Landmark,
  spot: MapPin,
};

async function searchSpots(callApi: CallApi, query: string): Promise<Place[]> {
  const { items } = await callApi(spotEndpoints.searchSpots, { q: query });
  return items.map(({ id, name, address, lat, lng }) =>
    createPlace({ id, kind: 'spot', name, detail: address, lat, lon: lng }),
  );
}

interface PlaceResultsProps {
  query: string;
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlaceResults({ query, onSelect, onClose }: PlaceResultsProps): ReactNode {
  const { t } = useLingui();
  const { callApi, queryClient } = useAccount();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const getSpotQuery = (q: string): FetchQueryOptions<Place[]> => ({
    queryKey: getQueryKey(spotEndpoints.searchSpots, { q }),
    queryFn: () => searchSpots(callApi, q),
    gcTime: 0,
  });
  const geocoder = createGeocoder((text) => queryClient.fetchQuery(getSpotQuery(text)));
  // The geocoder does not wait for a slow server, so it runs again once the spots have arrived.
  const { isSuccess: areSpotsLoaded } = useQuery(getSpotQuery(debouncedQuery));
  const places = useQuery({
    queryKey: ['places', debouncedQuery, areSpotsLoaded],
    queryFn: () => geocoder.search(debouncedQuery),
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  if (places.error) return <LoadError error={places.error} onRetry={() => void places.refetch()} />;
  if (!places.data) return <Skeleton entryCount={1} />;
  if (places.data.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        message={t`No place found`}
        action={<Button variant="secondary" label={t`Find it on the map`} onPress={onClose} />}
      />
    );
  }
  return places.data.map((place) => (
    <Touchable
      key={place.id}
      aria-label={place.display_name}
      onPress={() => onSelect(place)}
      style={[layoutStyles.row, styles.row]}
    >
      <Icon icon={ICON_BY_KIND[place.kind]} color="textMuted" />
      <Column isFlexible>
        <Text numberOfLines={2}>{place.name}</Text>
        {place.detail !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {place.detail}
          </Text>
        )}
      </Column>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, minHeight: 60, paddingHorizontal: SPACE.page, paddingVertical: SPACE.sm },
});
