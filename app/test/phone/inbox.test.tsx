import { screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMember, postExperience, postReply } from '../../../server/test/support/fixtures';
import { queryDatabase } from '../../../server/test/support/test-database';
import { push } from '../../src/platform/phone/push';
import type { PushService } from '../../src/platform/push';
import { launchApp, openTab, pressControl, server } from './support/launch-app';
import { deviceNotifications, resetDeviceNotifications } from './support/notifications';

const TOKEN = 'ExponentPushToken[phone]';
const PUSH_LABEL = 'Push notifications';

beforeEach(resetDeviceNotifications);

function getDevices() {
  return queryDatabase(server.databaseUrl, 'SELECT token, locale FROM push_devices');
}

function findPushSetting(value: 'On' | 'Off') {
  return within(screen.getByRole('button', { name: PUSH_LABEL })).findByText(value);
}

/** Returns a function that moves the app to the background or the foreground. */
async function openSettings(pushOverrides: Partial<PushService> = {}) {
  const listeners = new Set<(isForeground: boolean) => void>();
  await launchApp(await createMember(server), {
    push: { ...push, fetchToken: async () => TOKEN, ...pushOverrides },
    watchForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  await openTab('My page');
  await pressControl('button', 'Settings');
  return (isForeground: boolean) => listeners.forEach((listener) => listener(isForeground));
}

test('the badge leads to a reply, and its row opens the post', async () => {
  const author = await createMember(server);
  await postReply(await createMember(server), (await postExperience(author)).id, 'わかります');
  await launchApp(author);

  await pressControl('button', 'Inbox, 1 unread');
  await pressControl('link', /わかります/);

  expect(await screen.findByText('Replies (1)')).toBeOnTheScreen();
});

test('a tap on a push launches the app into the inbox', async () => {
  deviceNotifications.lastResponse = { notification: { request: { content: {} } } };
  await launchApp(await createMember(server));

  expect(await screen.findByText(/will arrive here/)).toBeOnTheScreen();
});

test('the device is registered from opting in until opting out', async () => {
  deviceNotifications.hasPermission = true;
  await openSettings();
  expect(await getDevices()).toEqual([]);

  await pressControl('button', PUSH_LABEL);
  await findPushSetting('On');
  expect(await getDevices()).toEqual([{ token: TOKEN, locale: 'en' }]);

  await pressControl('button', PUSH_LABEL);
  await findPushSetting('Off');
  expect(await getDevices()).toEqual([]);
});

test('a refused permission is granted in the system settings', async () => {
  deviceNotifications.isPromptAccepted = false;
  const setForeground = await openSettings({
    async openSettings() {
      setForeground(false);
      deviceNotifications.hasPermission = true;
      setForeground(true);
    },
  });

  await pressControl('button', PUSH_LABEL);
  await pressControl('button', 'Open device settings');

  await waitFor(async () => expect(await getDevices()).toHaveLength(1));
});

test('push stays off if the device gives no token', async () => {
  await openSettings({ fetchToken: push.fetchToken });

  await pressControl('button', PUSH_LABEL);

  expect(await screen.findByText(/Couldn't change push notifications/)).toBeOnTheScreen();
  expect(await findPushSetting('Off')).toBeOnTheScreen();
});

test('requesting permission creates the channel on Android alone', async () => {
  await push.requestPermission('Inbox');

  expect(deviceNotifications.channelIds).toEqual(Platform.OS === 'android' ? ['inbox'] : []);
});
