import type { ModerationTarget } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/Tag';

export function StatusTags({ target }: { target: ModerationTarget }): ReactNode {
  const { t } = useLingui();
  const status = target.content?.status;
  return (
    <>
      {status === 'hidden' && target.isAutoHidden && (
        <Tag tone="danger" icon={EyeOff} label={t`Hidden automatically`} />
      )}
      {status === 'deleted' && <Tag label={t`Deleted by its author`} />}
      {target.isUserSuspended && <Tag tone="danger" icon={CirclePause} label={t`Suspended`} />}
    </>
  );
}
