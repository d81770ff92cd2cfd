import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import {
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import { applyAction } from '../server/test/support/moderation';
import type { AppDriver } from './support/app-driver';
import { readDeviceStorage } from './support/flows';
import { expect, test } from './support/test';

// Beyond the excerpt, so that only the opened post holds it.
const ENDING = '最後に勤め先の話になりました。';
const REPLY_BODY = '二回目も楽しみですね';
let author: MemberClient;
let reader: MemberClient;
let post: Awaited<ReturnType<typeof postExperience>>;
let reply: Awaited<ReturnType<typeof postReply>>;

/** Closes the app, applies `change`, and starts the app on a screen that shows no post. */
async function changeWhileClosed(app: AppDriver, change: () => Promise<unknown>) {
  await app.openPath('/health');
  await change();
  await app.openPath('/app/talk');
}

test.beforeEach(async ({ server }) => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  post = await postExperience(author, { body: EXPERIENCE_INPUT.body.repeat(10) + ENDING });
  reply = await postReply(reader, post.id, REPLY_BODY);
});

test.describe('a post that was opened', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAs(reader, `/app/experiences/${post.id}`);
    await app.waitForStoredText(ENDING);
    await app.waitForStoredText(REPLY_BODY);
  });

  test('leaves the device with its replies if it was hidden meanwhile', async ({ app, server }) => {
    const moderator = await createModerator(server);

    await changeWhileClosed(app, () => applyAction(moderator, 'hide', post));

    await expect.poll(() => readDeviceStorage(app)).not.toContain(EXPERIENCE_INPUT.body);
    expect(await readDeviceStorage(app)).not.toContain(REPLY_BODY);
  });

  test('loses the text that its author edited out meanwhile', async ({ app }) => {
    const changes = { id: post.id, body: EXPERIENCE_INPUT.body };

    await changeWhileClosed(app, () => author.callApi(api.updateExperience, changes));

    await expect.poll(() => readDeviceStorage(app)).not.toContain(ENDING);
  });
});

test('the cached inbox loses the excerpt of a reply that was deleted meanwhile', async ({
  app,
}) => {
  await app.openAs(author, '/app/inbox');
  await app.waitForStoredText(REPLY_BODY);

  await changeWhileClosed(app, () => reader.callApi(api.deleteReply, { id: reply.id }));

  await expect.poll(() => readDeviceStorage(app)).not.toContain(REPLY_BODY);
});
