import { PUSH_CHANNEL_ID } from '@atobanashi/contract/features/inbox';
import Constants from 'expo-constants';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushService } from '../push';

// No notification handler is set, so a push shows no banner while the app is open.
export const push: PushService = {
  async hasPermission() {
    return (await getPermissionsAsync()).granted;
  },

  async requestPermission(channelName) {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(PUSH_CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
    }
    return (await requestPermissionsAsync()).granted;
  },

  async fetchToken() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    return (await getExpoPushTokenAsync({ projectId })).data;
  },

  watchTaps(listener) {
    function handleTap(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) handleTap();
    const subscription = addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },

  dismissPushes: dismissAllNotificationsAsync,
  openSettings: () => Linking.openSettings(),
};
