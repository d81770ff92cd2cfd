import type { MemberClient } from '../server/dev/api-client';
import {
  createEmail,
  createMember,
  EXPERIENCE_INPUT,
  postExperience,
} from '../server/test/support/fixtures';
import { signInWithCode } from './support/flows';
import { expect, test } from './support/test';

let member: MemberClient;
let postPath: string;

test.beforeEach(async ({ server }) => {
  member = await createMember(server);
  postPath = `/app/experiences/${(await postExperience(member)).id}`;
});

test("a post survives a reload, and the browser's Back returns to Home", async ({ app }) => {
  await app.openAs(member);
  await app.entries.getByText(EXPERIENCE_INPUT.body).click();
  await expect(app.page).toHaveURL(app.serverUrl + postPath);

  await app.page.reload();
  await expect(app.getControl('textbox', 'Write a reply')).toBeVisible();
  await app.page.goBack();

  await expect(app.getControl('button', 'Share an experience')).toBeVisible();
});

test("the browser's Back closes the sheet of the screen that it leaves", async ({ app }) => {
  await app.openAs(member);
  await app.entries.getByText(EXPERIENCE_INPUT.body).click();
  await expect(app.page).toHaveURL(app.serverUrl + postPath);
  await app.openEntryMenu(EXPERIENCE_INPUT.body);
  await app.getControl('button', 'Delete').waitFor();

  await app.page.goBack();

  await expect(app.getControl('button', 'Share an experience')).toBeVisible();
});

test('a link that a guest follows opens after signing in, with Home beneath it', async ({
  app,
  server,
}) => {
  await app.openPath(postPath);

  await signInWithCode(app, server, member.email);

  await expect(app.getControl('textbox', 'Write a reply')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getControl('button', 'Share an experience')).toBeVisible();
});

test('a link that a guest follows opens after signing up', async ({ app, server }) => {
  await app.openPath(postPath);

  await signInWithCode(app, server, createEmail());
  await app.fillField('Nickname', 'こはる');
  await app.getControl('checkbox', 'I am 18 or over and accept the rules').click();
  await app.pressButton('Get started');

  await expect(app.getControl('textbox', 'Write a reply')).toBeVisible();
});

test('a reload on the code screen returns to the welcome screen', async ({ app }) => {
  await app.openPath('/app/code');

  await expect(app.getControl('textbox', 'E-mail address')).toBeVisible();
});

test('an unknown address opens Home', async ({ app }) => {
  await app.openAs(member, '/app/unknown/page');

  await expect(app.getEntry(EXPERIENCE_INPUT.body)).toBeVisible();
});
