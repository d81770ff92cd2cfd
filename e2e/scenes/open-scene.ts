import { expect } from '@playwright/test';
import type { AppDriver } from '../support/app-driver';
import type { SceneData } from './scene-data';
import type { Scene } from './scenes';

const BACKGROUND_COLORS = { light: 'rgb(251, 247, 241)', dark: 'rgb(22, 19, 18)' };

/** Opens `scene` in a new browser context, and resolves once it has loaded. */
export async function openScene(app: AppDriver, scene: Scene, data: SceneData) {
  const { viewer = 'member', steps = [], pendingPath, failingPath } = scene;

  async function waitUntilLoaded() {
    await app.screen.waitFor();
    const skeleton = app.screen.getByRole('progressbar').first();
    if (pendingPath) return skeleton.waitFor();
    // A list with more pages keeps a skeleton beneath its entries.
    await Promise.any([skeleton.waitFor({ state: 'hidden' }), app.entries.nth(5).waitFor()]);
  }

  await app.page.route(
    (url) => url.pathname === pendingPath,
    () => {},
  );
  await app.page.route(
    (url) => url.pathname === failingPath,
    (route) => route.fulfill({ status: 500 }),
  );

  const path = scene.path.replace(
    /:(\w+)/,
    (_, name: keyof SceneData['ids']) => `${data.ids[name]}`,
  );
  await (viewer === 'guest' ? app.openPath(path) : app.openAs(data.viewers[viewer], path));
  await waitUntilLoaded();
  for (const step of steps) {
    await step(app, data);
    await waitUntilLoaded();
  }
}

/** Switches the theme without a reload, and resolves once the app has rendered it. */
export async function setTheme({ page }: AppDriver, colorScheme: 'light' | 'dark') {
  // Chromium drops the change event if a render reads the media query before the next frame,
  // so a failed attempt switches back for another.
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    try {
      await expect(page.locator('main').last().locator('..')).toHaveCSS(
        'background-color',
        BACKGROUND_COLORS[colorScheme],
        { timeout: 3000 },
      );
    } catch (error) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      throw error;
    }
  }).toPass({ timeout: 30_000 });
}
