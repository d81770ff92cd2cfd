import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { SaveError } from '../../../ui/form/SaveError';
import { useSheet } from '../../../ui/sheet/SheetProvider';
import { SanctionSheet } from '../../moderation/SanctionSheet';
import { useDecision } from '../../moderation/use-decision';

export function SpotVisibilityButton({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const target = {
    targetType: 'spot',
    targetId: spot.id,
    content: spot,
    user: spot.author,
  } as const;
  const decision = useDecision([target]);

  if (spot.status === 'visible') {
    return (
      <Button
        variant="secondary"
        icon={EyeOff}
        label={t`Hide`}
        onPress={() =>
          openSheet(<SanctionSheet action="hide" targets={[target]} hasReports={false} />)
        }
      />
    );
  }
  return (
    <>
      <SaveError error={decision.error} />
      <Button
        variant="secondary"
        icon={Eye}
        label={t`Restore`}
        isBusy={decision.isPending}
        onPress={() => decision.mutate({ action: 'restore' })}
      />
    </>
  );
}
