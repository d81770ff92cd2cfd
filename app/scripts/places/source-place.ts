import type { Place } from '../../src/features/spots/places/place';

/** A place as a source describes it, before its search keys are computed. */
export interface SourcePlace extends Omit<Place, 'id' | 'display_name'> {
  /** Other names and readings. They are searched and never shown. */
  aliases: string[];
  /** Population in thousands, or an equivalent. Bigger places rank first. */
  size: number;
}
