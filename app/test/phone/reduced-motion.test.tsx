import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';
import { createMember } from '../../../server/test/support/fixtures';
import { UMEDA } from '../../../server/test/support/spots';
import { ANIMATION_MS } from '../../src/ui/tokens';
import { launchApp, openTab, pressControl, server } from './support/launch-app';

describe.each([
  { isMotionReduced: false, stackAnimation: 'default', cameraDuration: ANIMATION_MS },
  { isMotionReduced: true, stackAnimation: 'none', cameraDuration: 0 },
])('when isMotionReduced is $isMotionReduced', ({ isMotionReduced, ...expected }) => {
  beforeEach(() => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  });

  test(`the native stack's animation is "${expected.stackAnimation}"`, async () => {
    await launchApp(await createMember(server));

    await pressControl('button', 'News');
    await screen.findByRole('heading', { name: 'News' });

    const nativeScreens = screen.root.findAll((node) => 'stackAnimation' in node.props);
    expect(nativeScreens.at(-1)?.props.stackAnimation).toBe(expected.stackAnimation);
  });

  test(`the map's camera moves in ${expected.cameraDuration} ms`, async () => {
    const setCameraStop = jest.fn();
    NativeModules.MLRNCameraModule.setStop = setCameraStop;
    await launchApp(await createMember(server), {
      location: {
        locateDevice: async ({ mayPrompt }) =>
          mayPrompt ? { status: 'located', position: UMEDA } : { status: 'notGranted' },
      },
    });
    await openTab('Map');
    fireEvent(await screen.findByTestId('map-view'), 'layout');
    fireEvent(await screen.findByTestId('map'), 'didFinishLoadingStyle');

    await pressControl('button', 'Enable location');

    await waitFor(() =>
      expect(setCameraStop.mock.lastCall?.[1].duration).toBe(expected.cameraDuration),
    );
  });
});
