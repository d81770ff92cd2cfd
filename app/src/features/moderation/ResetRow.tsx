import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { TargetDetail } from '@atobanashi/contract/features/moderation';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { SaveError } from '../../ui/form/SaveError';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { ReasonField } from './ReasonField';
import { useDecision } from './use-decision';

const RESET_ACTIONS = {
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

interface ResetProps {
  action: keyof typeof RESET_ACTIONS;
  target: TargetDetail;
}

/** The menu row that resets a member's nickname or avatar after a confirmation. */
export function ResetRow(props: ResetProps): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const { icon, label } = RESET_ACTIONS[props.action];
  return (
    <MenuRow icon={icon} label={t(label)} onPress={() => openSheet(<ResetSheet {...props} />)} />
  );
}

function ResetSheet({ action, target }: ResetProps): ReactNode {
  const { t } = useLingui();
  const { closeSheet } = useSheet();
  const { mutate, isPending, error } = useDecision([target]);
  const [reason, setReason] = useState<ReportReason>();
  const { label, message } = RESET_ACTIONS[action];
  // Reports on a piece of content say nothing about its author's profile.
  const hasReports = target.isQueued && target.targetType === 'user';
  return (
    <Sheet
      title={t(label)}
      footer={
        <>
          <SaveError error={error} />
          <Button
            variant="danger"
            label={t(label)}
            isBusy={isPending}
            isDisabled={!hasReports && reason === undefined}
            onPress={() => mutate({ action, reason }, { onSuccess: closeSheet })}
          />
        </>
      }
    >
      <Text color="textMuted">{t(message)}</Text>
      <ReasonField value={reason} onChange={setReason} hasReports={hasReports} />
    </Sheet>
  );
}
