import '../../../src/platform/phone/intl-polyfills';
import { randomUUID } from 'node:crypto';
import type { User } from '@atobanashi/contract/features/profiles';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { clearTimers } from 'mobx-react-lite';
import type { ReachableServer } from '../../../../server/dev/api-client';
import { deleteMemberData } from '../../../../server/test/support/test-database';
import { StoredValue } from '../../../src/core/stored-value';
import { phonePlatform } from '../../../src/platform/phone/phone-platform';
import type { KeyValueStore, Platform } from '../../../src/platform/platform';
import { createApp } from '../../../src/shell/create-app';

/** The production server that the test environment has started for this file. */
export const server: ReachableServer & { databaseUrl: string } = Reflect.get(
  globalThis,
  'testServer',
);

configure({ asyncUtilTimeout: 30_000 });

let shouldKeepData = false;

/** For a file whose tests only read what its `beforeAll` has created. */
export function keepDataBetweenTests() {
  shouldKeepData = true;
}

beforeEach(async () => {
  // A real server answers at any moment, so updates outside `act` are expected.
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
  if (!shouldKeepData) await deleteMemberData(server.databaseUrl);
});

// Each of these would be a LogBox message in a development build.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((args) => args.join(' ')));
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(messages).toEqual([]);
});

// MobX's 10-second sweep of uncommitted renders would keep the Jest worker alive.
afterAll(() => clearTimers());

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Renders the whole app in English on the phone's platform, signed in as `member` if given. */
export async function launchApp(
  member?: { token: string; user: User | null },
  overrides: Partial<Platform> = {},
) {
  const platform: Platform = {
    ...phonePlatform,
    storage: createMemoryStore(),
    secrets: createMemoryStore(),
    watchNetwork: () => () => {},
    getLanguageCode: () => 'en',
    createUuid: randomUUID,
    ...overrides,
  };
  if (member) {
    await new StoredValue(platform.secrets, 'token').writeValue(member.token);
    await new StoredValue(platform.storage, 'user').writeValue(member.user);
  }
  const App = createApp(
    { serverUrl: server.url, mapStyleUrl: `${server.url}/map/style.json` },
    platform,
  );
  render(<App />);
  return platform;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}
