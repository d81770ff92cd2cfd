import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';

export const AskButton = observer(function AskButton(): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Button
      variant="secondary"
      label={t`Ask a question`}
      isDisabled={!canWrite}
      onPress={() => navigation.navigate('NewQuestion')}
    />
  );
});
