import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../platform';
import { watchForeground } from '../common/foreground';

// By default NetInfo polls a Google URL. Only the link state is used, so the probe is disabled.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null) listener(isConnected);
  });
  // iOS delivers no network events to an app in the background.
  const unsubscribeForeground = watchForeground((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });
  return () => {
    unsubscribeNetwork();
    unsubscribeForeground();
  };
}
