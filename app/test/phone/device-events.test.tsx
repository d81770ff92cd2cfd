import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { createMember, postExperience } from '../../../server/test/support/fixtures';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

const HOUR_MS = 60 * 60 * 1000;

function createEventSource<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    listeners,
    addListener(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (...args: Args) => act(() => listeners.forEach((listener) => listener(...args))),
  };
}

test('the splash screen hides once the first screen has rendered', async () => {
  const hideSplashScreen = jest.fn(() => screen.queryByText('Send me a code') !== null);

  await launchApp(undefined, { hideSplashScreen });

  await waitFor(() => expect(hideSplashScreen).toHaveNthReturnedWith(1, true));
});

describe('a return from the background', () => {
  test("follows a change of the device's language", async () => {
    const foreground = createEventSource<[boolean]>();
    const getLanguageCode = jest.fn(() => 'en');
    await launchApp(undefined, { getLanguageCode, watchForeground: foreground.addListener });
    await screen.findByText('Send me a code');

    getLanguageCode.mockReturnValue('ja');
    foreground.emitEvent(true);

    expect(await screen.findByText('確認コードを受け取る')).toBeOnTheScreen();
  });

  test("updates a post's age", async () => {
    const foreground = createEventSource<[boolean]>();
    const member = await createMember(server);
    await postExperience(member);
    await launchApp(member, { watchForeground: foreground.addListener });
    await screen.findByText('just now');

    jest.useFakeTimers({ now: Date.now() + 3 * HOUR_MS });
    foreground.emitEvent(true);
    jest.useRealTimers();

    expect(await screen.findByText('3h ago')).toBeOnTheScreen();
  });
});

describe("Android's Back button", () => {
  const SEARCH_LABEL = 'Search for an area, station or spot';

  async function searchForPlace() {
    const backButton = createEventSource<[]>();
    await launchApp(await createMember(server), {
      interceptBackButton: backButton.addListener,
      location: { locateDevice: async () => ({ status: 'notGranted' }) },
    });
    await openTab('Map');
    await fillField(SEARCH_LABEL, '梅田');
    return backButton;
  }

  test('closes the place results', async () => {
    const backButton = await searchForPlace();

    backButton.emitEvent();

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  test('is not intercepted by place results on another tab', async () => {
    const backButton = await searchForPlace();

    await openTab('Home');

    await waitFor(() => expect(backButton.listeners.size).toBe(0));
  });
});

describe('a screen reader', () => {
  function waitForAnnouncement(pattern: RegExp) {
    return waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
        expect.stringMatching(pattern),
        { queue: true },
      ),
    );
  }

  test("reads a field's error with its label", async () => {
    await launchApp();

    await pressControl('button', 'Send me a code');

    await waitForAnnouncement(/^E-mail address: \w/);
  });

  test('reads why a request failed', async () => {
    await launchApp();
    await fillField('E-mail address', 'koharu@example.com');
    await pressControl('button', 'I already have a code');

    await fillField('Code', '000000');

    await waitForAnnouncement(/Code invalid or expired/);
  });
});

describe('when the keyboard opens', () => {
  const VIEWPORT = { top: 100, bottom: 400 };
  const SCROLL_OFFSET = 50;

  /** Stands in for the native layout. Returns the offsets that the form scrolls to. */
  async function openKeyboard(inputRect: { top: number; bottom: number }) {
    await launchApp();
    fireEvent(await screen.findByLabelText('E-mail address'), 'focus');
    const scrollTo = jest.fn();
    Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
      scrollTo,
      getNativeScrollRef: () => ({
        contains: () => true,
        getBoundingClientRect: () => VIEWPORT,
        scrollTop: SCROLL_OFFSET,
      }),
    });
    const focusSpy = jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ getBoundingClientRect: () => inputRect } as never);
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: VIEWPORT.bottom } });
    focusSpy.mockRestore();
    return scrollTo.mock.calls.map(([{ y }]) => y);
  }

  test('a covered input scrolls into view, with room for its error', async () => {
    expect(await openKeyboard({ top: 452, bottom: 500 })).toEqual([SCROLL_OFFSET + 196]);
  });

  test('an input that is taller than the viewport scrolls to its top', async () => {
    expect(await openKeyboard({ top: 300, bottom: 700 })).toEqual([SCROLL_OFFSET + 200]);
  });

  test('a visible input does not move', async () => {
    expect(await openKeyboard({ top: 150, bottom: 198 })).toEqual([]);
  });
});
