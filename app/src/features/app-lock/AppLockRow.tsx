import { useLingui } from '@lingui/react/macro';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { MenuRow } from '../../ui/MenuRow';
import { useToast } from '../../ui/Toast';
import type { AppLock } from './app-lock';
import { useAppLock } from './AppLockProvider';

export const AppLockRow = observer(function AppLockRow(): ReactNode {
  const { t } = useLingui();
  const appLock = useAppLock();
  const showToast = useToast();

  async function toggleLock(lock: AppLock): Promise<void> {
    const wasEnabled = lock.isEnabled;
    const result = await lock.toggleLock();
    if (wasEnabled) return;
    if (result === 'noPasscode') showToast(t`Set a passcode in your device's settings first.`);
    if (result === 'succeeded') showToast(t`The app will lock whenever you leave it.`);
  }

  if (!appLock) return null;
  return (
    <MenuRow
      icon={LockKeyhole}
      label={t`App lock`}
      value={appLock.isEnabled ? t`On` : t`Off`}
      onPress={() => toggleLock(appLock)}
    />
  );
});
