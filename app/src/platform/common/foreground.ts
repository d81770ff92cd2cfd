import { AppState } from 'react-native';
import type { Unsubscribe } from '../platform';

export function watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = true;
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` under a system dialog, where the app keeps running.
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}
