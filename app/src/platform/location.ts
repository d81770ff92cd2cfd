import type { Coordinates } from '@atobanashi/contract/features/geography';

export const POSITION_TIMEOUT_MS = 15_000;
export const MAX_POSITION_AGE_MS = 60_000;

/**
 * - `notGranted`: there is no permission, and the system can ask for it.
 * - `blocked`: the system will no longer ask.
 * - `unavailable`: there is permission, but the device found no position.
 */
export type LocationResult =
  | { status: 'located'; position: Coordinates }
  | { status: 'notGranted' | 'blocked' | 'unavailable' };

export interface LocationService {
  /** Shows the system's permission prompt only if `mayPrompt` is true. */
  locateDevice(options: { mayPrompt: boolean }): Promise<LocationResult>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?(): Promise<void>;
}
