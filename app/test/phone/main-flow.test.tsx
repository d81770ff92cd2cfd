import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { screen } from '@testing-library/react-native';
import { findLatestCode } from '../../../server/dev/mailers';
import {
  createEmail,
  createMember,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../../../server/test/support/fixtures';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

const BODY_PATTERN = new RegExp(EXPERIENCE_INPUT.body);

test('a new member signs up and sees the empty feed', async () => {
  const email = createEmail();
  await launchApp();

  await fillField('E-mail address', email);
  await pressControl('button', 'Send me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', findLatestCode(server.mails, email));
  await fillField('Nickname', 'こはる');
  await pressControl('checkbox', 'I am 18 or over and accept the rules');
  await pressControl('button', 'Get started');

  expect(await screen.findByText('No experiences yet — share the first.')).toBeOnTheScreen();
});

test('posting an experience opens its detail screen', async () => {
  await launchApp(await createMember(server));

  await pressControl('button', 'Share an experience');
  for (const option of ['Pairs', 'Man', '25–29', 'Satisfaction 4 of 5'])
    await pressControl('radio', option);
  await fillField('Impressions', EXPERIENCE_INPUT.body);
  await pressControl('button', 'Post');

  expect(await screen.findByText('Replies (0)')).toBeOnTheScreen();
  expect(screen.getByText(EXPERIENCE_INPUT.body)).toBeOnTheScreen();
});

test("another member's reaction and reply arrive live", async () => {
  const [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  const { id } = await postExperience(author);
  await launchApp(author);
  await pressControl('link', BODY_PATTERN);
  await screen.findByText(/No replies yet/);

  await reader.callApi(api.setReaction, { experienceId: id, kind: 'cheer', on: true });
  await postReply(reader, id, '応援しています');

  expect(await screen.findByText('応援しています')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Cheer 1' })).toBeOnTheScreen();
});

test('a reply is listed under My replies', async () => {
  await postExperience(await createMember(server));
  await launchApp(await createMember(server));

  await pressControl('link', BODY_PATTERN);
  await fillField('Write a reply', 'わかります');
  await pressControl('button', 'Send');
  await screen.findByText('Replies (1)');
  await pressControl('button', 'Back');
  await openTab('My page');
  await pressControl('tab', 'My replies');

  expect(await screen.findByText('わかります')).toBeOnTheScreen();
});

test('a device in any language but English shows Japanese', async () => {
  await launchApp(undefined, { getLanguageCode: () => 'fr' });

  expect(await screen.findByRole('button', { name: '確認コードを受け取る' })).toBeOnTheScreen();
});
