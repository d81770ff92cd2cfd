import { findLatestCode } from '../server/dev/mailers';
import { createEmail, createMember } from '../server/test/support/fixtures';
import type { ReachableServer } from '../server/dev/api-client';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

async function submitSignInForms(app: AppDriver, server: ReachableServer, email: string) {
  await app.fillField('E-mail address', email);
  await app.pressButton('Send me a code');
  await app.getControl('textbox', 'Code').waitFor();
  await app.fillField('Code', findLatestCode(server.mails, email));
}

/** Presses a control, and returns the path of the browser tab that it opens. */
async function getOpenedPath(app: AppDriver, role: 'link' | 'button', label: string) {
  const [page] = await Promise.all([
    app.page.context().waitForEvent('page'),
    app.getControl(role, label).click(),
  ]);
  await page.getByRole('heading', { level: 1 }).waitFor();
  return new URL(page.url()).pathname;
}

test('Welcome links to the contact page', async ({ app }) => {
  await app.openPath();

  expect(await getOpenedPath(app, 'link', 'Contact us')).toBe('/pages/contact');
});

test('the profile setup links to the terms', async ({ app, server }) => {
  await app.openPath();
  await submitSignInForms(app, server, createEmail());
  await app.getControl('textbox', 'Nickname').waitFor();

  expect(await getOpenedPath(app, 'link', 'Terms of use')).toBe('/pages/terms');
});

test('Settings links to the privacy policy', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/settings');

  expect(await getOpenedPath(app, 'button', 'Privacy policy')).toBe('/pages/privacy');
});

test('the deletion page leads a signed-out member to the deletion screen', async ({
  app,
  server,
}) => {
  const { email } = await createMember(server);
  await app.openPath('/pages/delete-account?lang=en');

  await app.page.getByRole('link', { name: 'Continue in the browser' }).click();
  await submitSignInForms(app, server, email);

  await expect(app.getControl('button', 'Delete my account')).toBeVisible();
});
