import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { createMember, postExperience } from '../server/test/support/fixtures';
import { createSidewaysPhoto, readQuadrantColors } from '../server/test/support/images';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

let member: MemberClient;

async function pickImage(app: AppDriver, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose an image'),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test.beforeEach(async ({ app, server }) => {
  member = await createMember(server);
  await postExperience(member);
  await app.openAs(member);
  await app.entries.waitFor();
  await app.openTab('My page');
});

test("acceptance check 11: a new MBTI type shows on the member's cards", async ({ app }) => {
  await app.pressButton('Edit profile');
  await app.screen.getByRole('radio', { name: 'INFP' }).click();
  await app.pressButton('Save');

  await app.openTab('Home');

  await expect(app.getControl('button', 'Share an experience')).toBeVisible();
  await expect(app.entries).toContainText('INFP');
});

test("a picked photo is stored upright and shows on the member's cards", async ({ app }) => {
  await app.pressButton('Edit profile');
  await pickImage(app, await createSidewaysPhoto());
  await app.getControl('button', 'Remove image').waitFor();
  await app.pressButton('Save');

  await expect(app.entries.locator('img[src*="/avatars/"]')).toHaveJSProperty('naturalWidth', 256);
  const { avatarUrl } = await member.callApi(api.getProfile);
  const avatar = await (await member.fetchPath(String(avatarUrl))).arrayBuffer();
  expect(await readQuadrantColors(Buffer.from(avatar))).toEqual(['red', 'red', 'blue', 'blue']);
});

test('a picked file that is no image is refused', async ({ app }) => {
  await app.pressButton('Edit profile');

  await pickImage(app, Buffer.from('not an image'));

  await expect(app.toast).toHaveText(app.translate("Couldn't open that image. Try another."));
});

test.describe('leaving a changed profile', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('Edit profile');
    await app.fillField('Nickname', 'なつき');
  });

  test('asks first, and Cancel keeps the text', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Cancel');

    await expect(app.getControl('textbox', 'Nickname')).toHaveValue('なつき');
  });

  test("asks after the browser's Back too", async ({ app }) => {
    await app.page.goBack();
    await app.pressButton('Cancel');

    await expect(app.getControl('textbox', 'Nickname')).toHaveValue('なつき');
  });

  test('saves nothing on Discard', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Discard');

    await expect(app.getControl('button', 'Settings')).toBeVisible();
    expect((await member.callApi(api.getProfile)).nickname).toBe(member.user.nickname);
  });
});

test('leaving an unchanged profile asks nothing', async ({ app }) => {
  await app.pressButton('Edit profile');

  await app.pressButton('Back');

  await expect(app.getControl('button', 'Settings')).toBeVisible();
});

test('the language switches at once, and stays after a reload', async ({ app }) => {
  const englishHeading = app.screen.getByRole('heading', { name: 'Settings' });
  await app.pressButton('Settings');
  await app.screen.getByRole('button', { name: app.translate('Language') }).click();

  await app.screen.getByRole('radio', { name: 'English' }).click();

  await expect(englishHeading).toBeVisible();
  await app.page.reload();
  await expect(englishHeading).toBeVisible();
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'en');
});
