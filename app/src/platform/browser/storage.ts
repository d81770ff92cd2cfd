import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../platform';

/** localStorage, which all tabs of the browser share. */
export const browserStorage: KeyValueStore = {
  ...AsyncStorage,
  watchItem(key, listener) {
    function handleStorageEvent(event: StorageEvent): void {
      // A null key means that the whole storage was cleared.
      if (event.key === key || event.key === null) listener();
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
