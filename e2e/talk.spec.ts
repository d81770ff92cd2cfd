import assert from 'node:assert';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { createMember, createModerator } from '../server/test/support/fixtures';
import { queryDatabase } from '../server/test/support/test-database';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

const GENRE_NAME = 'テスト';

test.afterEach(({ server }) =>
  queryDatabase(server.databaseUrl, 'DELETE FROM talk_genres WHERE name = $1', [GENRE_NAME]),
);

async function createGenre(moderator: MemberClient, texts: string[]) {
  const { genres } = await moderator.callApi(api.createTalkGenre, {
    name: GENRE_NAME,
    nameEn: '',
    icon: 'leaf',
  });
  const genreId = genres.at(-1)?.id;
  assert(genreId);
  for (const text of texts)
    await moderator.callApi(api.createTalkTopic, { genreId, text, textEn: '' });
  return genreId;
}

function getTopic(app: AppDriver) {
  return app.entries.getByRole('heading');
}

async function getTopicBox(app: AppDriver) {
  const box = await getTopic(app).boundingBox();
  assert(box);
  return box;
}

async function openDeck(app: AppDriver, name: string | RegExp = /^(趣味|Hobbies)$/) {
  await app.openTab('Talk');
  await app.screen.getByRole('button', { name }).click();
  await getTopic(app).waitFor();
}

/** Drags the topic by `distance` pixels with touch events. Returns a function that lifts the finger. */
async function dragCard(app: AppDriver, distance: number) {
  const box = await getTopicBox(app);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + (distance * step) / 10, y }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function swipeCard(app: AppDriver, distance: number) {
  const liftFinger = await dragCard(app, distance);
  await liftFinger();
}

test('acceptance check 12: topics shuffle offline although Talk was never opened', async ({
  app,
  server,
}) => {
  await app.openAs(await createMember(server));
  await app.waitForStoredText('Hobbies');
  await app.setOffline(true);

  await openDeck(app);
  const firstTopic = await getTopic(app).innerText();
  await app.pressButton('Shuffle');

  await expect(app.getMessage('Offline')).toBeVisible();
  await expect(getTopic(app)).not.toHaveText(firstTopic);
});

test.describe('a deck of three topics', () => {
  let moderator: MemberClient;
  let genreId: string;

  test.beforeEach(async ({ app, server }) => {
    moderator = await createModerator(server);
    genreId = await createGenre(moderator, ['一枚目', '二枚目', '三枚目']);
    await app.openAs(await createMember(server));
    await openDeck(app, GENRE_NAME);
  });

  test('the card follows the finger', async ({ app }) => {
    const startX = (await getTopicBox(app)).x;

    await dragCard(app, -120);

    await expect.poll(async () => (await getTopicBox(app)).x).toBeLessThan(startX - 70);
  });

  test('a left swipe shows the next topic and a right swipe the previous one', async ({ app }) => {
    await swipeCard(app, -160);
    await expect(getTopic(app)).toHaveText('二枚目');

    await swipeCard(app, 160);
    await expect(getTopic(app)).toHaveText('一枚目');
  });

  test('the arrow keys turn the cards', async ({ app }) => {
    await app.page.keyboard.press('ArrowRight');
    await expect(getTopic(app)).toHaveText('二枚目');

    await app.page.keyboard.press('ArrowLeft');
    await expect(getTopic(app)).toHaveText('一枚目');
  });

  test('a starred topic is in the starred deck after a reload', async ({ app }) => {
    await app.pressButton('Next topic');
    await app.getControl('checkbox', 'Star this topic').tap();
    await app.waitForStoredText('talk.starredIds');

    await app.openPath('/app/talk');
    await openDeck(app, app.translate('Starred topics'));

    await expect(getTopic(app)).toHaveText('二枚目');
  });

  test('a topic added while offline arrives on reconnection', async ({ app }) => {
    await app.setOffline(true);
    await moderator.callApi(api.createTalkTopic, { genreId, text: '四枚目', textEn: '' });
    await expect(app.getMessage('Offline')).toBeVisible();

    await app.setOffline(false);

    await expect(app.screen.getByText('1 / 4')).toBeVisible();
  });
});

test('a moderator adds a genre with a topic', async ({ app, server }) => {
  await app.openAs(await createModerator(server), '/app/moderation');
  await app.getControl('tab', 'Editors').click();
  await app.pressButton('Edit topics');

  await app.pressButton('Add a genre');
  await app.fillField('Name in Japanese', GENRE_NAME);
  await app.chooseOption('Music');
  await app.pressButton('Save');
  await app.screen.getByRole('button', { name: GENRE_NAME }).click();
  await app.pressButton('Add a topic');
  await app.fillField('Topic in Japanese', '好きな楽器は？');
  await app.fillField('Topic in English', 'Which instrument do you like?');
  await app.pressButton('Save');

  await expect(app.entries).toHaveText([/好きな楽器は？Which instrument do you like\?/]);
});

test.describe('the editor of a genre', () => {
  test.beforeEach(async ({ app, server }) => {
    const moderator = await createModerator(server);
    await createGenre(moderator, ['一枚目', '二枚目', '三枚目']);
    await app.openAs(moderator, '/app/moderation/talk');
    await app.screen.getByRole('button', { name: GENRE_NAME }).click();
  });

  test('moves a topic with its arrow button', async ({ app }) => {
    await app
      .getEntry('一枚目')
      .getByRole('button', { name: app.translate('Move down') })
      .click();

    await expect(app.entries).toHaveText([/二枚目/, /一枚目/, /三枚目/]);
  });

  test('rewords a topic and moves it to a position typed in full-width digits', async ({ app }) => {
    await app.screen.getByRole('button', { name: '三枚目' }).click();
    await app.fillField('Topic in Japanese', '最初の話題');
    await app.fillField('Position in the list', '１');
    await app.pressButton('Save');

    await expect(app.entries).toHaveText([/最初の話題/, /一枚目/, /二枚目/]);
  });

  test('deletes a topic after a confirmation', async ({ app }) => {
    await app.screen.getByRole('button', { name: '二枚目' }).click();
    await app.pressButton('Delete');
    await app.getMessage('Delete this topic?').waitFor();
    await app.pressButton('Delete');

    await expect(app.entries).toHaveText([/一枚目/, /三枚目/]);
  });

  test('deletes the genre after a confirmation', async ({ app }) => {
    await app.pressButton('Edit genre');
    await app.pressButton('Delete');
    await app.getMessage('Delete this genre?').waitFor();
    await app.pressButton('Delete');

    await expect(app.entries).toHaveCount(6);
  });
});
