import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { createMember } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const MAX_GZIPPED_BYTES = 550_000;

/** Runs in the page, and records the scripts that have loaded when the first screen appears. */
function recordInitialScripts() {
  const observer = new MutationObserver(() => {
    if (!document.querySelector('main')) return;
    observer.disconnect();
    const urls = performance.getEntriesByType('resource').map((entry) => entry.name);
    Reflect.set(
      window,
      'initialScriptUrls',
      urls.filter((url) => /\.m?js$/.test(url)),
    );
  });
  observer.observe(document, { childList: true, subtree: true });
}

async function expectScriptsWithinBudget(page: Page) {
  const handle = await page.waitForFunction(() => Reflect.get(window, 'initialScriptUrls'));
  const urls: string[] = await handle.jsonValue();
  let byteCount = 0;
  for (const url of urls) byteCount += gzipSync(await (await fetch(url)).arrayBuffer()).length;

  expect(urls.join()).toContain('/index-');
  expect(byteCount).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
}

test.beforeEach(({ app }) => app.page.addInitScript(recordInitialScripts));

test('Welcome needs at most 550 kB of gzipped script', async ({ app }) => {
  await app.openPath();

  await expectScriptsWithinBudget(app.page);
});

test('Home needs at most 550 kB of gzipped script', async ({ app, server }) => {
  await app.openAs(await createMember(server));

  await expectScriptsWithinBudget(app.page);
});
