import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../platform';

/** Keeps a secret from being restored to another device from a backup. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. A secret without this marker
 * belongs to an earlier installation and is ignored, so a reinstalled app starts signed out.
 */
function getMarkerKey(key: string): string {
  return `has-secret.${key}`;
}

export const secrets: KeyValueStore = {
  async getItem(key) {
    const marker = await AsyncStorage.getItem(getMarkerKey(key));
    return marker === null ? null : SecureStore.getItemAsync(key, OPTIONS);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  async removeItem(key) {
    await AsyncStorage.removeItem(getMarkerKey(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
