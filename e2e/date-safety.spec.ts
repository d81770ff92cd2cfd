import { AxeBuilder } from '@axe-core/playwright';
import { createMember, postExperience, postQuestion } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const MENTOR_SIGN = 'They want you to meet a mentor or someone they admire';

test('the checklist names the matching signs and the next steps while offline', async ({
  app,
  server,
}) => {
  await app.openAs(await createMember(server), '/app/safety');
  await app.getControl('checkbox', MENTOR_SIGN).waitFor();
  await app.setOffline(true);

  await app.getControl('checkbox', MENTOR_SIGN).click();
  await app.pressButton('See the result');

  await expect(app.screen.getByRole('heading', { level: 3 })).toHaveText([
    app.translate('Multi-level marketing'),
  ]);
  await expect(app.getMessage(MENTOR_SIGN)).toBeVisible();
  await expect(app.getMessage("Don't sign or borrow anything on the spot.")).toBeVisible();
  expect((await new AxeBuilder({ page: app.page }).analyze()).violations).toEqual([]);
});

test('a result without matches does not call the date safe', async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/safety');

  await app.pressButton('See the result');

  await expect(app.getMessage('None of these signs match')).toBeVisible();
  await expect(app.screen).not.toContainText(/安全|安心|大丈夫/);
});

test('Copy puts a help line on the clipboard', async ({ app, server }) => {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAs(await createMember(server), '/app/safety');

  await app.openTab('Help lines');
  await app
    .getEntry('#8891')
    .getByRole('button', { name: app.translate('Copy') })
    .click();

  await expect(app.toast).toContainText('#8891');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('#8891');
});

test('the scam tag offers date safety in the form, which keeps its values', async ({
  app,
  server,
}) => {
  await app.openAs(await createMember(server), '/app/experiences/new');

  await app.getControl('checkbox', 'Solicitation or scam').click();
  await app.pressButton('Date safety');
  await app.getControl('checkbox', MENTOR_SIGN).waitFor();
  await app.pressButton('Back');

  await expect(app.getControl('checkbox', 'Solicitation or scam')).toBeChecked();
});

test('a post with the scam tag offers date safety to its readers', async ({ app, server }) => {
  const { id } = await postExperience(await createMember(server), { troubleTags: ['scam'] });

  await app.openAs(await createMember(server), `/app/experiences/${id}`);

  await expect(app.getControl('button', 'Date safety')).toBeVisible();
});

test('Talk offers date safety', async ({ app, server }) => {
  await app.openAs(await createMember(server));

  await app.openTab('Talk');
  await app.pressButton('Date safety');

  await expect(app.getControl('checkbox', MENTOR_SIGN)).toBeVisible();
});

test('the safety category of Questions offers date safety', async ({ app, server }) => {
  await app.openAs(await createMember(server));

  await app.openTab('Questions');
  await app.pressButton('Category');
  await app.chooseOption('Safety');

  await expect(app.getControl('button', 'Date safety')).toBeVisible();
});

test('a question about safety offers date safety', async ({ app, server }) => {
  const asker = await createMember(server);
  const { id } = await postQuestion(asker, { category: 'safety' });

  await app.openAs(asker, `/app/questions/${id}`);

  await expect(app.getControl('button', 'Date safety')).toBeVisible();
});
