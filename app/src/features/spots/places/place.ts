export interface Place {
  /** Unique within one result list. A spot keeps the id that `searchSpots` gave it. */
  id: string;
  kind: 'prefecture' | 'town' | 'area' | 'station' | 'landmark' | 'spot';
  lat: number;
  lon: number;
  name: string;
  /** Distinguishes namesakes: lines, a prefecture, a nearby station or an address. May be ''. */
  detail: string;
  /** `name` and `detail` on one line. */
  display_name: string;
}

export function createPlace(fields: Omit<Place, 'display_name'>): Place {
  const { name, detail } = fields;
  return { ...fields, display_name: detail === '' ? name : `${name}, ${detail}` };
}
