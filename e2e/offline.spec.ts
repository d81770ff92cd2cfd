import { createMember, EXPERIENCE_INPUT, postExperience } from '../server/test/support/fixtures';
import { readDeviceStorage } from './support/flows';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ app, server }) => {
  const member = await createMember(server);
  await postExperience(member);
  await app.openAs(member);
});

test('acceptance check 12: a cold start offline shows the cached Home, with posting disabled', async ({
  app,
}) => {
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await expect.poll(() => readDeviceStorage(app)).toContain(EXPERIENCE_INPUT.body);

  await app.setOffline(true);
  await app.openPath();

  await expect(app.getEntry(EXPERIENCE_INPUT.body)).toBeVisible();
  await expect(app.getMessage('Offline')).toBeVisible();
  await expect(app.getControl('button', 'Share an experience')).toBeDisabled();
});

test('a form that goes offline says that its draft is kept', async ({ app }) => {
  await app.pressButton('Share an experience');
  await app.fillField('Impressions', 'トンネルの中で書きました');

  await app.setOffline(true);

  await expect(
    app.getMessage('Your draft is saved on this device. Send it once you are back online.'),
  ).toBeInViewport();
});

test('a reply that is written offline can be sent once the connection returns', async ({ app }) => {
  await app.entries.getByText(EXPERIENCE_INPUT.body).click();
  await app.setOffline(true);
  await app.fillField('Write a reply', 'トンネルの中で書きました');
  await expect(app.getControl('button', 'Send')).toBeDisabled();

  await app.setOffline(false);
  await app.pressButton('Send');

  await expect(app.getEntry('トンネルの中で書きました')).toBeVisible();
  await expect(app.getMessage('Offline')).toBeHidden();
});
