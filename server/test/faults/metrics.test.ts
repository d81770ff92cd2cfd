import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { expect } from 'vitest';
import { createMember } from '../support/fixtures';
import { connectLive } from '../support/live-client';
import { findMetricsUrl, readMetrics } from './support/cluster';
import { test } from './support/cluster-test';

const SETTINGS = { METRICS_PORT: '0' };

test('metrics are off by default', async ({ cluster }) => {
  expect(findMetricsUrl(await cluster.startProcess())).toBeUndefined();
});

test('the public port does not serve metrics', async ({ cluster }) => {
  const server = await cluster.startProcess(SETTINGS);

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('requests are counted by route pattern and status', async ({ cluster }) => {
  const server = await cluster.startProcess(SETTINGS);
  const member = await createMember(server);

  for (const id of ['1', '2']) await member.sendRequest(api.getExperience, { id });

  expect(await readMetrics(server)).toContain(
    'http_request_duration_seconds_count{method="GET",route="/experiences/:id",status="404"} 2\n',
  );
});

test('open sockets are counted', async ({ cluster }) => {
  const server = await cluster.startProcess(SETTINGS);

  await connectLive(await createMember(server));

  expect(await readMetrics(server)).toContain('\nlive_sockets 1\n');
});
