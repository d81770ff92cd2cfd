import { createContext, useContext, type Context } from 'react';
import type { AppConfig } from '../platform/app-config';
import type { Platform } from '../platform/platform';
import type { Account } from './account';
import type { Connectivity } from './connectivity';
import type { Language } from './language';
import type { Session } from './session';

export interface AppServices {
  config: AppConfig;
  platform: Platform;
  connectivity: Connectivity;
  language: Language;
  session: Session;
}

export const AppContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no value in this component`);
  return value;
}

export function useApp(): AppServices {
  return useRequiredContext(AppContext, 'AppContext');
}

/** For screens and sheets that only a signed-in member reaches. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
