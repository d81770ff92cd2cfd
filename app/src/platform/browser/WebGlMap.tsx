import 'maplibre-gl/dist/maplibre-gl.css';
import { AttributionControl, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { toCameraOptions } from '../common/map-camera';
import { MAX_ZOOM, MIN_ZOOM, type MapViewProps } from '../map';
import { getMapWorkerUrl } from './config';
import { WebGlMarker } from './WebGlMarker';

setWorkerUrl(getMapWorkerUrl());

/** Throws if the browser has no WebGL. */
function createMap(container: HTMLElement, { label, styleUrl, camera }: MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    ...toCameraOptions(camera),
    container,
    style: styleUrl,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
}

export function WebGlMap(props: MapViewProps): ReactNode {
  const { styleUrl, camera, animationMs, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedCamera = useRef(camera);
  const appliedStyleUrl = useRef(styleUrl);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const reportFailure = useLatestCallback(props.onFailure);
  const createInitialMap = useLatestCallback((container: HTMLElement) =>
    createMap(container, props),
  );
  const reportCamera = useLatestCallback((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    appliedCamera.current = { lat, lng, zoom: map.getZoom() };
    props.onCameraChange(appliedCamera.current);
  });

  useEffect(() => {
    let map: MapLibreMap;
    try {
      map = createInitialMap(containerRef.current as HTMLElement);
    } catch {
      reportFailure();
      return undefined;
    }
    let isStyleLoaded = false;
    map.on('style.load', () => {
      isStyleLoaded = true;
      setLoadedMap(map);
    });
    map.on('error', (event) => {
      // The map is still usable after an error that belongs to no source, such as a missing sprite.
      if (!isStyleLoaded || 'sourceId' in event) reportFailure();
    });
    map.on('moveend', ({ originalEvent }) => {
      // A resize ends a movement too, and must not replace a camera that waits for the style.
      if (isStyleLoaded || originalEvent) reportCamera(map);
    });
    return () => map.remove();
  }, [createInitialMap, reportCamera, reportFailure]);

  useEffect(() => {
    if (!loadedMap || camera === appliedCamera.current) return;
    appliedCamera.current = camera;
    loadedMap.flyTo({ ...toCameraOptions(camera), duration: animationMs });
  }, [loadedMap, camera, animationMs]);

  useEffect(() => {
    if (!loadedMap || styleUrl === appliedStyleUrl.current) return;
    appliedStyleUrl.current = styleUrl;
    loadedMap.setStyle(styleUrl);
  }, [loadedMap, styleUrl]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {loadedMap &&
        markers.map((marker) => <WebGlMarker key={marker.id} map={loadedMap} {...marker} />)}
    </div>
  );
}
