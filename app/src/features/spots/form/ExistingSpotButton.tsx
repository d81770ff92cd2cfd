import {
  formatBoundingBox,
  getBoundingBox,
  type Coordinates,
} from '@atobanashi/contract/features/geography';
import {
  DUPLICATE_RADIUS_METERS,
  isDuplicateSpot,
  spotEndpoints,
} from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../../core/context';
import { getQueryKey } from '../../../core/data/query-client';
import { Button } from '../../../ui/Button';
import { expandToGrid } from '../map/projection';
import { useOpenSpot } from '../sheet/use-open-spot';

/** Links to the spot that `name` and `pin` duplicate, if the member may see it. */
export function ExistingSpotButton({ name, pin }: { name: string; pin: Coordinates }): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const openSpot = useOpenSpot();
  const bbox = formatBoundingBox(expandToGrid(getBoundingBox(pin, DUPLICATE_RADIUS_METERS)));
  const { data } = useQuery({
    queryKey: getQueryKey(spotEndpoints.listSpots, { bbox }),
    queryFn: () => callApi(spotEndpoints.listSpots, { bbox }),
    gcTime: 0,
  });
  const existingSpot = data?.items.find((spot) => isDuplicateSpot(spot, { ...pin, name }));
  if (!existingSpot) return null;
  return (
    <Button
      variant="secondary"
      label={t`See the existing spot`}
      onPress={() => openSpot(existingSpot.id)}
    />
  );
}
