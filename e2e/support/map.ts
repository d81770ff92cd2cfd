import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './app-driver';

// Headless Chromium runs WebGL in software, which starts slowly.
const MAP_START_TIMEOUT_MS = 60_000;

export function getMapCanvas(app: AppDriver) {
  return app.getControl('region', 'Map');
}

/** A spot's pin on the map, or its row in a list. */
export function getSpotButton(app: AppDriver, name: string) {
  return app.screen.getByRole('button', { name });
}

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  return box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : { x: NaN, y: NaN };
}

export async function expectAtMapCenter(app: AppDriver, marker: Locator) {
  await marker.waitFor({ timeout: MAP_START_TIMEOUT_MS });
  await expect
    .poll(async () => {
      const [map, pin] = await Promise.all([getCenter(getMapCanvas(app)), getCenter(marker)]);
      return Math.hypot(map.x - pin.x, map.y - pin.y);
    })
    .toBeLessThan(3);
}

/** Drags the map upwards, which moves its centre south. Needs reduced motion, to stop inertia. */
export async function panSouth(app: AppDriver, pixels: number) {
  const { mouse } = app.page;
  const { x, y } = await getCenter(getMapCanvas(app));
  await mouse.move(x - 100, y);
  await mouse.down();
  await mouse.move(x - 100, y - pixels, { steps: 4 });
  await mouse.up();
  // The map applies a gesture in its next frame.
  await app.page.evaluate('new Promise(requestAnimationFrame)');
}

export async function selectPlace(app: AppDriver, query: string, expectedName: string) {
  await app.fillField('Search for an area, station or spot', query);
  await app.screen.getByRole('button', { name: expectedName }).first().click();
}
