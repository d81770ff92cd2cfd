import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { createModerator } from '../server/test/support/fixtures';
import { deleteNewsData, postNews } from '../server/test/support/news-fixtures';
import { postSpot } from '../server/test/support/spots';
import { expect, test } from './support/test';

const CONFLICT_MESSAGE =
  'Another moderator has changed the same field to “{savedText}”. Save again to replace it.';

let colleague: MemberClient;

test.beforeEach(async ({ server }) => {
  colleague = await createModerator(server);
});
test.afterEach(({ server }) => deleteNewsData(server.databaseUrl));

test('edits of different fields of a spot both stay', async ({ app, server }) => {
  const { id } = await postSpot(colleague);
  await app.openAs(await createModerator(server), `/app/moderation/spots/${id}`);
  await app.fillField('Spot name', '喫茶満月');
  await colleague.callApi(api.correctSpot, { id, category: 'bar', featured: true });

  await app.pressButton('Save');

  await expect
    .poll(() => colleague.callApi(api.getSpot, { id }))
    .toMatchObject({ name: '喫茶満月', category: 'bar', featured: true });
});

test('a restored draft shows a newer value of a field that it did not edit', async ({
  app,
  server,
}) => {
  const { id } = await postNews(colleague);
  await app.openAs(await createModerator(server), `/app/moderation/news/edit/${id}`);
  await app.fillField('Summary', '書きかけ');
  await colleague.callApi(api.updateNews, { id, headline: '直した見出し' });

  await app.page.reload();

  await expect(app.getControl('textbox', 'Headline')).toHaveValue('直した見出し');
});

test('an edit of the same field is quoted, and a second Save replaces it', async ({
  app,
  server,
}) => {
  const { id } = await postNews(colleague);
  await app.openAs(await createModerator(server), `/app/moderation/news/edit/${id}`);
  await app.fillField('Summary', '後の要約');
  await colleague.callApi(api.updateNews, { id, summary: '先の要約' });

  await app.pressButton('Save');
  await expect(app.getMessage(CONFLICT_MESSAGE, { savedText: '先の要約' })).toBeVisible();
  await app.pressButton('Save');

  await expect
    .poll(() => colleague.callApi(api.getEditableNews, { id }))
    .toMatchObject({ summary: '後の要約' });
});

test('undoing a conflicting edit shows the saved text without the error', async ({
  app,
  server,
}) => {
  const { id } = await postNews(colleague);
  await app.openAs(await createModerator(server), `/app/moderation/news/edit/${id}`);
  await app.fillField('Summary', '後の要約');
  await colleague.callApi(api.updateNews, { id, summary: '先の要約' });
  const refetch = app.page.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().endsWith(`/news/${id}`),
  );
  await app.pressButton('Save');
  await (await refetch).finished();

  await app.pressButton('Undo changes');
  await app.getMessage('Undo your changes?').waitFor();
  await app.pressButton('Undo changes');

  await expect(app.getControl('textbox', 'Summary')).toHaveValue('先の要約');
  await expect(app.getMessage(CONFLICT_MESSAGE, { savedText: '先の要約' })).toBeHidden();
});

test('an article that a colleague has published can still be unpublished', async ({
  app,
  server,
}) => {
  const { id } = await postNews(colleague, { status: 'draft' });
  await app.openAs(await createModerator(server), `/app/moderation/news/edit/${id}`);
  await app.fillField('Summary', '後の要約');
  await colleague.callApi(api.updateNews, { id, summary: '先の要約', status: 'published' });
  await app.pressButton('Publish');

  await app.pressButton('Unpublish');

  await expect
    .poll(() => colleague.callApi(api.getEditableNews, { id }))
    .toMatchObject({ summary: '後の要約', status: 'draft' });
});
