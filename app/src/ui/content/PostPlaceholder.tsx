import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { useLingui } from '@lingui/react/macro';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import type { PostQuery } from '../../core/data/use-content';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../list/Skeleton';
import { LoadError } from '../LoadError';
import { Screen } from '../Screen';

/** The screen of a post that is loading, has failed to load, or is gone. */
export function PostPlaceholder({
  title,
  query,
}: {
  title: string;
  query: Omit<PostQuery<unknown>, 'post'>;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();

  function renderState(): ReactNode {
    if (query.isFetching) return <Skeleton entryCount={1} />;
    if (query.error && !hasErrorCode(query.error, 'not_found'))
      return <LoadError error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon={MessageCircleOff}
        message={t`This is no longer available.`}
        action={<Button variant="secondary" label={t`Go back`} onPress={navigation.goBack} />}
      />
    );
  }

  return <Screen title={title}>{renderState()}</Screen>;
}
