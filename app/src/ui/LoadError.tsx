import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useApp } from '../core/context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { describeError } from './error-messages';

/** Shown where a read has failed and nothing is cached. */
export const LoadError = observer(function LoadError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useLingui();
  const { connectivity } = useApp();
  if (!connectivity.isOnline)
    return <EmptyState icon={WifiOff} message={t`This will load once you're back online.`} />;
  return (
    <EmptyState
      icon={CloudOff}
      message={
        hasErrorCode(error, 'slow_down')
          ? t(describeError(error))
          : t`Couldn't load this. Try again in a moment.`
      }
      action={<Button variant="secondary" label={t`Retry`} onPress={onRetry} />}
    />
  );
});
