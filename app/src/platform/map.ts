import type { Coordinates } from '@atobanashi/contract/features/geography';
import type { ReactElement } from 'react';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;

/** The map always faces north and looks straight down. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

/** A view centred on a point. Unlike a symbol layer, it needs no font or sprite from the style. */
export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  view: ReactElement;
  onPress?(): void;
}

export interface MapViewProps {
  /** The accessible name. */
  label: string;
  styleUrl: string;
  /** The map moves to any camera other than the object that it last passed to `onCameraChange`. */
  camera: MapCamera;
  animationMs: number;
  markers: MapMarker[];
  /** Called when a movement ends. */
  onCameraChange(camera: MapCamera): void;
  /** Called if the renderer, the style, a source or a tile fails. */
  onFailure(): void;
}
