import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    // A service worker would hide requests from `page.route`. Tests of offline reloads allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A page lives for seconds, too briefly to gain from V8's optimizing compilers or a small heap.
      args: ['--js-flags=--no-maglev --no-turbofan --min-semi-space-size=32'],
    },
  },
  projects: [
    { name: 'ja', use: { locale: 'ja-JP' } },
    { name: 'en', use: { locale: 'en-US' }, grep: /acceptance check/ },
  ],
});
