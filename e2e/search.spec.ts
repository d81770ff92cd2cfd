import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  createMember,
  postExperience,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const SEARCH_FIELD = 'Search experiences and questions';
const LONG_BODY = `${'楽しい一日でした。'.repeat(30)}最後はプラネタリウムへ。`;

test('highlights a match that lies beyond the excerpt and differs by folding', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await postExperience(member, { body: LONG_BODY });
  await app.openAs(member);

  await app.pressButton('Search');
  await app.fillField(SEARCH_FIELD, 'ぷらねたりうむ');

  await expect(app.screen.getByTestId('match')).toHaveText(['プラネタリウム']);
});

test("an app's name leads to its experiences although no text holds it", async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await postExperience(member, { appName: 'Pairs' });
  await postExperience(member, { appName: 'Tinder' });
  await app.openAs(member, '/app/search');

  await app.fillField(SEARCH_FIELD, 'ペアーズ');
  await app.pressButton('All {appLabel} experiences', { appLabel: 'Pairs' });

  await expect(app.entries).toHaveText([/Pairs/]);
});

test('a deleted post leaves the results live', async ({ app, server }) => {
  const author = await createMember(server);
  const { id, title } = await postQuestion(author);
  await app.openAs(await createMember(server), '/app/questions');
  await app.pressButton('Search');
  await app.fillField(SEARCH_FIELD, 'デート');
  await app.getEntry(title).waitFor();

  await author.callApi(api.deleteQuestion, { id });

  await expect(app.entries).toHaveCount(0);
});

test('a failed search shows an error and not an empty result', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/search');
  await app.page.route(/\/search\?/, (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Timed out' } }),
  );

  await app.fillField(SEARCH_FIELD, '猫');

  await expect(app.getMessage("Couldn't load this. Try again in a moment.")).toBeVisible();
});

test('a search reaches no log, address bar or storage', async ({ app, server }) => {
  const member = await createMember(server);
  const { id } = await postExperience(member, { body: `${LONG_BODY}ＺＥＢＲＡ` });
  await app.openAs(member);
  await app.entries.waitFor();
  await app.pressButton('Search');
  await app.fillField(SEARCH_FIELD, 'zebra');
  await app.screen.getByTestId('match').waitFor();

  // The new reply count identifies a snapshot that was saved after the search.
  await postReply(member, id);
  const readStorage = () => app.page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readStorage).toContain('"replyCount":1');

  expect([await readStorage(), app.page.url(), ...server.logLines].join()).not.toMatch(
    /zebra|ＺＥＢＲＡ/,
  );
});

test('typing a title offers a similar question that has answers', async ({ app, server }) => {
  const member = await createMember(server);
  const answer = await postReply(member, (await postQuestion(member)).id);
  await app.openAs(await createMember(server), '/app/questions/new');

  await app.fillField('Title', 'デートに誘うタイミング');
  await app.screen.getByRole('link', { name: QUESTION_INPUT.title }).click();

  await expect(app.getEntry(answer.body)).toBeVisible();
});
