import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useApp } from '../../core/context';
import { MenuRow } from '../../ui/MenuRow';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../ui/sheet/SheetProvider';

export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const { session } = useApp();
  const { openSheet } = useSheet();

  function confirmSignOut(): void {
    openSheet(
      <ConfirmSheet
        title={t`Sign out?`}
        message={t`Drafts and other data saved on this device will be erased. Your posts stay.`}
        confirmLabel={t`Sign out`}
        onConfirm={() => session.signOut()}
      />,
    );
  }

  return <MenuRow icon={LogOut} label={t`Sign out`} onPress={confirmSignOut} />;
}
