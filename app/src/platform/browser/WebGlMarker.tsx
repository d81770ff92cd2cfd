import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import type { MapMarker } from '../map';

export function WebGlMarker({
  map,
  lat,
  lng,
  label,
  view,
  onPress,
}: MapMarker & { map: MapLibreMap }): ReactNode {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  return createPortal(
    onPress ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => pressed && { opacity: 0.6 }}
      >
        {view}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {view}
      </View>
    ),
    element,
  );
}
