import { act, screen, waitFor, within } from '@testing-library/react-native';
import { SecurityLevel } from 'expo-local-authentication';
import { AppState, Modal, Platform, type AppStateStatus } from 'react-native';
import { createMember } from '../../../server/test/support/fixtures';
import { launchApp, openTab, pressControl, server } from './support/launch-app';

// jest-expo's own `requireNativeModule` returns a new wrapper on each call. This one returns the
// native stand-ins behind the wrappers, so the libraries' JavaScript and the adapter run unchanged.
const { requireNativeModule } = jest.requireActual('expo-modules-core');
const authentication = requireNativeModule('ExpoLocalAuthentication');
const screenCapture = requireNativeModule('ExpoScreenCapture');
const [hidePreview, showPreview] =
  Platform.OS === 'ios'
    ? [screenCapture.enableAppSwitcherProtection, screenCapture.disableAppSwitcherProtection]
    : [screenCapture.preventScreenCapture, screenCapture.allowScreenCapture];

const SUCCEEDED = { success: true };
const CANCELLED = { success: false, error: 'user_cancel' };
/** The app state while the system's passcode prompt is open. */
const PROMPT_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

const stateListeners = new Set<(state: AppStateStatus) => void>();

function emitAppState(state: AppStateStatus) {
  for (const listener of stateListeners) listener(state);
}

async function changeAppState(...states: AppStateStatus[]) {
  for (const state of states) await act(async () => emitAppState(state));
}

function setPromptResult(result: { success: boolean }) {
  authentication.authenticateAsync.mockReset().mockImplementation(async () => {
    emitAppState(PROMPT_STATE);
    // The result may arrive before the app is active again.
    setImmediate(() => emitAppState('active'));
    return result;
  });
}

async function openSettings() {
  const platform = await launchApp(await createMember(server));
  await openTab('My page');
  await pressControl('button', 'Settings');
  return platform;
}

/** Enables the lock. Later prompts are cancelled until `setPromptResult` says otherwise. */
async function launchWithLock() {
  const platform = await openSettings();
  await pressControl('button', /App lock/);
  await screen.findByText('On');
  await changeAppState('active');
  setPromptResult(CANCELLED);
  return platform;
}

beforeEach(() => {
  AppState.addEventListener = (_type, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  };
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  setPromptResult(SUCCEEDED);
  hidePreview.mockClear();
  showPreview.mockClear();
});

test('the app does not lock by default', async () => {
  await openSettings();

  await changeAppState('background', 'active');

  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(authentication.authenticateAsync).not.toHaveBeenCalled();
});

test('enabling the lock hides the app switcher preview', async () => {
  await launchWithLock();

  expect(hidePreview).toHaveBeenCalledTimes(1);
});

test('a device without a passcode cannot enable the lock', async () => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await openSettings();

  await pressControl('button', /App lock/);

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(hidePreview).not.toHaveBeenCalled();
});

test('returning from the background unlocks with one prompt', async () => {
  await launchWithLock();
  setPromptResult(SUCCEEDED);

  await changeAppState('background', 'active');

  expect(await screen.findByText('Language')).toBeOnTheScreen();
  expect(authentication.authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a cancelled prompt keeps the lock and does not reopen', async () => {
  await launchWithLock();

  await changeAppState('background', 'active', 'active');

  expect(screen.queryByText('Language')).toBeNull();
  expect(authentication.authenticateAsync).toHaveBeenCalledTimes(1);
});

test('an inactive app is covered without locking', async () => {
  await launchWithLock();

  await changeAppState('inactive');
  expect(screen.queryByText('Language')).toBeNull();
  await changeAppState('active');

  expect(screen.getByText('Language')).toBeOnTheScreen();
});

test('the lock covers an open sheet', async () => {
  await launchWithLock();
  await pressControl('button', /Language/);
  await screen.findByRole('radio', { name: 'English' });

  await changeAppState('background');

  expect(screen.queryByRole('radio', { name: 'English' })).toBeNull();
  // On a device the modal is a window of its own. In the React tree it is beneath the hidden root.
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Unlock', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a cold start is locked', async () => {
  const { storage, secrets } = await launchWithLock();
  screen.unmount();

  await launchApp(undefined, { storage, secrets });

  expect(await screen.findByText('Unlock')).toBeOnTheScreen();
  expect(screen.queryByText('Compare apps')).toBeNull();
});

test('the app unlocks once the device has no passcode', async () => {
  await launchWithLock();
  await changeAppState('background');
  authentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  await changeAppState('active');

  expect(await screen.findByText('Language')).toBeOnTheScreen();
});

test('a member who cannot authenticate can sign out', async () => {
  await launchWithLock();
  await changeAppState('background', 'active');

  await pressControl('button', "Can't unlock? Sign out");
  await pressControl('button', 'Sign out');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('disabling the lock requires authentication', async () => {
  await launchWithLock();
  await pressControl('button', /App lock/);
  await changeAppState('active');
  expect(showPreview).not.toHaveBeenCalled();

  setPromptResult(SUCCEEDED);
  await changeAppState('background', 'active');
  await pressControl('button', /App lock/);

  await waitFor(() => expect(showPreview).toHaveBeenCalledTimes(1));
});
