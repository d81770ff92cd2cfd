import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useApp } from '../core/context';
import { Button } from './Button';
import { Notice } from './Notice';

interface RefetchErrorProps {
  isFetching: boolean;
  onRetry(): void;
}

/** Shown above cached data whose refetch has failed. Offline, the screen's own banner says so. */
export const RefetchError = observer(function RefetchError({
  isFetching,
  onRetry,
}: RefetchErrorProps): ReactNode {
  const { t } = useLingui();
  if (!useApp().connectivity.isOnline) return null;
  return (
    <Notice
      isBanner
      icon={CloudOff}
      message={t`Couldn't load the latest.`}
      action={<Button variant="plain" label={t`Retry`} isBusy={isFetching} onPress={onRetry} />}
    />
  );
});
