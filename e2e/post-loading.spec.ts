import { createMember, postExperience } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const LAST_SENTENCE = '最後は駅まで歩きました。';

test('a post whose full text failed to load offers a retry', async ({ app, server }) => {
  const member = await createMember(server);
  const { id } = await postExperience(member, { body: '話しました。'.repeat(100) + LAST_SENTENCE });
  const postUrl = `${server.url}/experiences/${id}`;
  await app.page.route(postUrl, (route) => route.fulfill({ status: 500 }));
  await app.openAs(member);
  await app.entries.getByRole('link').first().click();
  await app.getMessage("Couldn't load the latest.").waitFor();

  await app.page.unroute(postUrl);
  await app.pressButton('Retry');

  await expect(app.screen.getByText(LAST_SENTENCE)).toBeVisible();
});
