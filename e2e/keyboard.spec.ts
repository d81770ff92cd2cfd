import { createMember, postExperience } from '../server/test/support/fixtures';
import { getLikeSwitch } from './support/flows';
import { expect, test } from './support/test';

test.use({ isMobile: false, hasTouch: false });

test.describe('on a form', () => {
  test.beforeEach(async ({ app, server }) => {
    await app.openAs(await createMember(server), '/app/experiences/new');
  });

  test('Space selects a radio', async ({ app }) => {
    await app.getControl('radio', 'Woman').press('Space');

    await expect(app.getControl('radio', 'Woman')).toBeChecked();
  });

  test('Space checks a checkbox', async ({ app }) => {
    await app.getControl('checkbox', 'No-show').press('Space');

    await expect(app.getControl('checkbox', 'No-show')).toBeChecked();
  });

  test('an arrow key wraps around within a radio group', async ({ app }) => {
    await app.getControl('radio', 'Woman').press('ArrowLeft');

    await expect(app.getControl('radio', 'No answer')).toBeFocused();
  });

  test('the control that Tab reaches has an outline', async ({ app }) => {
    await app.getControl('radio', 'Woman').press('Tab');

    await expect(app.getControl('radio', 'Man')).toHaveCSS('outline', /solid 2px/);
  });
});

test.describe('on the tabs', () => {
  test.beforeEach(async ({ app, server }) => {
    const member = await createMember(server);
    await postExperience(member);
    await app.openAs(member);
  });

  test('Space toggles a reaction', async ({ app }) => {
    await getLikeSwitch(app, 0).press('Space');

    await expect(getLikeSwitch(app, 1)).toBeChecked();
  });

  test('Enter follows a link', async ({ app }) => {
    await app.entries.getByRole('link').press('Enter');

    await expect(app.getControl('textbox', 'Write a reply')).toBeVisible();
  });

  test('Space selects a section of My page, which keeps the focus', async ({ app }) => {
    await app.openTab('My page');

    await app.getControl('tab', 'Liked').press('Space');

    await expect(app.getMessage('Experiences that you like will be collected here.')).toBeVisible();
    await expect(app.getControl('tab', 'Liked')).toBeFocused();
  });

  test('Escape closes a sheet and returns the focus to its button', async ({ app }) => {
    await app.getControl('button', 'Menu').press('Enter');
    await expect(app.getControl('button', 'Close')).toBeFocused();

    await app.page.keyboard.press('Escape');

    await expect(app.page.getByRole('dialog')).toBeHidden();
    await expect(app.getControl('button', 'Menu')).toBeFocused();
  });

  test('Tab stays inside an open sheet', async ({ app }) => {
    await app.getControl('button', 'Menu').press('Enter');
    await expect(app.getControl('button', 'Close')).toBeFocused();

    await app.page.keyboard.press('Shift+Tab');

    await expect(app.getControl('button', 'Delete')).toBeFocused();
  });

  test("a sheet's scrim, which takes no focus, still closes it on a click", async ({ app }) => {
    await app.pressButton('Menu');
    await app.getControl('button', 'Close').waitFor();

    await app.page.mouse.click(10, 10);

    await expect(app.page.getByRole('dialog')).toBeHidden();
  });

  test('Tab skips the controls of a hidden tab', async ({ app }) => {
    await app.entries.waitFor();
    await app.openTab('My page');

    await app.getControl('button', 'Settings').press('Shift+Tab');

    await expect(app.page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  });
});
