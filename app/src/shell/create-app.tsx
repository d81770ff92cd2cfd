import { I18nProvider } from '@lingui/react';
import { StatusBar } from 'expo-status-bar';
import { reaction } from 'mobx';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Connectivity } from '../core/connectivity';
import { AppContext, type AppServices } from '../core/context';
import { Language } from '../core/language';
import { Session } from '../core/session';
import type { AppConfig } from '../platform/app-config';
import type { Platform, Unsubscribe } from '../platform/platform';
import { Shell } from './Shell';

function startServices({ platform, connectivity, language, session }: AppServices): Unsubscribe {
  const stopWatching = connectivity.watchPlatform(platform);
  const stopWatchingTabs = session.watchOtherTabs();
  const stopWatchingLanguage = platform.watchForeground(() => language.followDeviceLanguage());
  const stopRevoking = reaction(
    () => connectivity.isOnline,
    (isOnline) => isOnline && session.revokePendingTokens(),
    { fireImmediately: true },
  );
  void language.restoreSetting().then(() => session.restoreSession());
  return () => {
    stopWatching();
    stopWatchingTabs();
    stopWatchingLanguage();
    stopRevoking();
    session.close();
  };
}

export function createApp(config: AppConfig, platform: Platform): ComponentType {
  const connectivity = new Connectivity();
  const services: AppServices = {
    config,
    platform,
    connectivity,
    language: new Language(platform),
    session: new Session(platform, { serverUrl: config.serverUrl, connectivity }),
  };

  return function App(): ReactNode {
    useEffect(() => startServices(services), []);
    return (
      <AppContext value={services}>
        <I18nProvider i18n={services.language.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <Shell />
          </SafeAreaProvider>
        </I18nProvider>
      </AppContext>
    );
  };
}
