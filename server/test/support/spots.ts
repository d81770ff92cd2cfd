import type { InputOf } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ApiClient } from '../../dev/api-client';

type SpotInput = InputOf<typeof api.createSpot>;

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const TOKYO_STATION = { lat: 35.681236, lng: 139.767125 };
export const UMEDA = { lat: 34.7025, lng: 135.4983 };

export const SPOT_INPUT = {
  name: '喫茶ミカヅキ',
  category: 'cafe',
  ...TOKYO_STATION,
} satisfies SpotInput;

export function moveNorth({ lat, lng }: { lat: number; lng: number }, meters: number) {
  return { lat: lat + meters / METERS_PER_LATITUDE_DEGREE, lng };
}

export function postSpot(author: ApiClient, input: Partial<SpotInput> = {}) {
  return author.callApi(api.createSpot, { ...SPOT_INPUT, ...input });
}

export function postSpotComment(author: ApiClient, spotId: string, body = '静かで話しやすいです') {
  return author.callApi(api.createSpotComment, { spotId, body });
}
