import type { Page } from '@playwright/test';
import { createMember, postExperience } from '../server/test/support/fixtures';
import { holdResponse } from './support/network-faults';
import { expect, test } from './support/test';

/** Records the name of each CSS animation and transition that starts from now on. */
function recordCssAnimations(page: Page) {
  return page.evaluateHandle(() => {
    const names: string[] = [];
    document.addEventListener('animationstart', (event) => names.push(event.animationName));
    document.addEventListener('transitionrun', (event) => names.push(event.propertyName));
    return names;
  });
}

/** Records each scale other than 1 that an inline style holds from now on. */
function recordScales(page: Page) {
  return page.evaluateHandle(() => {
    const scales: string[] = [];
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[style*="scale(0."]'))
        scales.push(element.style.transform);
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    return scales;
  });
}

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test(`a sheet ${isAnimated ? 'fades in' : 'appears at once'}`, async ({ app, server }) => {
      await app.openAs(await createMember(server));
      const animationNames = await recordCssAnimations(app.page);

      await app.pressButton('App');
      await app.chooseOption('All');

      expect((await animationNames.jsonValue()).length > 0).toBe(isAnimated);
    });

    test(`the first topic card ${isAnimated ? 'scales up' : 'appears at once'}`, async ({
      app,
      server,
    }) => {
      await app.openAs(await createMember(server), '/app/talk');
      const scales = await recordScales(app.page);

      await app.screen.getByRole('button', { name: '趣味' }).click();
      await app.getControl('button', 'Shuffle').waitFor();

      expect((await scales.jsonValue()).length > 0).toBe(isAnimated);
    });
  });
}

test.describe('with reduced motion', () => {
  test.use({ reducedMotion: 'reduce' });

  test('a skeleton does not animate', async ({ app, server }) => {
    await holdResponse(app.page, `${server.url}/experiences*`);

    await app.openAs(await createMember(server));
    await app.screen.getByRole('progressbar').waitFor();

    expect(await app.page.evaluate(() => document.getAnimations().length)).toBe(0);
  });

  test('a toast appears without animation', async ({ app, server }) => {
    await app.page.context().grantPermissions(['clipboard-write']);
    await app.openAs(await createMember(server), '/app/safety');
    await app.getControl('tab', 'Help lines').click();
    const animationNames = await recordCssAnimations(app.page);

    await app.screen
      .getByRole('button', { name: app.translate('Copy') })
      .first()
      .click();
    await expect(app.toast).not.toBeEmpty();

    expect(await animationNames.jsonValue()).toEqual([]);
  });

  test('a screen opens and closes without animation', async ({ app, server }) => {
    const member = await createMember(server);
    await postExperience(member);
    await app.openAs(member);
    const animationNames = await recordCssAnimations(app.page);

    await app.entries.getByRole('link').first().click();
    await app.pressButton('Back');
    await app.openTab('Questions');

    expect(await animationNames.jsonValue()).toEqual([]);
  });
});
