import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { createMember } from '../../../server/test/support/fixtures';
import { postSpot, SPOT_INPUT, TOKYO_STATION, UMEDA } from '../../../server/test/support/spots';
import type { LocationResult } from '../../src/platform/location';
import type { Platform as AppPlatform } from '../../src/platform/platform';
import { launchApp, openTab, pressControl, server } from './support/launch-app';

const PIN_LABEL = `${SPOT_INPUT.name}, Café`;

const setCameraStop = jest.fn();
NativeModules.MLRNCameraModule.setStop = setCameraStop;
beforeEach(() => setCameraStop.mockClear());

function createLocationService(result: LocationResult) {
  return { locateDevice: async () => result, openSettings: jest.fn() };
}

/** Opens the Map tab, and sends the events with which the native view starts. */
async function openMap(overrides: Partial<AppPlatform> = {}) {
  const member = await createMember(server);
  await postSpot(member);
  await postSpot(member, { name: '珈琲あかり', ...UMEDA });
  await launchApp(member, {
    location: createLocationService({ status: 'notGranted' }),
    ...overrides,
  });
  await openTab('Map');
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  const map = await screen.findByTestId('map');
  fireEvent(map, 'didFinishLoadingStyle');
  return map;
}

test('without permission the map starts at Tokyo Station', async () => {
  await openMap();

  expect(await screen.findByRole('button', { name: 'Enable location' })).toBeOnTheScreen();
  expect(screen.getByTestId('map-camera').props.initialViewState.center).toEqual([
    TOKYO_STATION.lng,
    TOKYO_STATION.lat,
  ]);
});

test('the banner opens the settings once the system will not ask', async () => {
  const location = createLocationService({ status: 'blocked' });
  await openMap({ location });

  await pressControl('button', 'Enable location');

  expect(location.openSettings).toHaveBeenCalledTimes(1);
});

test('granting permission moves the native camera to the device', async () => {
  await openMap({
    location: {
      locateDevice: async ({ mayPrompt }) =>
        mayPrompt ? { status: 'located', position: UMEDA } : { status: 'notGranted' },
    },
  });

  await pressControl('button', 'Enable location');

  await waitFor(() =>
    expect(setCameraStop.mock.lastCall?.[1].center).toEqual([UMEDA.lng, UMEDA.lat]),
  );
});

test('the map stays at Umeda after a pan and a tap on a chip', async () => {
  const map = await openMap();

  fireEvent(map, 'regionDidChange', {
    nativeEvent: { center: [UMEDA.lng, UMEDA.lat], zoom: 14, userInteraction: true },
  });
  await pressControl('radio', 'Café');

  expect(await screen.findByRole('button', { name: '珈琲あかり, Café' })).toBeOnTheScreen();
  expect(setCameraStop).not.toHaveBeenCalled();
});

test("a pin's sheet opens the system's maps app", async () => {
  const openLink = jest.fn();
  await openMap({ openLink });

  await pressControl('button', PIN_LABEL);
  await pressControl('button', 'Open in maps');

  const expectedHost = Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com';
  await waitFor(() => expect(openLink.mock.calls[0][0]).toContain(expectedHost));
});

test('a failed style falls back on the list', async () => {
  fireEvent(await openMap(), 'didFailLoadingMap');

  expect(await screen.findByText('Likes 0 · Comments 0')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a failed tile falls back on the list', async () => {
  const onLog = jest.spyOn(NativeModules.MLRNLogModule, 'onLog');
  await openMap();
  const emitLog = onLog.mock.lastCall?.[0] as (event: object) => void;

  emitLog({
    level: 'error',
    tag: 'Mbgl',
    message: 'Failed to load tile 13/7276/3225=>13 for source base: timeout',
  });

  expect(await screen.findByText("Couldn't load the map.")).toBeOnTheScreen();
});
