import { markContentHidden } from '../server/test/support/database-state';
import { createMember, postExperience } from '../server/test/support/fixtures';
import { queryDatabase } from '../server/test/support/test-database';
import { AppDriver } from './support/app-driver';
import { readDeviceStorage, signInWithCode, signOut } from './support/flows';
import { holdResponse } from './support/network-faults';
import { expect, test } from './support/test';

const DRAFT_BODY = 'まだ誰にも話していない下書きです。';

async function writeDraft(app: AppDriver) {
  await app.pressButton('Share an experience');
  await app.fillField('Impressions', DRAFT_BODY);
  await app.pressButton('Back');
}

async function openSecondTab(app: AppDriver, path: string) {
  const tab = new AppDriver(await app.page.context().newPage(), app.serverUrl, app.translate);
  await tab.openPath(path);
  return tab;
}

test("signing out during a request leaves none of the member's data or drafts to the next", async ({
  app,
  server,
}) => {
  const [firstMember, nextMember] = await Promise.all([createMember(server), createMember(server)]);
  // Only its author can see a hidden post.
  const privatePost = await postExperience(firstMember);
  await markContentHidden(server, privatePost.id);
  const myExperiences = await holdResponse(app.page, '**/me/experiences');
  await app.openAs(firstMember);
  await writeDraft(app);

  await signOut(app);
  await signInWithCode(app, server, nextMember.email);
  await app.openTab('My page');
  await myExperiences.releaseResponse();

  await app.pressButton('Write about a date');
  await expect(app.getControl('textbox', 'Impressions')).toHaveValue('');
  const storedText = await readDeviceStorage(app);
  for (const privateText of [firstMember.user.id, privatePost.excerpt, DRAFT_BODY])
    expect(storedText).not.toContain(privateText);
});

test('signing out offline revokes the token on the next connection', async ({ app, server }) => {
  const member = await createMember(server);
  await app.openAs(member);
  await app.setOffline(true);

  await signOut(app);
  await app.setOffline(false);

  await expect.poll(async () => (await member.fetchPath('/me')).status).toBe(401);
});

test('an expired sign-in keeps the draft for the same account', async ({ app, server }) => {
  const member = await createMember(server);
  await app.openAs(member);
  await writeDraft(app);

  await queryDatabase(server.databaseUrl, 'UPDATE sessions SET expires_at = now()');
  await app.page.reload();
  await expect(app.getMessage('Please sign in again. Your drafts are kept.')).toBeVisible();
  await signInWithCode(app, server, member.email);

  await app.pressButton('Share an experience');
  await expect(app.getControl('textbox', 'Impressions')).toHaveValue(DRAFT_BODY);
});

test('a second tab follows a sign-out without the server', async ({ app, server }) => {
  const member = await createMember(server);
  await app.openAs(member);
  const secondTab = await openSecondTab(app, '/app/me');
  await secondTab.screen.getByText(member.user.nickname).waitFor();
  await app.setOffline(true);

  await signOut(app);

  await expect(secondTab.getControl('textbox', 'E-mail address')).toBeVisible();
});

test('a second tab follows a sign-in', async ({ app, server }) => {
  const member = await createMember(server);
  await app.openPath();
  const secondTab = await openSecondTab(app, '/');
  await secondTab.getControl('textbox', 'E-mail address').waitFor();

  await signInWithCode(app, server, member.email);

  await expect(secondTab.getControl('button', 'Share an experience')).toBeVisible();
});
