import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { MapViewProps } from '../map';

/** Loads maplibre-gl on first use. `React.lazy` would cache a failed download and defeat a retry. */
export function MapView(props: MapViewProps): ReactNode {
  const [mapModule, setMapModule] = useState<{ WebGlMap: ComponentType<MapViewProps> }>();
  const reportFailure = useLatestCallback(props.onFailure);
  useEffect(() => {
    import('./WebGlMap').then(setMapModule, () => reportFailure());
  }, [reportFailure]);
  return mapModule && <mapModule.WebGlMap {...props} />;
}
