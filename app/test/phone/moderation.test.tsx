import { screen } from '@testing-library/react-native';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
} from '../../../server/test/support/fixtures';
import {
  ABUSIVE_TEXT,
  addReports,
  applyAction,
  getLoggedActions,
  getQueue,
} from '../../../server/test/support/moderation';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

const BODY_PATTERN = new RegExp(EXPERIENCE_INPUT.body);

test('a member reports an author with a note', async () => {
  await postExperience(await createMember(server, { nickname: 'こはる' }));
  await launchApp(await createMember(server));

  await pressControl('button', 'Menu');
  await pressControl('button', 'Report こはる');
  await pressControl('radio', 'Other');
  await fillField('Note (optional)', 'なりすましです');
  await pressControl('button', 'Send report');

  expect(await screen.findByText("Thanks, we'll review it.")).toBeOnTheScreen();
  expect(await getQueue(await createModerator(server))).toMatchObject([
    { targetType: 'user', notes: ['なりすましです'] },
  ]);
});

test('blocking an author removes their post', async () => {
  await postExperience(await createMember(server, { nickname: 'こはる' }));
  await launchApp(await createMember(server));

  for (const label of ['Menu', 'Block こはる', 'Block']) await pressControl('button', label);

  expect(await screen.findByText('No experiences yet — share the first.')).toBeOnTheScreen();
});

test('a suspended member sees the reason and the contact address', async () => {
  const member = await createMember(server);
  await launchApp(member);

  await applyAction(await createModerator(server), 'suspend', member, 'slander');

  expect(await screen.findByText(/reason: Slander.*test@atobanashi\.example/s)).toBeOnTheScreen();
});

test('abusive text is sent after the think-twice prompt', async () => {
  const member = await createMember(server);
  await postExperience(member);
  await launchApp(member);

  await pressControl('link', BODY_PATTERN);
  await fillField('Write a reply', ABUSIVE_TEXT);
  await pressControl('button', 'Send');
  await pressControl('button', 'Send anyway');

  expect(await screen.findByText('Replies (1)')).toBeOnTheScreen();
});

test('a moderator reviews and hides a reported post', async () => {
  const moderator = await createModerator(server);
  await addReports(server, await postExperience(await createMember(server)), 3);
  await launchApp(moderator);

  await openTab('My page');
  await pressControl('button', /Moderation/);
  await pressControl('button', 'Hide');

  expect(await screen.findByText(/Nothing is waiting/)).toBeOnTheScreen();
  expect(await getLoggedActions(moderator)).toEqual(['autoHide', 'hide']);
});
