import { AxeBuilder } from '@axe-core/playwright';
import { openScene, setTheme } from './scenes/open-scene';
import { createSceneData, type SceneData } from './scenes/scene-data';
import { SCENES } from './scenes/scenes';
import type { AppDriver } from './support/app-driver';
import { test as base, expect } from './support/test';

const TOUCH_TARGET_SIZE = 44;
const NARROWEST_VIEWPORT = { width: 320, height: 568 };
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';

const test = base.extend<object, { sceneData: SceneData }>({
  sceneData: [
    async ({ stack }, provide) => provide(await createSceneData(stack)),
    { scope: 'worker', timeout: 120_000 },
  ],
  // Scenes share one sample community, so the data stays between tests.
  server: ({ stack }, provide) => provide(stack),
});

test.use({ viewport: NARROWEST_VIEWPORT, reducedMotion: 'reduce' });

async function findViolations({ page }: AppDriver) {
  // Each analysis evaluates `axeSource`, by default 1.3 MB, even if the page already has axe.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  // No page has a frame, and legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({ reporter: 'no-passes' })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function findSmallControls({ screen }: AppDriver) {
  return screen
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      TOUCH_TARGET_SIZE,
    );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} is accessible at 320 points in both themes`, async ({ app, sceneData }) => {
    await openScene(app, scene, sceneData);

    const pageWidth = await app.page.evaluate(() => document.body.scrollWidth);
    expect.soft(pageWidth, 'page width').toBe(NARROWEST_VIEWPORT.width);
    expect.soft(await findSmallControls(app), 'small touch targets').toEqual([]);
    expect.soft(await findViolations(app), 'light theme').toEqual([]);
    await setTheme(app, 'dark');
    expect.soft(await findViolations(app), 'dark theme').toEqual([]);
  });
}
