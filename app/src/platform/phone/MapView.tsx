import {
  Camera,
  Map as NativeMap,
  Marker,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import { toCameraOptions } from '../common/map-camera';
import { MAX_ZOOM, MIN_ZOOM, type MapViewProps } from '../map';
import { watchTileErrors } from './tile-errors';

const ATTRIBUTION_POSITION = { bottom: 8, left: 8 };

export function MapView({
  label,
  styleUrl,
  camera,
  animationMs,
  markers,
  onCameraChange,
  onFailure,
}: MapViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const appliedCamera = useRef(camera);
  const [initialViewState] = useState(() => toCameraOptions(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => watchTileErrors(onFailure), [onFailure]);

  useEffect(() => {
    if (!isStyleLoaded || camera === appliedCamera.current) return;
    appliedCamera.current = camera;
    cameraRef.current?.flyTo({ ...toCameraOptions(camera), duration: animationMs });
  }, [isStyleLoaded, camera, animationMs]);

  function reportCamera({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    // While it starts, the native view reports regions that nobody asked for.
    if (!isStyleLoaded && !nativeEvent.userInteraction) return;
    const [lng, lat] = nativeEvent.center;
    appliedCamera.current = { lat, lng, zoom: nativeEvent.zoom };
    onCameraChange(appliedCamera.current);
  }

  return (
    <NativeMap
      testID="map"
      accessibilityLabel={label}
      mapStyle={styleUrl}
      logo={false}
      attributionPosition={ATTRIBUTION_POSITION}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFailLoadingMap={onFailure}
      onRegionDidChange={reportCamera}
    >
      <Camera
        ref={cameraRef}
        testID="map-camera"
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {markers.map((marker) => (
        <Marker key={marker.id} lngLat={[marker.lng, marker.lat]} onPress={marker.onPress}>
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            accessibilityActions={marker.onPress && [{ name: 'activate' }]}
            onAccessibilityAction={marker.onPress}
          >
            {marker.view}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}
