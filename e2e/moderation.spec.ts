import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import {
  ABUSIVE_TEXT,
  addReports,
  applyAction,
  getQueue,
  sendReport,
} from '../server/test/support/moderation';
import { expect, test } from './support/test';

const { body } = EXPERIENCE_INPUT;
const EMPTY_QUEUE_MESSAGE = 'Nothing is waiting. New reports appear here as they arrive.';

test('acceptance check 8: a third report removes a post from the feed and shows in the queue', async ({
  app,
  createApp,
  server,
}) => {
  const post = await postExperience(await createMember(server));
  await addReports(server, post, 2);
  const [readerApp, moderatorApp] = await Promise.all([createApp(), createApp()]);
  await readerApp.openAs(await createMember(server));
  await moderatorApp.openAs(await createModerator(server));
  await moderatorApp.openTab('My page');
  await moderatorApp.getMessage('Moderation').click();
  await expect(readerApp.getEntry(body)).toBeVisible();
  await expect(moderatorApp.getEntry(body)).toContainText('×2');
  await app.openAs(await createMember(server));

  await app.openEntryMenu(body);
  await app.pressButton('Report this');
  await app.chooseOption('Slander');
  await app.pressButton('Send report');

  await expect(app.toast).toHaveText(app.translate("Thanks, we'll review it."));
  await expect(app.getMessage('No experiences yet — share the first.')).toBeVisible();
  await expect(readerApp.getEntry(body)).toBeHidden();
  await expect(moderatorApp.getEntry(body)).toContainText('×3');
  await expect(moderatorApp.getMessage('Hidden automatically')).toBeVisible();
});

test("a new report raises the badge on a moderator's My page tab", async ({ app, server }) => {
  const post = await postExperience(await createMember(server));
  await app.openAs(await createModerator(server));
  await app.getEntry(body).waitFor();

  await addReports(server, post, 1);

  await expect(app.page.getByRole('tab', { name: app.translate('My page') })).toContainText('1');
});

test("one tap adds a member's other rows to the selection", async ({ app, server }) => {
  const [spammer, reporter] = await Promise.all([createMember(server), createMember(server)]);
  for (const author of [spammer, await createMember(server), spammer, spammer])
    await sendReport(reporter, await postExperience(author));
  await app.openAs(await createModerator(server), '/app/moderation');
  await app.entries.first().getByRole('checkbox').click();

  await app.pressButton('Add {sameMemberCount} by the same member', { sameMemberCount: 2 });

  await expect(app.entries.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(app.entries.nth(1).getByRole('checkbox')).not.toBeChecked();
});

test('three taps clear 200 queued targets', async ({ app, server }) => {
  const moderator = await createModerator(server);
  const post = await postExperience(moderator);
  for (const author of [await createMember(server), await createMember(server)]) {
    for (let index = 0; index < 100; index += 1) await postReply(author, post.id, ABUSIVE_TEXT);
  }
  await app.openAs(moderator, '/app/moderation');
  const selectAll = app.getControl('checkbox', 'Select all {loadedCount} shown', {
    loadedCount: 200,
  });
  await app.entries.first().hover();
  while (!(await selectAll.isVisible())) await app.page.mouse.wheel(0, 10_000);

  await selectAll.click();
  await app.screen
    .getByRole('toolbar')
    .getByRole('button', { name: app.translate('Dismiss') })
    .click();
  await app.pressButton('Dismiss reports');

  await app.getMessage(EMPTY_QUEUE_MESSAGE).waitFor();
  expect(await getQueue(moderator)).toEqual([]);
});

test('dismissing a target under review returns to the queue', async ({ app, server }) => {
  await addReports(server, await postExperience(await createMember(server)), 1);
  await app.openAs(await createModerator(server), '/app/moderation');
  await app.getMessage('See the context and reports').click();
  await app.getControl('button', 'Member…').waitFor();

  await app.pressButton('Dismiss');

  await expect(app.getMessage(EMPTY_QUEUE_MESSAGE)).toBeVisible();
});

test('suspending from a queue row also hides the content', async ({ app, server }) => {
  const author = await createMember(server);
  const post = await postExperience(author);
  await addReports(server, post, 1, { reason: 'solicitation' });
  await app.openAs(await createModerator(server), '/app/moderation');

  await app.pressButton('Suspend');
  await app.getControl('checkbox', 'Also hide this content').waitFor();
  await app.pressButton('Suspend');

  await expect(app.getMessage(EMPTY_QUEUE_MESSAGE)).toBeVisible();
  expect(await author.callApi(api.getProfile)).toMatchObject({ suspensionReason: 'solicitation' });
  expect(await author.callApi(api.getExperience, { id: post.id })).toMatchObject({
    hiddenReason: 'solicitation',
  });
});

test('a hide is undone from the log', async ({ app, server }) => {
  const moderator = await createModerator(server);
  const post = await postExperience(await createMember(server));
  await addReports(server, post, 1);
  await app.openAs(moderator, '/app/moderation');
  await app.pressButton('Hide');
  await app.getMessage(EMPTY_QUEUE_MESSAGE).waitFor();

  await app.openTab('Log');
  await app.getMessage('Content hidden').click();
  await app.pressButton('Show again');

  await expect(app.toast).toHaveText(app.translate('Content restored'));
  expect((await moderator.callApi(api.getExperience, { id: post.id })).status).toBe('visible');
});

test("one member's open reports are dismissed together", async ({ app, server }) => {
  const [author, reporter] = await Promise.all([createMember(server), createMember(server)]);
  await sendReport(reporter, await postExperience(author));
  await sendReport(reporter, author);
  await app.openAs(await createModerator(server), '/app/moderation');

  await app.getEntry(body).getByRole('link').click();
  await app.pressButton('Dismiss all of theirs');
  await app.pressButton('Dismiss reports');
  await app.pressButton('Back');

  await expect(app.getMessage(EMPTY_QUEUE_MESSAGE)).toBeVisible();
});

test("a reset nickname reaches the member's open app", async ({ app, createApp, server }) => {
  const member = await createMember(server);
  const memberApp = await createApp();
  await memberApp.openAs(member, '/app/me');
  await app.openAs(await createModerator(server), `/app/moderation/review/user/${member.user.id}`);

  await app.pressButton('Member…');
  await app.pressButton('Reset the nickname');
  await app.chooseOption('Personal information');
  await app.pressButton('Reset the nickname');

  await expect(memberApp.screen.getByText(/^メンバー\d{6}$/)).toBeVisible();
});

test('a reset tells the member the chosen rule instead of the reported one', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await addReports(server, member, 1, { reason: 'slander' });
  await app.openAs(await createModerator(server), `/app/moderation/review/user/${member.user.id}`);

  await app.pressButton('Member…');
  await app.pressButton('Reset the nickname');
  await app.chooseOption('Personal information');
  await app.pressButton('Reset the nickname');

  await expect(app.toast).toHaveText(app.translate('Nickname reset'));
  const { items } = await member.callApi(api.listInbox);
  expect(items).toMatchObject([{ kind: 'nicknameReset', reason: 'personalInfo' }]);
});

test('the moderation address shows Home to a member', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/moderation');

  await expect(app.getMessage('No experiences yet — share the first.')).toBeVisible();
});

test('a suspended moderator leaves the moderation screen at once', async ({ app, server }) => {
  const moderator = await createModerator(server);
  await app.openAs(moderator, '/app/moderation');
  await app.getMessage(EMPTY_QUEUE_MESSAGE).waitFor();

  await applyAction(await createModerator(server), 'suspend', moderator);

  await expect(app.getMessage('No experiences yet — share the first.')).toBeVisible();
});

test('a screen whose code failed to load is retried', async ({ app, server }) => {
  await app.page.route('**/screens-*.js', (route) => route.abort(), { times: 1 });
  await app.openAs(await createModerator(server), '/app/moderation');

  await app.pressButton('Retry');

  await expect(app.getMessage(EMPTY_QUEUE_MESSAGE)).toBeVisible();
});
