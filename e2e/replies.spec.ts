import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { insertExperiences } from '../server/test/support/database-state';
import {
  createMember,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import type { AppDriver } from './support/app-driver';
import { getLikeSwitch, openMyList, sendReply } from './support/flows';
import { dropResponses, holdResponse, interceptLiveSocket } from './support/network-faults';
import { expect, test } from './support/test';
import { composeText } from './support/touch-input';

const REPLY_BODY = '二回目も楽しみですね';
let author: MemberClient;
let reader: MemberClient;
let id: string;

function openThread(app: AppDriver, member = reader) {
  return app.openAs(member, `/app/experiences/${id}`);
}

function getReplyHeading(app: AppDriver, replyCount: number) {
  return app.getMessage('Replies ({replyCount})', { replyCount });
}

test.beforeEach(async ({ server }) => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  ({ id } = await postExperience(author));
});

test('acceptance check 6: a reply is counted and listed under My replies', async ({ app }) => {
  await openThread(app);
  await expect(getReplyHeading(app, 0)).toBeVisible();

  await sendReply(app, REPLY_BODY);

  await expect(getReplyHeading(app, 1)).toBeVisible();
  await expect(app.getControl('textbox', 'Write a reply')).toHaveValue('');
  await app.pressButton('Back');
  await openMyList(app, 'My replies');
  await expect(app.getEntry(REPLY_BODY)).toBeVisible();
});

test("a second member's reaction and reply arrive live", async ({ app, createApp }) => {
  await openThread(app, author);
  await getReplyHeading(app, 0).waitFor();
  const readerApp = await createApp();
  await openThread(readerApp);

  await getLikeSwitch(readerApp, 0).tap();
  await expect(getLikeSwitch(app, 1)).not.toBeChecked();
  await sendReply(readerApp, REPLY_BODY);

  await expect(app.getEntry(REPLY_BODY)).toContainText(reader.user.nickname);
});

test("the author's edit and deletion arrive live", async ({ app }) => {
  const longBody = `${'あ'.repeat(300)}おわり`;
  await openThread(app);
  await getReplyHeading(app, 0).waitFor();

  await author.callApi(api.updateExperience, { id, body: longBody });
  await expect(app.getEntry(longBody)).toBeVisible();
  await author.callApi(api.deleteExperience, { id });

  await expect(app.getMessage('This is no longer available.')).toBeVisible();
});

test("a reply that is posted during the thread's first request appears", async ({ app }) => {
  const firstRequest = await holdResponse(app.page, `**/replies?parentId=${id}`);
  await openThread(app);
  await firstRequest.waitUntilHeld();

  await postReply(author, id, REPLY_BODY);
  await getReplyHeading(app, 1).waitFor();
  await firstRequest.releaseResponse();

  await expect(app.getEntry(REPLY_BODY)).toBeVisible();
});

test('a reply that is posted before the server watches the post appears', async ({
  app,
  server,
}) => {
  // Newer posts keep this one off Home, where it would be watched from the start.
  await insertExperiences(server, author, 20);
  await postReply(reader, id);
  const socket = await interceptLiveSocket(app.page);
  await app.openAs(reader);
  await socket.waitUntilConnected();
  await openMyList(app, 'My replies');
  socket.holdMessages();
  await app.entries.getByText(EXPERIENCE_INPUT.body).click();
  await getReplyHeading(app, 1).waitFor();

  await postReply(author, id, REPLY_BODY);
  // Events are delivered in order, so the reply's event has passed once this one raises the pill.
  await postExperience(author);
  await app.page
    .getByText(app.translate('{postCount} new', { postCount: 1 }))
    .waitFor({ state: 'attached' });
  socket.releaseMessages();

  await expect(getReplyHeading(app, 2)).toBeVisible();
  await expect(app.getEntry(REPLY_BODY)).toBeVisible();
});

test('a retry after a lost response leaves one reply', async ({ app, server }) => {
  await dropResponses(app.page, `${server.url}/replies`, 1);
  await openThread(app);

  await sendReply(app, REPLY_BODY);

  await expect(app.getControl('textbox', 'Write a reply')).toHaveValue('');
  await expect(app.getEntry(REPLY_BODY)).toHaveCount(1);
  expect((await reader.callApi(api.getExperience, { id })).replyCount).toBe(1);
});

test('confirming a kana conversion with Enter sends nothing', async ({ app }) => {
  await openThread(app);
  await app.getControl('textbox', 'Write a reply').focus();

  await composeText(app.page, 'うめだ', '梅田');
  await composeText(app.page, 'ですか', 'ですか');
  await app.pressButton('Send');

  await app.getEntry('梅田ですか').waitFor();
  expect((await reader.callApi(api.listReplies, { parentId: id })).items).toMatchObject([
    { body: '梅田ですか' },
  ]);
});

test('a joined emoji counts as one of the 500 characters', async ({ app }) => {
  await openThread(app);

  await sendReply(app, `${'あ'.repeat(500)}🙇‍♀️`);
  await expect(app.getMessage('Keep it to {max} characters', { max: 500 })).toBeVisible();
  await sendReply(app, `${'あ'.repeat(499)}🙇‍♀️`);

  await expect(getReplyHeading(app, 1)).toBeVisible();
});

test('a phone number in full-width characters is blocked and named', async ({ app }) => {
  await openThread(app);

  await sendReply(app, '番号は０９０ー１２３４ー５６７８です');

  await expect(app.screen.getByRole('alert')).toContainText('０９０ー１２３４ー５６７８');
  await expect(getReplyHeading(app, 0)).toBeVisible();
});

test('a member deletes their reply', async ({ app }) => {
  await postReply(reader, id, REPLY_BODY);
  await openThread(app);

  await app.openEntryMenu(REPLY_BODY);
  await app.pressButton('Delete');
  await app.getMessage('Delete this?').waitFor();
  await app.pressButton('Delete');

  await expect(getReplyHeading(app, 0)).toBeVisible();
  await expect(app.getEntry(REPLY_BODY)).toBeHidden();
});

test('a sent reply scrolls into view beneath long replies', async ({ app }) => {
  await Promise.all(Array.from({ length: 19 }, () => postReply(author, id, 'あ'.repeat(400))));
  await openThread(app);
  await app.entries.nth(1).waitFor();

  await sendReply(app, REPLY_BODY);

  await expect(app.getEntry(REPLY_BODY)).toBeInViewport();
});

test('a reply that lies beyond the loaded pages is confirmed', async ({ app }) => {
  await Promise.all(Array.from({ length: 45 }, () => postReply(author, id)));
  await openThread(app);
  await app.entries.nth(1).waitFor();

  await sendReply(app, REPLY_BODY);

  await expect(app.toast).toHaveText(app.translate('Sent. It is at the end of the thread.'));
});
