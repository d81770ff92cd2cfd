import { moderationEndpoints, type Decision } from '@atobanashi/contract/features/moderation';
import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useAccount } from '../../../core/context';
import { Button } from '../../../ui/Button';
import { SaveError } from '../../../ui/form/SaveError';
import { ConfirmSheet } from '../../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../../ui/sheet/SheetProvider';
import { refetchSpots } from './refetch-spots';

export function SpotVisibilityButton({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { openSheet } = useSheet();

  async function applyDecision(decision: Decision): Promise<void> {
    const target = { targetType: 'spot', targetId: spot.id } as const;
    await account.callApi(moderationEndpoints.applyAction, { ...target, ...decision });
    refetchSpots(account);
  }
  const restoration = useMutation({ mutationFn: () => applyDecision({ action: 'restore' }) });

  function confirmHide(): void {
    openSheet(
      <ConfirmSheet
        title={t`Hide this spot?`}
        message={t`It leaves the map, with its comments. You can restore it later.`}
        confirmLabel={t`Hide`}
        onConfirm={() => applyDecision({ action: 'hide' })}
      />,
    );
  }

  if (spot.status === 'visible')
    return <Button variant="secondary" icon={EyeOff} label={t`Hide`} onPress={confirmHide} />;
  return (
    <>
      <SaveError error={restoration.error} />
      <Button
        variant="secondary"
        icon={Eye}
        label={t`Restore`}
        isBusy={restoration.isPending}
        onPress={restoration.mutate}
      />
    </>
  );
}
