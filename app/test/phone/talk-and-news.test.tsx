import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMember, createModerator } from '../../../server/test/support/fixtures';
import { deleteNewsData, postNews } from '../../../server/test/support/news-fixtures';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

beforeEach(() => deleteNewsData(server.databaseUrl));

async function openHobbiesDeck() {
  await launchApp(await createMember(server));
  await openTab('Talk');
  await pressControl('button', 'Hobbies');
  await screen.findByText(/^1 \/ \d+$/);
}

async function openEditor(label: string) {
  await openTab('My page');
  await pressControl('button', /Moderation/);
  await pressControl('tab', 'Editors');
  await pressControl('button', label);
}

test('a left swipe draws the next topic', async () => {
  await openHobbiesDeck();

  fireGestureHandler(getByGestureTestId('topic-swipe'), [
    { state: State.ACTIVE, translationX: -60 },
    { state: State.END, translationX: -160, velocityX: 0 },
  ]);

  expect(await screen.findByText(/^2 \/ \d+$/)).toBeOnTheScreen();
});

test('a starred topic forms the starred deck', async () => {
  await openHobbiesDeck();

  await pressControl('checkbox', 'Star this topic');
  await pressControl('button', 'Back');
  await pressControl('button', /Starred topics/);

  expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
});

test('"Read original" passes the link to the system', async () => {
  const { headline, url } = await postNews(await createModerator(server));
  const openedUrls: string[] = [];
  await launchApp(await createMember(server), {
    openLink: async (openedUrl) => void openedUrls.push(openedUrl),
  });

  await pressControl('button', 'News');
  await pressControl('button', new RegExp(headline));
  await pressControl('button', 'Read original');

  expect(openedUrls).toEqual([url]);
});

test('a moderator summarises and publishes a draft', async () => {
  const moderator = await createModerator(server);
  const { headline } = await postNews(moderator, { status: 'draft', summary: '' });
  await launchApp(moderator);
  await openEditor('Edit news');

  await pressControl('button', new RegExp(headline));
  await fillField('Summary', '要約です。');
  await pressControl('button', 'Publish');
  await screen.findByText('The article is published.');

  expect((await moderator.callApi(api.listNews)).items).toMatchObject([{ summary: '要約です。' }]);
});

test('a moderator adds a genre with a topic', async () => {
  await launchApp(await createModerator(server));
  await openEditor('Edit topics');

  await pressControl('button', 'Add a genre');
  await fillField('Name in Japanese', '音楽');
  await pressControl('button', 'Save');
  await pressControl('button', /音楽/);
  await pressControl('button', 'Add a topic');
  await fillField('Topic in Japanese', '好きな楽器は？');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: /好きな楽器は？/ })).toBeOnTheScreen();
});
