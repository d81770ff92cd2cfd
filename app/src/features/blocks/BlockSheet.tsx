import type { Author } from '@atobanashi/contract/core/content';
import { blockEndpoints } from '@atobanashi/contract/features/blocks';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { applyBlockChange } from '../../core/data/content-events';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useToast } from '../../ui/Toast';

export function BlockSheet({ author: { id: userId, nickname } }: { author: Author }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const showToast = useToast();

  async function blockUser(): Promise<void> {
    await account.callApi(blockEndpoints.blockUser, { userId });
    applyBlockChange(account, { userId, isBlocked: true });
    showToast(t`Blocked ${nickname}`);
  }

  return (
    <ConfirmSheet
      title={t`Block ${nickname}?`}
      message={t`You will no longer see anything they write, and they won't be told. They can still read your posts. You can undo this in Settings.`}
      confirmLabel={t`Block`}
      onConfirm={blockUser}
    />
  );
}
