import type { Unsubscribe } from '../platform';

export function watchNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}
