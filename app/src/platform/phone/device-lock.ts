import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { AppActivity, DeviceLock } from '../device-lock';

const MAX_BLUR_INTENSITY = 1;

function toActivity(status: AppStateStatus): AppActivity {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const deviceLock: DeviceLock = {
  async authenticateOwner(labels) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const { success } = await authenticateAsync(labels);
    return success ? 'succeeded' : 'failed';
  },
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios')
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    // Sets FLAG_SECURE, which also blocks screenshots. React Native copies it to a modal's window.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
  watchActivity(listener) {
    listener(toActivity(AppState.currentState));
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toActivity(status)),
    );
    return () => subscription.remove();
  },
};
