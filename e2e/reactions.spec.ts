import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { markContentHidden } from '../server/test/support/database-state';
import { createMember, EXPERIENCE_INPUT, postExperience } from '../server/test/support/fixtures';
import { getLikeSwitch, openMyList, readDeviceStorage } from './support/flows';
import { holdResponse } from './support/network-faults';
import { expect, test } from './support/test';

const EMPTY_LIKED_MESSAGE = 'Experiences that you like will be collected here.';
let reader: MemberClient;
let id: string;

test.beforeEach(async ({ app, server }) => {
  ({ id } = await postExperience(await createMember(server)));
  reader = await createMember(server);
  await app.openAs(reader);
});

test('acceptance check 5: a like counts and lists the post, and a second tap undoes both', async ({
  app,
}) => {
  await getLikeSwitch(app, 0).tap();
  await expect(getLikeSwitch(app, 1)).toBeChecked();
  await openMyList(app, 'Liked');
  await expect(app.getEntry(EXPERIENCE_INPUT.body)).toBeVisible();

  await app.openTab('Home');
  await getLikeSwitch(app, 1).tap();
  await expect(getLikeSwitch(app, 0)).not.toBeChecked();
  await openMyList(app, 'Liked');
  await expect(app.getMessage(EMPTY_LIKED_MESSAGE)).toBeVisible();
});

test('five quick taps over a slow link leave exactly one like', async ({ app }) => {
  const firstTap = await holdResponse(app.page, '**/reactions');

  for (const likeCount of [0, 1, 0, 1, 0]) await getLikeSwitch(app, likeCount).tap();
  await firstTap.releaseResponse();

  await expect(getLikeSwitch(app, 1)).toBeChecked();
  expect((await reader.callApi(api.getExperience, { id })).reactionCounts.like).toBe(1);
});

test('a like that fails is undone, with a message', async ({ app }) => {
  await app.page.route('**/reactions', (route) => route.abort());

  await getLikeSwitch(app, 0).tap();

  await expect(app.toast).toHaveText(app.translate("Couldn't save — retry"));
  await expect(getLikeSwitch(app, 0)).not.toBeChecked();
});

test('a liked post that is hidden leaves the detail screen, Liked and the cache', async ({
  app,
  server,
}) => {
  await getLikeSwitch(app, 0).tap();
  await openMyList(app, 'Liked');
  await app.entries.getByText(EXPERIENCE_INPUT.body).click();
  await expect.poll(() => readDeviceStorage(app)).toContain(EXPERIENCE_INPUT.body);

  await markContentHidden(server, id);
  await app.page.reload();

  await expect(app.getMessage('This is no longer available.')).toBeVisible();
  await app.pressButton('Go back');
  await openMyList(app, 'Liked');
  await expect(app.getMessage(EMPTY_LIKED_MESSAGE)).toBeVisible();
  await expect.poll(() => readDeviceStorage(app)).not.toContain(EXPERIENCE_INPUT.body);
});
