import { expect } from '@playwright/test';
import type { AppDriver } from '../support/app-driver';
import type { SceneData } from './scene-data';
import type { ApiStub, Scene } from './scenes';

const BACKGROUND_COLORS = { light: 'rgb(251, 247, 241)', dark: 'rgb(22, 19, 18)' };

/** Replaces each `:name` in `path` with that entry of `ids`. */
function resolvePath(path: string, { ids }: SceneData) {
  return path.replaceAll(/:(\w+)/g, (_, name: keyof typeof ids) => `${ids[name]}`);
}

async function stubApi({ page }: AppDriver, { path, response }: ApiStub, data: SceneData) {
  await page.route(
    (url) => url.pathname === resolvePath(path, data),
    async (route) => {
      if (response !== 'pending') await route.fulfill(response);
    },
  );
}

/** Waits until no skeleton stands in for content, unless `scene` keeps a request pending. */
export async function waitUntilLoaded(app: AppDriver, { stub }: Scene) {
  await app.screen.waitFor();
  if (stub?.response === 'pending') return;
  const skeleton = app.screen.getByRole('progressbar').first();
  // A list with more pages keeps a skeleton beneath its entries.
  await Promise.any([skeleton.waitFor({ state: 'hidden' }), app.entries.nth(5).waitFor()]);
}

/** Opens `scene` in a new browser context, and resolves once it has loaded. */
export async function openScene(app: AppDriver, scene: Scene, data: SceneData) {
  const { viewer = 'member', steps = [], stub } = scene;
  if (stub) await stubApi(app, stub, data);
  const path = resolvePath(scene.path, data);
  await (viewer === 'guest' ? app.openPath(path) : app.openAs(data.viewers[viewer], path));
  await waitUntilLoaded(app, scene);
  for (const step of steps) {
    await step(app, data);
    await waitUntilLoaded(app, scene);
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
