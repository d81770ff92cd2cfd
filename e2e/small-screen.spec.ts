import { createMember } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

// English labels are the longer ones.
test.use({ viewport: { width: 320, height: 568 }, locale: 'en-US' });

test('a tab that is cut off scrolls into view when it is selected', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/me');
  await app.getMessage('Your experiences will be collected here.').waitFor();
  const lastTab = app.getControl('tab', 'My replies');

  // Unlike `click`, this does not scroll by itself.
  await lastTab.dispatchEvent('click');

  await expect(lastTab).toBeInViewport({ ratio: 0.95 });
});

test("the map's offline message ends above the floating button", async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/map');
  await app.pressButton('Show as a list');

  await app.setOffline(true);

  const message = await app
    .getMessage('Spots that you view while online will be listed here.')
    .boundingBox();
  const button = await app.getControl('button', 'Add spot').boundingBox();
  expect(message && message.y + message.height).toBeLessThanOrEqual(button?.y ?? 0);
});
