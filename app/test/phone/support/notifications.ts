import { NativeModulesProxy } from 'expo-modules-core';

function createState() {
  return {
    hasPermission: false,
    isPromptAccepted: true,
    channelIds: [] as string[],
    /** The tap on a push that launched the app. */
    lastResponse: null as object | null,
  };
}

/** The state behind the native halves of expo-notifications. */
export const deviceNotifications = createState();

export function resetDeviceNotifications() {
  Object.assign(deviceNotifications, createState());
}

// The preset poses as Expo Go, which has no push on Android.
delete NativeModulesProxy.ExpoGo;

const eventSource = { removeListeners() {} };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id: string) => void deviceNotifications.channelIds.push(id),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: deviceNotifications.hasPermission }),
    async requestPermissionsAsync() {
      deviceNotifications.hasPermission ||= deviceNotifications.isPromptAccepted;
      return { granted: deviceNotifications.hasPermission };
    },
  },
  ExpoNotificationsEmitter: {
    ...eventSource,
    getLastNotificationResponse: () => deviceNotifications.lastResponse,
    clearLastNotificationResponse() {
      deviceNotifications.lastResponse = null;
    },
  },
  // Without a device token, the library sends no request to Expo.
  ExpoPushTokenManager: {
    ...eventSource,
    getDevicePushTokenAsync: () => Promise.reject(new Error('The test device has no push token')),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
});
