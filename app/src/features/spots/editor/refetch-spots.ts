import { moderationEndpoints } from '@atobanashi/contract/features/moderation';
import { spotEndpoints } from '@atobanashi/contract/features/spots';
import { invalidateEndpoints, type DataSource } from '../../../core/data/query-client';

/** After a moderator's change to a spot. */
export function refetchSpots(source: DataSource): void {
  invalidateEndpoints(source, [
    spotEndpoints.listSpots,
    spotEndpoints.listSpotsForModeration,
    spotEndpoints.getSpotForModeration,
    moderationEndpoints.listLog,
  ]);
}
