import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Column } from '../../ui/Layout';
import { useAppLock } from './AppLockProvider';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked. They stay mounted, so nothing typed is lost. A modal
 * is a native window of its own and needs its own guard.
 */
export const AppLockGuard = observer(function AppLockGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const appLock = useAppLock();
  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would re-parent the native views. */}
      <Column isFlexible collapsable={false} aria-hidden={appLock?.isCovered}>
        {children}
      </Column>
      {appLock?.isCovered && (
        <LockScreen isLocked={appLock.isLocked} onUnlock={appLock.unlockApp} />
      )}
    </>
  );
});
