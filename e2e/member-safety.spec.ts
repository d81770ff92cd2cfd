import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import { applyAction } from '../server/test/support/moderation';
import { expect, test } from './support/test';

const { body } = EXPERIENCE_INPUT;
const EMPTY_FEED_MESSAGE = 'No experiences yet — share the first.';

test.describe('blocking', () => {
  test('removes posts until it is undone in Settings', async ({ app, server }) => {
    const author = await createMember(server);
    await postExperience(author);
    await app.openAs(await createMember(server));

    await app.openEntryMenu(body);
    await app.pressButton('Block {nickname}', author.user);
    await app.pressButton('Block');
    await expect(app.getMessage(EMPTY_FEED_MESSAGE)).toBeVisible();

    await app.openTab('My page');
    for (const label of ['Settings', 'Blocked users', 'Unblock', 'Back'])
      await app.pressButton(label);
    await app.getControl('heading', 'Settings').waitFor();
    await app.pressButton('Back');
    await app.openTab('Home');
    await expect(app.getEntry(body)).toBeVisible();
  });

  test('while connected leaves no row or badge for later posts and replies', async ({
    app,
    server,
  }) => {
    const [blocker, blocked, other] = await Promise.all([
      createMember(server),
      createMember(server),
      createMember(server),
    ]);
    const post = await postExperience(blocker);
    await postReply(blocked, post.id, 'ブロック前の返信');
    await app.openAs(blocker);
    await app.getEntry(body).getByText(body).click();
    await app.getEntry('ブロック前の返信').waitFor();

    // The block refetches the feed. A post that precedes that response is listed without a pill.
    const feedRefetch = app.page.waitForResponse(`${server.url}/experiences`);
    await blocker.callApi(api.blockUser, { userId: blocked.user.id });
    await app.getEntry('ブロック前の返信').waitFor({ state: 'hidden' });
    await feedRefetch;
    await postExperience(blocked);
    await postReply(blocked, post.id, 'ブロック後の返信');
    await postExperience(other);
    await postReply(other, post.id, 'ほかの人の返信');

    await expect(app.getEntry('ほかの人の返信')).toBeVisible();
    await expect(app.getEntry('ブロック')).toHaveCount(0);
    await app.pressButton('Back');
    await expect(app.getControl('button', '{postCount} new', { postCount: 1 })).toBeVisible();
  });
});

test.describe('hidden content', () => {
  test("leaves a reader's open detail, Liked and refreshed cache", async ({ app, server }) => {
    const reader = await createMember(server);
    const post = await postExperience(await createMember(server));
    await reader.callApi(api.setReaction, { experienceId: post.id, kind: 'like', on: true });
    await app.openAs(reader);
    await app.getEntry(body).waitFor();
    await app.openTab('My page');
    await app.openTab('Liked');
    await app.getEntry(body).getByText(body).click();
    await app.getControl('textbox', 'Write a reply').waitFor();

    await applyAction(await createModerator(server), 'hide', post);

    await expect(app.getMessage('This is no longer available.')).toBeVisible();
    await app.pressButton('Go back');
    await app.getControl('tab', 'Liked').waitFor();
    await expect(app.entries).toHaveCount(0);
    await expect
      .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(body);
  });

  test('shows its author the label and the rule', async ({ app, server }) => {
    const author = await createMember(server);
    const post = await postExperience(author);
    await applyAction(await createModerator(server), 'hide', post, 'personalInfo');

    await app.openAs(author);

    const notice = app.screen.getByRole('alert');
    await expect(notice).toContainText(app.translate('Hidden by moderation'));
    await expect(notice).toContainText(app.translate('Personal information'));
  });
});

test('a suspension shows its reason and the contact address at once, until it is lifted', async ({
  app,
  server,
}) => {
  const [member, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  await postExperience(moderator);
  await app.openAs(member);
  await app.getEntry(body).waitFor();
  const banner = app.screen.getByRole('alert');

  await applyAction(moderator, 'suspend', member, 'solicitation');
  await expect(banner).toContainText(app.translate('Soliciting or recruiting'));
  await expect(banner).toContainText('test@atobanashi.example');
  await expect(app.getControl('button', 'Share an experience')).toBeDisabled();

  await applyAction(moderator, 'unsuspend', member);
  await expect(banner).toBeHidden();
  await expect(app.getControl('button', 'Share an experience')).toBeEnabled();
});
