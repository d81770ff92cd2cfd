import { LogManager } from '@maplibre/maplibre-react-native';
import type { Unsubscribe } from '../platform';

// MapLibre Native has an event for a failed style, but only logs a failed source or tile.
const TILE_ERROR_PATTERN = /Failed to load (source|tile)/;

// `LogManager` holds a single handler, and two maps can be mounted at once.
const listeners = new Set<() => void>();

export function watchTileErrors(listener: () => void): Unsubscribe {
  listeners.add(listener);
  LogManager.onLog(({ message }) => {
    const isTileError = TILE_ERROR_PATTERN.test(message);
    if (isTileError) listeners.forEach((notifyListener) => notifyListener());
    // True keeps the message, which holds tile coordinates, out of the console.
    return isTileError;
  });
  return () => void listeners.delete(listener);
}
