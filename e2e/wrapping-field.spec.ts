import { createMember } from '../server/test/support/fixtures';
import { expect, test } from './support/test';
import { composeText } from './support/touch-input';

test.beforeEach(async ({ app, server }) => {
  await app.openAs(await createMember(server), '/app/questions/new');
});

test('a question title of the maximum length is shown whole', async ({ app }) => {
  await app.fillField('Title', 'あ'.repeat(80));

  const overflow = await app.getControl('textbox', 'Title').evaluate((field) => ({
    x: field.scrollWidth - field.clientWidth,
    y: field.scrollHeight - field.clientHeight,
  }));
  expect(overflow).toEqual({ x: 0, y: 0 });
});

test('Enter inserts nothing into a question title', async ({ app }) => {
  await app.fillField('Title', '初デート');

  await app.page.keyboard.press('Enter');

  await expect(app.getControl('textbox', 'Title')).not.toBeFocused();
  await expect(app.getControl('textbox', 'Title')).toHaveValue('初デート');
});

test('line breaks pasted into a question title become a space', async ({ app }) => {
  await app.fillField('Title', '初デート\n\n割り勘');

  await expect(app.getControl('textbox', 'Title')).toHaveValue('初デート 割り勘');
});

test('Enter that confirms a conversion keeps the focus in a question title', async ({ app }) => {
  await app.getControl('textbox', 'Title').focus();

  await composeText(app.page, 'わりかん', '割り勘');
  await composeText(app.page, 'はふつう', 'は普通');

  await expect(app.getControl('textbox', 'Title')).toHaveValue('割り勘は普通');
  await expect(app.getControl('textbox', 'Title')).toBeFocused();
});
