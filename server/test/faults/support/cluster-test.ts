import { test as base, inject, vi } from 'vitest';
import { createCluster, type Cluster } from './cluster';

// These tests start several processes each.
vi.setConfig({ testTimeout: 180_000 });

export const test = base.extend<{ cluster: Cluster }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  async cluster({}, provide) {
    const cluster = await createCluster(inject('templateDatabaseName'));
    await provide(cluster);
    await cluster.destroyCluster();
  },
});

const WAIT_OPTIONS = { timeout: 60_000 };

export function waitUntil(isSatisfied: () => unknown) {
  return vi.waitUntil(isSatisfied, WAIT_OPTIONS);
}

export function retryUntilResolved<Result>(operation: () => Promise<Result>) {
  return vi.waitFor(operation, WAIT_OPTIONS);
}
