import type { Author } from '@atobanashi/contract/core/content';
import type { TargetDetail } from '@atobanashi/contract/features/moderation';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StackActions } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './use-decision';

const CONFIRMED_ACTIONS = {
  unsuspend: {
    icon: CirclePlay,
    label: msg`Lift the suspension`,
    message: msg`They will be able to post, reply and react again.`,
  },
  resetNickname: {
    icon: Eraser,
    label: msg`Reset the nickname`,
    message: msg`It is replaced with a neutral one. This can't be undone.`,
  },
  resetAvatar: {
    icon: ImageOff,
    label: msg`Reset the avatar`,
    message: msg`The image is erased. This can't be undone.`,
  },
};

interface ActionProps {
  action: keyof typeof CONFIRMED_ACTIONS;
  target: TargetDetail;
}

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
        <ActionRow action="resetNickname" target={target} />
        {user.avatarUrl !== null && <ActionRow action="resetAvatar" target={target} />}
        {target.isUserSuspended ? (
          <ActionRow action="unsuspend" target={target} />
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

function ActionRow(props: ActionProps): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const { icon, label } = CONFIRMED_ACTIONS[props.action];
  return (
    <MenuRow
      icon={icon}
      label={t(label)}
      onPress={() => openSheet(<ActionConfirmSheet {...props} />)}
    />
  );
}

function ActionConfirmSheet({ action, target }: ActionProps): ReactNode {
  const { t } = useLingui();
  const { mutateAsync } = useDecision([target]);
  const { label, message } = CONFIRMED_ACTIONS[action];
  return (
    <ConfirmSheet
      title={t(label)}
      message={t(message)}
      confirmLabel={t(label)}
      onConfirm={() => mutateAsync({ action })}
    />
  );
}
