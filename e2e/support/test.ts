import { test as base, expect, type BrowserContext } from '@playwright/test';
import { startProductionStack } from '../../server/test/support/server-process';
import { deleteMemberData } from '../../server/test/support/test-database';
import { AppDriver } from './app-driver';
import { isolateNetwork } from './network';
import { createTranslate } from './translate';

type Stack = Awaited<ReturnType<typeof startProductionStack>>;

interface TestFixtures {
  /** The production build on a real database and SMTP server, without members. */
  server: Stack;
  /** Opens one more browser, as another member's phone. An uncaught error in it fails the test. */
  createApp(): Promise<AppDriver>;
  app: AppDriver;
}

export const test = base.extend<TestFixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startProductionStack();
      await provide(stack);
      await stack.stopStack();
    },
    { scope: 'worker' },
  ],

  async server({ stack }, provide) {
    await deleteMemberData(stack.databaseUrl);
    await provide(stack);
  },

  async createApp({ browser, locale, server }, provide) {
    const translate = await createTranslate(locale?.startsWith('en') ? 'en' : 'ja');
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await isolateNetwork(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      return new AppDriver(await context.newPage(), server.url, translate);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async app({ createApp }, provide) {
    await provide(await createApp());
  },
});

export { expect };
