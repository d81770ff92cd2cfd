import { createMember } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

test('a browser does not offer the app lock', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/settings');

  await app.getMessage('Language').waitFor();

  await expect(app.getMessage('App lock')).toHaveCount(0);
});
