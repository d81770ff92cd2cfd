import type { MemberClient } from '../server/dev/api-client';
import {
  getInsertedBody,
  insertBlock,
  insertExperiences,
  markContentHidden,
} from '../server/test/support/database-state';
import { createMember, EXPERIENCE_INPUT, postExperience } from '../server/test/support/fixtures';
import type { AppDriver } from './support/app-driver';
import { scrollToEntry } from './support/flows';
import { blockLiveSocket, interceptLiveSocket } from './support/network-faults';
import { expect, test } from './support/test';
import { pullDown } from './support/touch-input';

const NEW_BODY = 'たった今、帰ってきたところです。';
let author: MemberClient;
let reader: MemberClient;

async function chooseFilter(app: AppDriver, label: string, option: RegExp) {
  await app.pressButton(label);
  await app.screen.getByRole('radio', { name: option }).click();
}

/** Opens Home, and resolves after the refetch that follows the live connection. */
async function openLiveFeed(app: AppDriver) {
  const feedUrl = `${app.serverUrl}/experiences`;
  const socket = await interceptLiveSocket(app.page);
  socket.holdMessages();
  await Promise.all([app.page.waitForResponse(feedUrl), app.openAs(reader)]);
  await Promise.all([app.page.waitForResponse(feedUrl), socket.releaseMessages()]);
}

test.beforeEach(async ({ server }) => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

test('the app and satisfaction filters combine', async ({ app }) => {
  await postExperience(author, { appName: 'Tinder', satisfaction: 5, body: NEW_BODY });
  await postExperience(author, { appName: 'Tinder', satisfaction: 2 });
  await postExperience(author, { appName: 'Pairs', satisfaction: 5 });
  await app.openAs(reader);

  await chooseFilter(app, 'App', /Tinder/);
  await expect(app.entries).toHaveCount(2);
  await chooseFilter(app, 'Satisfaction', /★5/);

  await expect(app.entries).toHaveText([new RegExp(NEW_BODY)]);
});

test('a filter without matches can be cleared', async ({ app }) => {
  await postExperience(author);
  await app.openAs(reader);
  await chooseFilter(app, 'App', /Tinder/);

  await app.pressButton('Clear filters');

  await expect(app.entries).toHaveCount(1);
});

test('scrolling loads every page', async ({ app, server }) => {
  await insertExperiences(server, author, 45);
  await app.openAs(reader);

  await scrollToEntry(app, getInsertedBody(1));

  await expect(app.entries.last()).toContainText(getInsertedBody(1));
});

test('pulling down refreshes the feed where WebSockets are blocked', async ({ app }) => {
  await postExperience(author);
  await blockLiveSocket(app.page);
  await app.openAs(reader);
  await app.entries.waitFor();
  await postExperience(author, { body: NEW_BODY });

  await pullDown(app.page);

  await expect(app.entries.first()).toContainText(NEW_BODY);
});

test('new posts that pass the filter raise the pill, and nothing moves until it is tapped', async ({
  app,
  server,
}) => {
  await insertExperiences(server, author, 20);
  await openLiveFeed(app);
  await chooseFilter(app, 'App', /Pairs|ペアーズ/);
  await scrollToEntry(app, getInsertedBody(1));
  const expectedBox = await app.getEntry(getInsertedBody(1)).boundingBox();

  await postExperience(author, { appName: 'Tinder' });
  await postExperience(author, { appName: 'Pairs', body: NEW_BODY });

  const pill = app.getControl('button', '{postCount} new', { postCount: 1 });
  await expect(pill).toBeVisible();
  expect(await app.getEntry(getInsertedBody(1)).boundingBox()).toEqual(expectedBox);
  await pill.tap();
  await expect(app.getEntry(NEW_BODY)).toBeInViewport();
  await expect(pill).toBeHidden();
});

test('a post by a member who was blocked while connected is neither counted nor listed', async ({
  app,
  server,
}) => {
  const blockedMember = await createMember(server);
  await openLiveFeed(app);
  await insertBlock(server, reader, blockedMember);

  await postExperience(blockedMember);
  await postExperience(author, { body: NEW_BODY });
  await app.pressButton('{postCount} new', { postCount: 1 });

  await expect(app.entries).toHaveText([new RegExp(NEW_BODY)]);
});

test('after a disconnection, 25 missed posts are reachable and a hidden one is gone', async ({
  app,
  server,
}) => {
  const hiddenPost = await postExperience(author);
  await openLiveFeed(app);
  await app.setOffline(true);
  await insertExperiences(server, author, 25);
  await markContentHidden(server, hiddenPost.id);

  await app.setOffline(false);

  for (let position = 25; position >= 1; position -= 1)
    await app.getEntry(getInsertedBody(position)).scrollIntoViewIfNeeded();
  await expect(app.entries.last()).toContainText(getInsertedBody(1));
  await expect(app.getEntry(EXPERIENCE_INPUT.body)).toBeHidden();
});

test('a feed that fails to load can be retried', async ({ app, server }) => {
  await postExperience(author);
  await blockLiveSocket(app.page);
  await app.page.route(`${server.url}/experiences`, (route) => route.abort());
  await app.openAs(reader);
  await app.getMessage("Couldn't load this. Try again in a moment.").waitFor();

  await app.page.unroute(`${server.url}/experiences`);
  await app.pressButton('Retry');

  await expect(app.entries).toHaveCount(1);
});
