import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { AccountContext, useApp } from '../../core/context';
import { AppLock } from './app-lock';

const AppLockContext = createContext<AppLock | null>(null);

/** Returns null while signed out, and on a platform without a device lock. */
export function useAppLock(): AppLock | null {
  return useContext(AppLockContext);
}

export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const { platform, language } = useApp();
  const account = useContext(AccountContext);
  const appLock = useMemo(
    () =>
      account &&
      platform.deviceLock &&
      new AppLock(platform.deviceLock, account.storage, language.i18n),
    [account, platform, language],
  );
  useEffect(() => appLock?.watchDevice(), [appLock]);
  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}
