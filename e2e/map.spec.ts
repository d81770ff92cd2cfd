import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import { createMember } from '../server/test/support/fixtures';
import {
  moveNorth,
  postSpot,
  SPOT_INPUT,
  TOKYO_STATION,
  UMEDA,
} from '../server/test/support/spots';
import type { AppDriver } from './support/app-driver';
import {
  expectAtMapCenter,
  getMapCanvas,
  getSpotButton,
  panSouth,
  selectPlace,
} from './support/map';
import { expect, test } from './support/test';

const UMEDA_CAFE = '珈琲あかり';

test.use({ reducedMotion: 'reduce' });

async function createMemberWithSpots(server: Parameters<typeof createMember>[0]) {
  const member = await createMember(server);
  await postSpot(member);
  await postSpot(member, { name: UMEDA_CAFE, ...UMEDA });
  return member;
}

async function grantLocation(app: AppDriver, { lat, lng }: typeof UMEDA) {
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng });
  await app.page.context().grantPermissions(['geolocation']);
}

function readStorage(app: AppDriver) {
  return app.page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance check 9: without permission the map centres on Tokyo Station', async ({
  app,
  server,
}) => {
  // Granting an empty list denies every permission.
  await app.page.context().grantPermissions([]);
  await app.openAs(await createMemberWithSpots(server));

  await app.openTab('Map');

  await expect(app.getControl('button', 'Enable location')).toBeVisible();
  await expectAtMapCenter(app, getSpotButton(app, SPOT_INPUT.name));
});

test('the map draws the features of its style', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/map');
  await expect(getMapCanvas(app)).toBeVisible();
  const clip = { x: 20, y: 400, width: 260, height: 260 };

  // A blank area of this size compresses to about 1 kB.
  await expect.poll(async () => (await app.page.screenshot({ clip })).length).toBeGreaterThan(8000);
});

test('with permission the map centres on the device', async ({ app, server }) => {
  await grantLocation(app, UMEDA);

  await app.openAs(await createMemberWithSpots(server), '/app/map');

  await expectAtMapCenter(app, getSpotButton(app, UMEDA_CAFE));
  await expect(app.getControl('button', 'Enable location')).toBeHidden();
});

test('the banner points to the settings once the browser will not ask', async ({ app, server }) => {
  await app.page.context().grantPermissions([]);
  await app.openAs(await createMember(server), '/app/map');

  await app.pressButton('Enable location');

  await expect(app.toast).toHaveText(
    app.translate("Allow location for this site in your browser's settings."),
  );
});

test("the device's position reaches neither storage nor a URL", async ({ app, server }) => {
  const urls: string[] = [];
  app.page.on('request', (request) => urls.push(request.url()));
  await grantLocation(app, { lat: 34.70717, lng: 135.49393 });
  await app.openAs(await createMemberWithSpots(server), '/app/map');
  await expect(getSpotButton(app, UMEDA_CAFE)).toBeVisible();

  await app.pressButton('Add spot');
  await app.pressButton('Use this location');
  await app.fillField('Spot name', '下書きの店');

  await expect.poll(() => readStorage(app)).toContain('下書きの店');
  await expect.poll(() => readStorage(app)).toContain(UMEDA_CAFE);
  const storage = await readStorage(app);
  expect(storage.match(/135\.\d+/g)).toEqual([String(UMEDA.lng)]);
  expect([...urls, app.page.url()].join()).not.toMatch(/34\.707|135\.493/);
});

test('the map stays at Umeda after a pan and a tap on a chip', async ({ app, server }) => {
  const member = await createMemberWithSpots(server);
  await postSpot(member, { name: 'バー宵待', category: 'bar', ...moveNorth(UMEDA, -400) });
  await app.openAs(member, '/app/map');
  await selectPlace(app, '大阪駅', '大阪駅');
  await expect(getSpotButton(app, 'バー宵待')).toBeVisible();
  const getPinTop = async () => (await getSpotButton(app, UMEDA_CAFE).boundingBox())?.y ?? NaN;
  const expectedTop = (await getPinTop()) - 100;
  await panSouth(app, 100);

  await app.chooseOption('Café');

  await expect(getSpotButton(app, 'バー宵待')).toBeHidden();
  await expect.poll(getPinTop).toBeCloseTo(expectedTop, -1);
});

test('the list shows the spots of the area that was searched for', async ({ app, server }) => {
  await app.openAs(await createMemberWithSpots(server), '/app/map');

  await selectPlace(app, 'うめだ', '梅田');
  await app.pressButton('Show as a list');

  await expect(app.entries).toHaveText([new RegExp(UMEDA_CAFE)]);
});

test('a search without a match says so', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/map');

  await app.fillField('Search for an area, station or spot', 'ぬぬぬぬぬ');

  await expect(app.getMessage('No place found')).toBeVisible();
});

test('a spot joins the search results when the server answers late', async ({ app, server }) => {
  await app.page.route('**/spots/search?*', async (route) => {
    await app.getMessage('No place found').waitFor();
    await route.continue();
  });
  await app.openAs(await createMemberWithSpots(server), '/app/map');

  await selectPlace(app, UMEDA_CAFE, UMEDA_CAFE);

  await expect(app.screen.getByRole('heading', { name: UMEDA_CAFE })).toBeVisible();
});

for (const [description, meters] of [
  ['nearby spots', 80],
  ['spots in one building', 0],
] as const) {
  test(`tapping a cluster reveals ${description}`, async ({ app, server }) => {
    const member = await createMemberWithSpots(server);
    await postSpot(member, { name: 'バー宵待', ...moveNorth(TOKYO_STATION, meters) });
    await app.openAs(member, '/app/map');

    await app.getControl('button', '{spotCount} spots', { spotCount: 2 }).tap();

    await expect(getSpotButton(app, SPOT_INPUT.name)).toBeInViewport();
    await expect(getSpotButton(app, 'バー宵待')).toBeInViewport();
  });
}

test('a failed style falls back on the list, and Retry restores the map', async ({
  app,
  server,
}) => {
  await app.page.route(DEFAULT_MAP_STYLE_URL, (route) => route.abort(), { times: 1 });
  await app.openAs(await createMemberWithSpots(server), '/app/map');
  await expect(app.getEntry(SPOT_INPUT.name)).toBeVisible();

  await app.pressButton('Retry');

  await expectAtMapCenter(app, getSpotButton(app, SPOT_INPUT.name));
});

test('failed tiles fall back on the list', async ({ app, server }) => {
  const style = {
    version: 8,
    sources: { base: { type: 'raster', tiles: [`${server.url}/tiles/{z}/{x}/{y}.png`] } },
    layers: [{ id: 'base', type: 'raster', source: 'base' }],
  };
  await app.page.route(DEFAULT_MAP_STYLE_URL, (route) => route.fulfill({ json: style }));
  await app.page.route(`${server.url}/tiles/**`, (route) => route.fulfill({ status: 503 }));

  await app.openAs(await createMemberWithSpots(server), '/app/map');

  await expect(app.getMessage("Couldn't load the map.")).toBeVisible();
  await expect(app.getEntry(SPOT_INPUT.name)).toBeVisible();
});

test('a browser without WebGL gets the list', async ({ app, server }) => {
  await app.page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');

  await app.openAs(await createMemberWithSpots(server), '/app/map');

  await expect(app.getMessage("Couldn't load the map.")).toBeVisible();
  await expect(app.getEntry(SPOT_INPUT.name)).toBeVisible();
});

test('offline after a restart, the cached spots are listed', async ({ app, server }) => {
  await app.openAs(await createMemberWithSpots(server), '/app/map');
  await expect.poll(() => readStorage(app)).toContain(SPOT_INPUT.name);
  await app.openPath('/app/home');
  await expect(app.screen).toBeVisible();
  await app.setOffline(true);

  await app.openTab('Map');

  await expect(app.getMessage('Map unavailable offline')).toBeVisible();
  await expect(app.getEntry(SPOT_INPUT.name)).toBeVisible();
});
