import { readFile } from 'node:fs/promises';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  createMember,
  EXPERIENCE_INPUT,
  postExperience,
  postQuestion,
  postReply,
} from '../server/test/support/fixtures';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

const DELETION_PATH = '/app/settings/delete-account';
const DELETION_REQUEST_PATTERN = /\/me\?posts=/;
const DELETED_NOTICE = 'Your account has been deleted. Thank you for being here.';
const DRAFT = 'まだ誰にも話していない下書きです';

async function confirmDeletion(app: AppDriver, choice: string) {
  await app.chooseOption(choice);
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
}

async function writeDraft(app: AppDriver) {
  await app.fillField('Impressions', DRAFT);
  await app.waitForStoredText(DRAFT);
}

function readStorage(app: AppDriver) {
  return app.page.evaluate(() => JSON.stringify(localStorage));
}

test('deleting the account from Settings empties the device and erases the posts', async ({
  app,
  server,
}) => {
  const [member, reader] = [await createMember(server), await createMember(server)];
  await postExperience(member);
  await app.openAs(member, '/app/experiences/new');
  await writeDraft(app);
  await app.openPath('/app/settings');

  await app.pressButton('Delete account');
  await expect(app.getControl('button', 'Delete my account')).toBeDisabled();
  await confirmDeletion(app, 'Delete my posts too');

  await expect(app.getMessage(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => readStorage(app)).toBe('{}');
  await expect.poll(async () => (await reader.callApi(api.listExperiences)).items).toEqual([]);
});

test("a deletion on another device erases this device's drafts", async ({ app, server }) => {
  const member = await createMember(server);
  await app.openAs(member, '/app/experiences/new');
  await writeDraft(app);

  await member.callApi(api.deleteAccount, { posts: 'keep' });

  await expect(app.getMessage(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => readStorage(app)).toBe('{}');
});

for (const isReaderOffline of [false, true]) {
  test(`a reader who was ${isReaderOffline ? 'offline' : 'online'} sees a kept answer without its nickname`, async ({
    app,
    createApp,
    server,
  }) => {
    const [member, reader] = [await createMember(server), await createMember(server)];
    const { id } = await postQuestion(reader);
    const answer = await postReply(member, id);
    await reader.callApi(api.setHelpfulAnswer, { id, replyId: answer.id });
    const readerApp = await createApp();
    await readerApp.openAs(reader, `/app/questions/${id}`);
    await readerApp.waitForStoredText(member.user.nickname);
    await readerApp.setOffline(isReaderOffline);

    await app.openAs(member, DELETION_PATH);
    await confirmDeletion(app, 'Keep my posts');
    await app.getMessage(DELETED_NOTICE).waitFor();
    await readerApp.setOffline(false);

    await expect(readerApp.getEntry(answer.body).first()).toContainText(
      app.translate('Deleted user'),
    );
    await expect.poll(() => readStorage(readerApp)).not.toContain(member.user.nickname);
  });
}

test('a deletion whose first response is lost still completes', async ({ app, server }) => {
  // Without a socket, only the retry can tell the app of the deletion.
  await app.page.routeWebSocket(/\/live/, (socket) => socket.close());
  await app.openAs(await createMember(server), DELETION_PATH);
  await app.page.route(
    DELETION_REQUEST_PATTERN,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await confirmDeletion(app, 'Keep my posts');

  await expect(app.getMessage(DELETED_NOTICE)).toBeVisible();
});

test('a deletion while offline says that it failed', async ({ app, server }) => {
  await app.openAs(await createMember(server), DELETION_PATH);
  await app.getControl('radio', 'Keep my posts').waitFor();
  await app.setOffline(true);

  await confirmDeletion(app, 'Keep my posts');

  await expect(app.getMessage("Couldn't save — retry")).toBeVisible();
});

test('the export downloads as a JSON file', async ({ app, server }) => {
  const member = await createMember(server);
  await postExperience(member);
  await app.openAs(member, '/app/settings');

  await app.pressButton('Export my data');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Save the file'),
  ]);

  expect(download.suggestedFilename()).toBe('atobanashi-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: member.email },
    experiences: [EXPERIENCE_INPUT],
  });
});
