import { ApiError } from '@atobanashi/contract/core/errors';
import { foldName } from '@atobanashi/contract/core/text';
import { getBoundingBox } from '@atobanashi/contract/features/geography';
import {
  DUPLICATE_RADIUS_METERS,
  isDuplicateSpot,
  type SpotDetails,
} from '@atobanashi/contract/features/spots';
import { acquireLock } from '../../core/database/database';
import type { Transaction } from '../../core/database/transaction';
import { isInBox } from './ranked-queries';

/**
 * Refuses `spot` if another spot has its name and location. Hidden spots count, so that one cannot
 * be added again. The name stays locked until `transaction` ends.
 */
export async function assertNoDuplicateSpot(
  { db }: Transaction,
  spot: SpotDetails & { id: string },
): Promise<void> {
  const nameKey = foldName(spot.name);
  await acquireLock(db, `spot-name:${nameKey}`);
  const candidates = await db
    .selectFrom('spots')
    .select(['lat', 'lng'])
    .where(isInBox(getBoundingBox(spot, DUPLICATE_RADIUS_METERS)))
    .where('name_key', '=', nameKey)
    .where('id', '<>', spot.id)
    .execute();
  if (candidates.some((candidate) => isDuplicateSpot(spot, { ...candidate, name: spot.name }))) {
    throw new ApiError(
      'already_exists',
      `A spot with this name already exists within ${DUPLICATE_RADIUS_METERS} m`,
      { fields: { name: 'already_exists', location: 'already_exists' } },
    );
  }
}
