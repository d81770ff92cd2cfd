import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';

export const ShareExperienceButton = observer(function ShareExperienceButton(): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Button
      variant="secondary"
      label={t`Write about a date`}
      isDisabled={!canWrite}
      onPress={() => navigation.navigate('NewExperience')}
    />
  );
});
