import { createMember } from '../server/test/support/fixtures';
import type { AppDriver } from './support/app-driver';
import { panSouth, selectPlace } from './support/map';
import { expect, test } from './support/test';

const ADDRESS = '新宿区内藤町';

test.use({ reducedMotion: 'reduce' });

async function chooseLandmark(app: AppDriver, name: string) {
  await selectPlace(app, name, name);
  await app.pressButton('Use this location');
}

async function expectFields(app: AppDriver, name: string, address: string) {
  await expect(app.getControl('textbox', 'Spot name')).toHaveValue(name);
  await expect(app.getControl('textbox', 'Address (optional)')).toHaveValue(address);
}

function pressMovePin(app: AppDriver) {
  return app.screen.getByRole('button', { name: app.translate('Move the pin') }).click();
}

test.beforeEach(async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/spots/new');
  await chooseLandmark(app, '新宿御苑');
  await app.fillField('Address (optional)', ADDRESS);
});

test('a restored draft keeps its name and address on the same landmark', async ({ app }) => {
  await app.page.reload();

  await chooseLandmark(app, '新宿御苑');

  await expectFields(app, '新宿御苑', ADDRESS);
});

test('a restored draft takes the name of another landmark', async ({ app }) => {
  await app.page.reload();

  await chooseLandmark(app, '東京タワー');

  await expectFields(app, '東京タワー', '');
});

test('a restored draft asks whether a pin placed by hand is the same place', async ({ app }) => {
  await app.page.reload();
  await app.pressButton('Use this location');

  await app.pressButton('No, another place');

  await expectFields(app, '', '');
});

test('a small adjustment of the pin keeps the name and address', async ({ app }) => {
  await pressMovePin(app);

  await panSouth(app, 60);
  await app.pressButton('Use this location');

  await expectFields(app, '新宿御苑', ADDRESS);
});

test('a replaced name and address can be put back', async ({ app }) => {
  await pressMovePin(app);
  await chooseLandmark(app, '東京タワー');

  await app.pressButton('Put them back');

  await expectFields(app, '新宿御苑', ADDRESS);
});

test('the typed name and address can be put back after two moves', async ({ app }) => {
  await pressMovePin(app);
  await chooseLandmark(app, '東京タワー');
  await pressMovePin(app);
  await chooseLandmark(app, '浅草寺');

  await app.pressButton('Put them back');

  await expectFields(app, '新宿御苑', ADDRESS);
});
