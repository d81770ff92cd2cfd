import type { Author } from '@atobanashi/contract/core/content';
import type { TargetDetail } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import { StackActions } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { ResetRow } from './ResetRow';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './use-decision';

/** The actions on the target user, or on the author of the target content. */
export function MemberActionsSheet({
  target,
  user,
}: {
  target: TargetDetail;
  user: Author;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { openSheet, closeSheet } = useSheet();

  function openMember(): void {
    closeSheet();
    // A sheet is outside the stack, so its navigation object has no `push`.
    navigation.dispatch(StackActions.push('Review', { targetType: 'user', targetId: user.id }));
  }

  return (
    <Sheet title={user.nickname}>
      <Column>
        {target.content && (
          <MenuRow icon={UserRound} label={t`Their latest posts`} hasChevron onPress={openMember} />
        )}
        <ResetRow action="resetNickname" target={target} />
        {user.avatarUrl !== null && <ResetRow action="resetAvatar" target={target} />}
        {target.isUserSuspended ? (
          <MenuRow
            icon={CirclePlay}
            label={t`Lift the suspension`}
            onPress={() => openSheet(<UnsuspendSheet target={target} />)}
          />
        ) : (
          <MenuRow
            icon={CirclePause}
            label={t`Suspend`}
            isDestructive
            onPress={() =>
              openSheet(
                <SanctionSheet action="suspend" targets={[target]} hasReports={target.isQueued} />,
              )
            }
          />
        )}
      </Column>
    </Sheet>
  );
}

function UnsuspendSheet({ target }: { target: TargetDetail }): ReactNode {
  const { t } = useLingui();
  const { mutateAsync } = useDecision([target]);
  return (
    <ConfirmSheet
      title={t`Lift the suspension`}
      message={t`They will be able to post, reply and react again.`}
      confirmLabel={t`Lift the suspension`}
      isDestructive={false}
      onConfirm={() => mutateAsync({ action: 'unsuspend' })}
    />
  );
}
