import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../../core/context';
import type { MapMarker } from '../../../platform/map';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useSheet } from '../../../ui/sheet/SheetProvider';
import { CATEGORIES } from '../categories';
import { useOpenSpot } from '../sheet/use-open-spot';
import { SpotRow } from '../SpotRow';
import { canShowLabel, createClusters, findExpansionZoom, type Cluster } from './clusters';
import { MapStore } from './map-store';
import { ClusterPin, PositionDot, SpotPin } from './Pins';

/** Returns the markers of `spots` and of the device. The caller must be a MobX observer. */
export function useSpotMarkers(spots: Spot[]): MapMarker[] {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const openSpot = useOpenSpot();
  const { camera, location, setCamera } = useAccount().getStore(MapStore);
  const clusters = createClusters(spots, camera.zoom);

  /** Zooms in, or lists the spots if they are too close to split, as in one building. */
  function expandCluster({ items }: Cluster<Spot>, title: string): void {
    const zoom = findExpansionZoom(items, camera.zoom);
    if (zoom !== undefined) return setCamera({ lat: items[0].lat, lng: items[0].lng, zoom });
    openSheet(
      <Sheet title={title}>
        {items.map((spot) => (
          <SpotRow key={spot.id} spot={spot} onPress={() => openSpot(spot.id)} />
        ))}
      </Sheet>,
    );
  }

  function createMarker(cluster: Cluster<Spot>): MapMarker {
    const [spot] = cluster.items;
    const { id, lat, lng } = spot;
    const spotCount = cluster.items.length;
    if (spotCount > 1) {
      const label = t`${spotCount} spots`;
      const view = <ClusterPin spotCount={spotCount} />;
      return { id, lat, lng, label, view, onPress: () => expandCluster(cluster, label) };
    }
    const label = `${spot.name}, ${t(CATEGORIES[spot.category].label)}`;
    const view = <SpotPin spot={spot} showsName={canShowLabel(cluster, clusters)} />;
    return { id, lat, lng, label, view, onPress: () => openSpot(id) };
  }

  const markers = clusters.map(createMarker);
  if (location?.status !== 'located') return markers;
  return [
    { ...location.position, id: 'device', label: t`Your location`, view: <PositionDot /> },
    ...markers,
  ];
}
