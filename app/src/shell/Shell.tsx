import { useLingui } from '@lingui/react/macro';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { AccountContext, useApp } from '../core/context';
import { createQueryClient } from '../core/data/query-client';
import { AppLockGuard } from '../features/app-lock/AppLockGuard';
import { AppLockProvider } from '../features/app-lock/AppLockProvider';
import { SheetProvider } from '../ui/sheet/SheetProvider';
import { useColors } from '../ui/theme';
import { ToastProvider } from '../ui/Toast';
import { DARK_COLORS, type Colors } from '../ui/tokens';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme(colors: Colors): Theme {
  const { accent, background, divider, text } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: accent,
      notification: accent,
      background,
      card: background,
      border: divider,
      text,
    },
  };
}

/** Provides the signed-in account, if there is one, to the navigator and its sheets. */
export const Shell = observer(function Shell(): ReactNode {
  const { t } = useLingui();
  const { config, platform, session } = useApp();
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [linking] = useState(() => createLinking(config.serverUrl));
  const [guestQueryClient] = useState(createQueryClient);
  if (session.state.status === 'loading') return null;
  return (
    <AccountContext value={session.account}>
      <QueryClientProvider client={session.account?.queryClient ?? guestQueryClient}>
        {/* One title for every page, so that the browser's history says nothing of what was read. */}
        <NavigationContainer
          theme={theme}
          linking={linking}
          onReady={platform.hideSplashScreen}
          documentTitle={{ formatter: () => t`Atobanashi` }}
        >
          <AppLockProvider>
            <AppLockGuard>
              <ToastProvider>
                <SheetProvider Guard={AppLockGuard} scope={session.state}>
                  <RootNavigator
                    status={session.state.status}
                    isModerator={session.account?.isModerator ?? false}
                  />
                </SheetProvider>
              </ToastProvider>
            </AppLockGuard>
          </AppLockProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>
  );
});
