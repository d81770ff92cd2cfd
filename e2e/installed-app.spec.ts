import { createMember } from '../server/test/support/fixtures';
import { AppDriver } from './support/app-driver';
import { startReleaseProxy } from './support/release-proxy';
import { expect, test } from './support/test';

const MINUTE_MS = 60 * 1000;

test.use({ serviceWorkers: 'allow' });

let proxy: Awaited<ReturnType<typeof startReleaseProxy>>;
let app: AppDriver;

test.beforeEach(async ({ app: { page, translate }, server }) => {
  proxy = await startReleaseProxy(server.url);
  app = new AppDriver(page, proxy.url, translate);
  await app.openAs(await createMember(server));
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

test.afterEach(() => proxy.stopProxy());

function getEntryScript(releaseNumber: number) {
  return app.page.locator(`script[src*="release${releaseNumber}-index"]`);
}

function listCachedUrls() {
  return app.page.evaluate(async () => {
    const [cacheName = ''] = await caches.keys();
    return (await (await caches.open(cacheName)).keys()).map((request) => request.url).join();
  });
}

function setVisibility(state: DocumentVisibilityState) {
  return app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('installing downloads neither the map, the place index nor moderation', () => {
  const scriptNames = proxy.requestedPaths
    .filter((path) => /^\/_expo\/.*js$/.test(path))
    .map((path) => /release1-(.+)-\w+\.js$/.exec(path)?.[1] ?? path);

  expect(new Set(scriptNames)).toEqual(
    new Set(['__expo-metro-runtime', '__common', 'index', 'DeckScreen']),
  );
});

test('the topic deck opens after a cold start offline', async () => {
  await app.waitForStoredText('Hobbies');
  await app.setOffline(true);

  await app.openPath('/app/talk');
  await app.screen.getByRole('button', { name: '趣味' }).click();

  await expect(app.getControl('button', 'Shuffle')).toBeVisible();
});

test('one reload brings a new release', async () => {
  proxy.publishRelease();

  await app.page.reload();

  await expect(getEntryScript(2)).toBeAttached();
});

test('a new release replaces the offline copy', async () => {
  proxy.publishRelease();
  await app.page.reload();
  await expect.poll(listCachedUrls).not.toContain('release1');

  await app.setOffline(true);
  await app.page.reload();

  await expect(app.getMessage('Offline')).toBeVisible();
  await expect(getEntryScript(2)).toBeAttached();
});

test('a return after an hour brings a new release', async () => {
  await setVisibility('hidden');
  proxy.publishRelease();
  await app.page.clock.setFixedTime(Date.now() + 60 * MINUTE_MS);

  await setVisibility('visible');

  await expect(getEntryScript(2)).toBeAttached();
});

test('a screen whose script a new release has removed opens in that release', async () => {
  await app.openTab('Map');
  await app.page.locator('canvas').waitFor();
  proxy.publishRelease();

  await app.pressButton('Add spot');

  await expect(app.getControl('button', 'Use this location')).toBeVisible();
});
