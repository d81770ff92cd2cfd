import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { spotEndpoints, type Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../../core/context';
import { invalidateEndpoints } from '../../../core/data/query-client';
import { usePost, type PostQuery } from '../../../core/data/use-content';
import { Byline } from '../../../ui/content/Byline';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/list/Skeleton';
import { LoadError } from '../../../ui/LoadError';
import { Sheet } from '../../../ui/sheet/Sheet';
import { Text } from '../../../ui/Text';
import { ContentMenu } from '../../content/ContentMenu';
import { SpotTags } from '../SpotTags';
import { SpotActions } from './SpotActions';
import { SpotCommentComposer, SpotComments } from './SpotComments';

export const SpotSheet = observer(function SpotSheet({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const query = usePost('spot', id);
  const spot = query.post;
  if (!spot) {
    return (
      <Sheet title={t`Spot`}>
        <SpotPlaceholder query={query} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={spot.name}
      footer={spot.status === 'visible' && <SpotCommentComposer spotId={id} />}
    >
      <Column gap="sm">
        <SpotTags spot={spot} />
        {spot.address !== '' && (
          <Text selectable color="textMuted">
            {spot.address}
          </Text>
        )}
        <SpotActions spot={spot} />
        <Byline content={spot} anonymousName={t`A member`} menu={<SpotMenu spot={spot} />} />
      </Column>
      <SpotComments spot={spot} />
    </Sheet>
  );
});

function SpotPlaceholder({ query }: { query: PostQuery<Spot> }): ReactNode {
  const { t } = useLingui();
  if (query.isFetching) return <Skeleton entryCount={1} />;
  if (query.error && !hasErrorCode(query.error, 'not_found'))
    return <LoadError error={query.error} onRetry={query.refetch} />;
  return <EmptyState icon={MapPinOff} message={t`This is no longer available.`} />;
}

function SpotMenu({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  return (
    <ContentMenu
      content={spot}
      deleteMessage={t`The spot and your comments on it are erased. If other members have commented, the spot stays without your name.`}
      sendDelete={() => account.callApi(spotEndpoints.deleteSpot, { id: spot.id })}
      onDeleted={() => invalidateEndpoints(account, [spotEndpoints.listSpots])}
    />
  );
}
