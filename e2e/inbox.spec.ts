import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import {
  createMember,
  createModerator,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import { setLike } from '../server/test/support/inbox';
import { expect, test } from './support/test';

const REPLY_BODY = '二回目も楽しみですね';
const UNREAD_LABEL = 'Inbox, {badge} unread';

let author: MemberClient;
let reader: MemberClient;
let postId: string;

test.beforeEach(async ({ server }) => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  postId = (await postExperience(author)).id;
});

test('a reply raises the badge live, and its row opens the post', async ({ app }) => {
  await app.openAs(author);
  await app.entries.waitFor();

  await postReply(reader, postId, REPLY_BODY);
  await app.pressButton(UNREAD_LABEL, { badge: 1 });
  await app.getEntry(REPLY_BODY).click();

  await expect(app.page).toHaveURL(new RegExp(`/app/experiences/${postId}\\?replyId=\\d+$`));
});

test('a reply on a later page of its thread is shown beneath the post', async ({ app }) => {
  await Promise.all(Array.from({ length: 25 }, () => postReply(reader, postId)));
  await postReply(reader, postId, REPLY_BODY);
  await app.openAs(author, '/app/inbox');

  await app.getEntry(REPLY_BODY).click();

  await expect(app.getMessage('From your inbox')).toBeVisible();
  await expect(app.getEntry(REPLY_BODY).first()).toBeInViewport();
});

test('a row that was opened is no longer unread after Back', async ({ app }) => {
  await setLike(reader, postId, true);
  await postReply(reader, postId, REPLY_BODY);
  await app.openAs(author, '/app/inbox');
  await app.getEntry(REPLY_BODY).click();
  await app.getControl('heading', 'Experience').waitFor();

  await app.pressButton('Back');

  await expect(app.getControl('img', 'Unread')).toHaveCount(1);
});

test('opening the inbox clears the badge on every device', async ({ app, createApp }) => {
  await postReply(reader, postId, REPLY_BODY);
  const otherDevice = await createApp();
  await Promise.all([app.openAs(author), otherDevice.openAs(author)]);
  await otherDevice.getControl('button', UNREAD_LABEL, { badge: 1 }).waitFor();

  await app.pressButton(UNREAD_LABEL, { badge: 1 });

  await expect(otherDevice.getControl('button', 'Inbox')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getControl('button', 'Inbox')).toBeVisible();
});

test('a row that arrives in the open inbox is unread for that visit only', async ({ app }) => {
  await setLike(reader, postId, true);
  await app.openAs(author, '/app/inbox');
  await expect.poll(() => author.callApi(api.countUnread)).toEqual({ unreadCount: 0 });

  await postReply(reader, postId, REPLY_BODY);
  await expect(app.getControl('img', 'Unread')).toHaveCount(2);
  await app.pressButton('Back');
  await app.pressButton('Inbox');

  await expect(app.entries).toHaveCount(2);
  await expect(app.getControl('img', 'Unread')).toHaveCount(0);
});

test('undoing a reaction clears the badge', async ({ app }) => {
  await setLike(reader, postId, true);
  await app.openAs(author);
  await app.getControl('button', UNREAD_LABEL, { badge: 1 }).waitFor();

  await setLike(reader, postId, false);

  await expect(app.getControl('button', 'Inbox')).toBeVisible();
});

test('a row disappears when its reply is deleted', async ({ app }) => {
  const { id } = await postReply(reader, postId, REPLY_BODY);
  await app.openAs(author, '/app/inbox');
  await app.getEntry(REPLY_BODY).waitFor();

  await reader.callApi(api.deleteReply, { id });

  await expect(
    app.getMessage('Replies and reactions to your posts will arrive here.'),
  ).toBeVisible();
});

test('a hidden post shows the rule at issue', async ({ app, server }) => {
  const moderator = await createModerator(server);
  await moderator.callApi(api.applyAction, {
    targetType: 'experience',
    targetId: postId,
    action: 'hide',
    reason: 'slander',
  });

  await app.openAs(author, '/app/inbox');

  await expect(app.getEntry(app.translate('A moderator hid your post'))).toContainText(
    app.translate('Slander'),
  );
});

test("Home's title is not truncated beside its buttons at 320 points", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.openAs(author);

  await expect(app.getControl('button', 'Inbox')).toBeInViewport({ ratio: 1 });
  const title = app.getControl('heading', 'Atobanashi');
  expect(await title.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('Settings offers no push in a browser', async ({ app }) => {
  await app.openAs(author, '/app/settings');
  await app.getControl('button', 'Community rules').waitFor();

  await expect(app.getMessage('Push notifications')).toHaveCount(0);
});
