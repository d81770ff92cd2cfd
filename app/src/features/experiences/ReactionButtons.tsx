import {
  REACTION_KINDS,
  type Experience,
  type ReactionKind,
} from '@atobanashi/contract/features/experiences';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Heart from 'lucide-react-native/icons/heart';
import Handshake from 'lucide-react-native/icons/handshake';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAccount, useApp } from '../../core/context';
import { CountButton } from '../../ui/content/CountButton';
import { describeError } from '../../ui/error-messages';
import { useToast } from '../../ui/Toast';
import { ReactionStore } from './reaction-store';

const REACTIONS = {
  like: { icon: Heart, label: msg`Like` },
  laugh: { icon: FaceGrinning, label: msg`Laugh` },
  empathy: { icon: Handshake, label: msg`Empathy` },
  cheer: { icon: Megaphone, label: msg`Cheer` },
};

interface ReactionButtonsProps {
  experience: Experience;
  showsLabels?: boolean;
}

export function ReactionButtons(props: ReactionButtonsProps): ReactNode {
  return REACTION_KINDS.map((kind) => <ReactionButton key={kind} kind={kind} {...props} />);
}

const ReactionButton = observer(function ReactionButton({
  experience,
  kind,
  showsLabels,
}: ReactionButtonsProps & { kind: ReactionKind }): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const account = useAccount();
  const showToast = useToast();
  const reactions = account.getStore(ReactionStore);

  const toggleReaction = useLatestCallback(() => {
    platform.playSelectionFeedback();
    reactions
      .toggleReaction(experience, kind)
      .catch((error: unknown) => showToast(t(describeError(error))));
  });

  return (
    <CountButton
      {...reactions.getReaction(experience, kind)}
      icon={REACTIONS[kind].icon}
      label={t(REACTIONS[kind].label)}
      showsLabel={showsLabels}
      isDisabled={!account.canWrite || experience.status !== 'visible'}
      onPress={toggleReaction}
    />
  );
});
