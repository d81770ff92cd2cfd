import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { DAY_MS } from '../server/src/core/clock';
import { createMember, createModerator } from '../server/test/support/fixtures';
import { deleteNewsData, postNews } from '../server/test/support/news-fixtures';
import { expect, test } from './support/test';

let moderator: MemberClient;

test.beforeEach(async ({ server }) => {
  moderator = await createModerator(server);
});
test.afterEach(({ server }) => deleteNewsData(server.databaseUrl));

test('a member reads a summary and opens the original in a new tab', async ({ app, server }) => {
  const { headline, summary, url } = await postNews(moderator, { url: `${server.url}/health` });
  await app.openAs(await createMember(server));

  await app.pressButton('News');
  await app.screen.getByText(headline).click();
  await expect(app.screen.getByText(summary)).toBeVisible();
  const newTab = app.page.context().waitForEvent('page');
  await app.pressButton('Read original');

  await expect(await newTab).toHaveURL(url);
});

test('cached news is readable offline after a restart', async ({ app, server }) => {
  const { headline, summary } = await postNews(moderator);
  await app.openAs(await createMember(server), '/app/news');
  await app.waitForStoredText(headline);
  await app.openPath();
  await app.getControl('button', 'News').waitFor();
  await app.setOffline(true);

  await app.pressButton('News');
  await app.screen.getByText(headline).click();

  await expect(app.screen.getByText(summary)).toBeVisible();
});

test('a moderator must summarise a draft to publish it', async ({ app }) => {
  const draft = await postNews(moderator, { status: 'draft', summary: '' });
  await app.openAs(moderator, '/app/moderation');
  await app.getControl('tab', 'Editors').click();
  await app.pressButton('Edit news');
  await app.screen.getByText(draft.headline).click();

  await app.pressButton('Publish');
  await expect(app.getMessage('Fill this in')).toBeVisible();
  await app.fillField('Summary', '要約です。');
  await app.pressButton('Publish');

  await expect(app.toast).toHaveText(app.translate('The article is published.'));
  expect((await moderator.callApi(api.listNews)).items).toMatchObject([
    { summary: '要約です。', publishedAt: draft.publishedAt },
  ]);
});

test('a moderator writes an article by hand', async ({ app }) => {
  await app.openAs(moderator, '/app/moderation/news');

  await app.pressButton('Write an article');
  await app.fillField('Headline', '新しい機能');
  await app.fillField('Link to the original', ' https://example.com/a ');
  await app.fillField('Summary', '要約です。');
  await app.fillField('Source', 'テスト新聞');
  await app.fillField('Date of the original', '２０２４年５月１日');
  await app.pressButton('Publish');
  await app.getControl('tab', 'Published').click();

  await expect(app.entries).toHaveText(['新しい機能テスト新聞2024年5月1日']);
});

test('a moderator unpublishes an article', async ({ app }) => {
  const { headline } = await postNews(moderator);
  await app.openAs(moderator, '/app/moderation/news');

  await app.getControl('tab', 'Published').click();
  await app.screen.getByText(headline).click();
  await app.pressButton('Unpublish');

  await expect(app.toast).toHaveText(app.translate('Saved as a draft.'));
  expect((await moderator.callApi(api.listNews)).items).toEqual([]);
});

test('a moderator discards a draft from the list', async ({ app }) => {
  await postNews(moderator, { status: 'draft' });
  await app.openAs(moderator, '/app/moderation/news');

  await app.pressButton('Discard article');
  await app.pressButton('Discard');

  await expect(
    app.getMessage(
      "No drafts. Articles from the server's feeds arrive here, or press + to write one.",
    ),
  ).toBeVisible();
});

test('an unsaved summary survives a reload', async ({ app }) => {
  const { headline } = await postNews(moderator, { status: 'draft' });
  await app.openAs(moderator, '/app/moderation/news');
  await app.screen.getByText(headline).click();
  await app.fillField('Summary', '書きかけ');

  await app.page.reload();

  await expect(app.getControl('textbox', 'Summary')).toHaveValue('書きかけ');
});

test("a new article's draft keeps its date on a later day", async ({ app }) => {
  await app.openAs(moderator, '/app/moderation/news');
  await app.pressButton('Write an article');
  await app.fillField('Headline', '書きかけ');
  const dateField = app.getControl('textbox', 'Date of the original');
  const draftDate = await dateField.inputValue();

  await app.page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await app.page.reload();

  await expect(dateField).toHaveValue(draftDate);
});
