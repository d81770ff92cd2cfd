import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { createMember, createModerator } from '../server/test/support/fixtures';
import {
  moveNorth,
  postSpot,
  postSpotComment,
  SPOT_INPUT,
  TOKYO_STATION,
} from '../server/test/support/spots';
import type { MemberClient } from '../server/dev/api-client';
import type { AppDriver } from './support/app-driver';
import { expectAtMapCenter, getSpotButton, panSouth, selectPlace } from './support/map';
import { expect, test } from './support/test';

const ADDRESS = '東京都千代田区丸の内1-9-1';

test.use({ reducedMotion: 'reduce' });

async function openSpotSheet(app: AppDriver, member: MemberClient) {
  await app.openAs(member, '/app/map');
  // A click, because the map would take this and another tap within 500 ms for a double tap.
  await getSpotButton(app, SPOT_INPUT.name).click();
  await expect(app.page.getByRole('dialog')).toBeVisible();
}

async function submitSpot(app: AppDriver, name: string) {
  await app.pressButton('Use this location');
  await app.fillField('Spot name', name);
  await app.chooseOption('Café');
  await app.pressButton('Add to the map');
}

test('acceptance check 10: the same name 10 m away already exists', async ({ app, server }) => {
  await postSpot(await createMember(server), moveNorth(TOKYO_STATION, 10));
  await app.openAs(await createMember(server), '/app/map');

  await app.pressButton('Add spot');
  await submitSpot(app, SPOT_INPUT.name);

  await expect(app.getMessage('This name already exists')).toBeVisible();
  await expect(app.getMessage('A spot with this name already exists here')).toBeVisible();
  await app.pressButton('See the existing spot');
  await expect(app.screen.getByRole('heading', { name: SPOT_INPUT.name })).toBeVisible();
});

test('a landmark found by search becomes a spot with a comment', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/map');

  await app.pressButton('Add spot');
  await selectPlace(app, 'しんじゅくぎょえん', '新宿御苑');
  await app.pressButton('Use this location');
  await app.chooseOption('Scenery');
  await app.fillField('Comment (optional)', '温室がおすすめです');
  await app.pressButton('Add to the map');

  await expectAtMapCenter(app, getSpotButton(app, '新宿御苑'));
  await getSpotButton(app, '新宿御苑').tap();
  await expect(app.getEntry('温室がおすすめです')).toBeVisible();
});

test('a pin can be dropped by hand', async ({ app, server }) => {
  const member = await createMember(server);
  await app.openAs(member, '/app/spots/new');

  await panSouth(app, 100);
  await submitSpot(app, '名もない坂');

  await expect(getSpotButton(app, '名もない坂')).toBeVisible();
  const { items } = await member.callApi(api.searchSpots, { q: '名もない坂' });
  // At zoom 13 a point covers 7.76 m of Tokyo.
  expect(items[0]?.lat).toBeCloseTo(moveNorth(TOKYO_STATION, -776).lat, 3);
});

test('tapping a pin shows the spot and its comments', async ({ app, server }) => {
  await postSpot(await createMember(server), { address: ADDRESS, comment: '窓際がおすすめ' });

  await openSpotSheet(app, await createMember(server));

  await expect(app.getMessage('Café')).toBeVisible();
  await expect(app.screen.getByText(ADDRESS)).toBeVisible();
  await expect(app.getEntry('窓際がおすすめ')).toBeVisible();
});

test('five quick taps on like over a slow link add exactly one', async ({ app, server }) => {
  const member = await createMember(server);
  const { id } = await postSpot(member);
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await app.page.route('**/like', (route) => release.then(() => route.continue()));
  await openSpotSheet(app, member);

  for (let tapCount = 0; tapCount < 5; tapCount += 1) await app.screen.getByRole('switch').click();
  await expect(app.screen.getByRole('switch')).toHaveText('1');
  releaseRequests();

  await expect
    .poll(() => member.callApi(api.getSpot, { id }))
    .toMatchObject({ liked: true, likeCount: 1, likeVersion: 5 });
  await expect(app.screen.getByRole('switch', { checked: true })).toHaveText('1');
});

test('a sent comment appears in the sheet', async ({ app, server }) => {
  await postSpot(await createMember(server));
  await openSpotSheet(app, await createMember(server));

  await app.fillField('Write a comment', 'プリンがおいしいです');
  await app.pressButton('Send');

  await expect(app.getEntry('プリンがおいしいです')).toBeVisible();
});

test("a deleted spot with another member's comment stays unattributed", async ({ app, server }) => {
  const author = await createMember(server);
  await postSpotComment(await createMember(server), (await postSpot(author)).id);
  await openSpotSheet(app, author);

  await app.getControl('button', 'Menu').first().click();
  await app.pressButton('Delete');
  await app.pressButton('Delete');

  await expect(app.toast).toHaveText(app.translate('Deleted'));
  await getSpotButton(app, SPOT_INPUT.name).tap();
  await expect(app.getMessage('A member')).toBeVisible();
});

test('"Open in maps" opens the coordinates of the spot', async ({ app, server }) => {
  await postSpot(await createMember(server));
  await openSpotSheet(app, await createMember(server));
  const request = app.page.context().waitForEvent('request', (sent) => sent.isNavigationRequest());

  await app.pressButton('Open in maps');

  expect(new URL((await request).url()).searchParams.get('query')).toBe('35.681236,139.767125');
});

test('"Tell a friend" shares the place, the time and the check-in time', async ({
  app,
  server,
}) => {
  const sharedTexts: string[] = [];
  await app.page.exposeFunction('recordShare', (text: string) => sharedTexts.push(text));
  await app.page.addInitScript('navigator.share = ({ text }) => recordShare(text)');
  await postSpot(await createMember(server), { address: ADDRESS });
  await openSpotSheet(app, await createMember(server));
  await app.page.clock.setFixedTime('2027-02-12T21:10:00+09:00');
  await app.setOffline(true);

  await app.pressButton('Tell a friend');
  await app.pressButton('{label}: later', { label: app.translate('Meeting day') });
  await app.pressButton('{label}: later', { label: app.translate('Check-in time') });
  await app.pressButton('Share the plan');

  await expect
    .poll(() => sharedTexts[0]?.split('\n'))
    .toEqual([
      expect.stringContaining('2月13日(土) 22:00'),
      SPOT_INPUT.name,
      ADDRESS,
      expect.stringContaining('35.681236'),
      expect.stringContaining('2月14日(日) 0:30'),
    ]);
});

test('"Tell a friend" sets a common time that has passed today for tomorrow', async ({
  app,
  server,
}) => {
  await postSpot(await createMember(server));
  await openSpotSheet(app, await createMember(server));
  await app.page.clock.setFixedTime('2027-02-12T21:10:00+09:00');
  await app.pressButton('Tell a friend');

  await app.screen.getByRole('radio', { name: '15:00' }).click();

  await expect(app.screen.getByText('2月13日(土) 15:00')).toBeVisible();
});

test('"Tell a friend" copies the plan where there is no share sheet', async ({ app, server }) => {
  await app.page.addInitScript('delete Navigator.prototype.share');
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await postSpot(await createMember(server));
  await openSpotSheet(app, await createMember(server));

  await app.pressButton('Tell a friend');
  await app.pressButton('Share the plan');

  await expect(app.getMessage('Copied. Paste it into a message to your friend.')).toBeVisible();
  expect(await app.page.evaluate('navigator.clipboard.readText()')).toContain(SPOT_INPUT.name);
});

test('a moderator corrects and features a spot from its sheet', async ({ app, server }) => {
  await postSpot(await createMember(server));
  await openSpotSheet(app, await createModerator(server));

  await app.pressButton('Edit spot');
  await app.fillField('Spot name', '喫茶満月');
  await app.getControl('checkbox', 'Feature this spot').click();
  await app.pressButton('Save');

  await getSpotButton(app, '喫茶満月').tap();
  await expect(app.getMessage('Featured')).toBeVisible();
});

test('a moderator hides and restores a spot from the Moderation screen', async ({
  app,
  server,
}) => {
  const { id } = await postSpot(await createMember(server));
  const reader = await createMember(server);
  const getReadStatus = async () => (await reader.sendRequest(api.getSpot, { id })).status;
  await app.openAs(await createModerator(server), '/app/moderation');
  await app.getControl('tab', 'Editors').click();
  await app.pressButton('Edit spots');
  await getSpotButton(app, SPOT_INPUT.name).click();

  await app.pressButton('Hide');
  await app.page.getByRole('dialog').getByRole('radio').last().click();
  await app.pressButton('Hide');
  await expect.poll(getReadStatus).toBe(404);

  await app.pressButton('Restore');
  await expect.poll(getReadStatus).toBe(200);
});
