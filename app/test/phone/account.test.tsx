import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createMember } from '../../../server/test/support/fixtures';
import { deleteSharedFiles, saveJsonFile } from '../../src/platform/phone/save-file';
import { launchApp, openTab, pressControl, server } from './support/launch-app';

// jest-expo's `requireNativeModule` returns a new wrapper of this object on each call.
const nativeSharingModule = jest
  .requireActual('expo-modules-core')
  .requireNativeModule('ExpoSharing');

/** Stands in for the native share sheet. Returns the files that it is given, with their text. */
function recordSharedFiles(getResult: () => Promise<void> = async () => {}) {
  const sharedFiles: { file: File; text: string }[] = [];
  nativeSharingModule.shareAsync.mockImplementation((uri: string) => {
    const file = new File(uri);
    sharedFiles.push({ file, text: file.textSync() });
    return getResult();
  });
  return sharedFiles;
}

async function openSettings() {
  await openTab('My page');
  await pressControl('button', 'Settings');
}

afterEach(() => {
  deleteSharedFiles();
  jest.useRealTimers();
});

test('the export reaches the share sheet as JSON', async () => {
  const member = await createMember(server);
  const sharedFiles = recordSharedFiles();
  await launchApp(member);

  await openSettings();
  await pressControl('button', 'Export my data');
  await pressControl('button', 'Save the file');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles.map(({ text }) => JSON.parse(text).account.email)).toEqual([member.email]);
});

test('a shared file is deleted at once on iOS, and after a minute on Android', async () => {
  jest.useFakeTimers();
  const sharedFiles = recordSharedFiles();

  await saveJsonFile('data.json', '{}');

  expect(sharedFiles[0]?.file.exists).toBe(Platform.OS === 'android');
  jest.advanceTimersByTime(60_000);
  expect(sharedFiles[0]?.file.exists).toBe(false);
});

test('a file whose sharing fails is deleted too', async () => {
  jest.useFakeTimers();
  const sharedFiles = recordSharedFiles(() => Promise.reject(new Error('Sharing failed')));

  await expect(saveJsonFile('data.json', '{}')).rejects.toThrow('Sharing failed');
  jest.advanceTimersByTime(60_000);

  expect(sharedFiles[0]?.file.exists).toBe(false);
});

test('leaving a changed profile asks before it is discarded', async () => {
  await launchApp(await createMember(server));
  await openTab('My page');
  await pressControl('button', 'Edit profile');
  await pressControl('radio', 'INFP');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');

  await waitFor(() => expect(screen.queryByText('INFP')).toBeNull());
});

test('deleting the account signs out and removes the token', async () => {
  const platform = await launchApp(await createMember(server));

  await openSettings();
  await pressControl('button', 'Delete account');
  await pressControl('radio', 'Delete my posts too');
  await pressControl('button', 'Delete my account');
  await pressControl('button', 'Delete for good');

  expect(await screen.findByText(/Your account has been deleted/)).toBeOnTheScreen();
  expect(await platform.secrets.getItem('token')).toBeNull();
});

test("Welcome opens the privacy policy in the app's language", async () => {
  const openedUrls: string[] = [];
  await launchApp(undefined, { openLink: async (url) => void openedUrls.push(url) });

  await pressControl('link', 'Privacy policy');

  expect(openedUrls).toEqual([`${server.url}/pages/privacy?lang=en`]);
});
