import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import { describe, expect } from 'vitest';
import type { MemberClient } from '../../dev/api-client';
import { createMember, EXPERIENCE_INPUT, postExperience } from '../support/fixtures';
import { connectLive } from '../support/live-client';
import { getOutcome } from '../support/outcomes';
import { hasLogged, type Cluster } from './support/cluster';
import { retryUntilResolved, test, waitUntil } from './support/cluster-test';
import {
  enqueuePurgeJob,
  isExpiredRowPurged,
  lockTable,
  startBlockedJob,
} from './support/database-control';
import { OUTAGE_KINDS } from './support/database-proxy';
import { readResponse, UNAVAILABLE_RESPONSE } from './support/responses';

const SILENT_RESPONSE = {
  status: 503,
  body: { code: 'unavailable', message: 'PostgreSQL does not respond' },
};

/** Only a silent database is detected by timeouts, so only that kind shortens them. */
async function startWithMember(cluster: Cluster, kind: string) {
  const server = await cluster.startProcess(
    kind === 'silent' ? { DATABASE_TIMEOUT_MS: '3000', DATABASE_PROBE_TIMEOUT_MS: '2000' } : {},
  );
  return { server, member: await retryUntilResolved(() => createMember(server)) };
}

/** Reconnects after each refusal, as the app does. */
function reconnectLive(member: MemberClient) {
  return retryUntilResolved(() => connectLive(member));
}

function retryPost(member: MemberClient) {
  return retryUntilResolved(() =>
    member.callApi(api.createExperience, EXPERIENCE_INPUT, { 'idempotency-key': 'draft-1' }),
  );
}

describe.each(OUTAGE_KINDS)('with database connections %s', (kind) => {
  test('requests get 503', async ({ cluster }) => {
    const { member } = await startWithMember(cluster, kind);

    cluster.proxy.startOutage(kind);

    const requests = [
      member.sendRequest(api.getHealth),
      member.sendRequest(api.listExperiences),
      member.sendRequest(api.createExperience, EXPERIENCE_INPUT),
      member.sendRequest(api.sendCode, { email: member.email }),
    ];
    expect(await Promise.all(requests.map(readResponse))).toEqual(
      requests.map(() => UNAVAILABLE_RESPONSE),
    );
  });

  test('sockets are closed, and receive events again afterwards', async ({ cluster }) => {
    const { member } = await startWithMember(cluster, kind);
    const { closeCode } = await reconnectLive(member);

    cluster.proxy.startOutage(kind);
    expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);
    await cluster.proxy.endOutage();

    await retryUntilResolved(async () => {
      const live = await connectLive(member);
      const { id } = await postExperience(member);
      expect(await live.waitForMessage({ id })).toMatchObject({ type: 'experienceCreated' });
    });
  });

  test('a post that was cut off in its transaction is stored once on retry', async ({
    cluster,
  }) => {
    const { member } = await startWithMember(cluster, kind);
    const lock = await lockTable(cluster.databaseUrl, 'search_documents');
    const outcome = getOutcome(
      member.callApi(api.createExperience, EXPERIENCE_INPUT, { 'idempotency-key': 'draft-1' }),
    );
    await lock.waitForBlockedQuery();

    cluster.proxy.startOutage(kind);
    await lock.releaseLock();
    expect(await outcome).toBe('unavailable');
    await cluster.proxy.endOutage();

    const { id } = await retryPost(member);
    const page = await retryUntilResolved(() => member.callApi(api.listMyExperiences, {}));
    expect(page.items).toMatchObject([{ id }]);
  });

  test('jobs run again after one was cut off', async ({ cluster }) => {
    const { server } = await startWithMember(cluster, kind);
    const lock = await startBlockedJob(cluster.databaseUrl);

    cluster.proxy.startOutage(kind);
    await waitUntil(() => hasLogged(server, 'Failed to fail jobs'));
    await lock.releaseLock();
    await cluster.proxy.endOutage();

    await enqueuePurgeJob(cluster.databaseUrl);
    expect(await waitUntil(() => isExpiredRowPurged(cluster.databaseUrl))).toBe(true);
  });
});

test('requests in progress get 503 from the probe, without waiting for their own timeout', async ({
  cluster,
}) => {
  const server = await cluster.startProcess({
    DATABASE_TIMEOUT_MS: '3600000',
    DATABASE_PROBE_TIMEOUT_MS: '2000',
  });
  const member = await retryUntilResolved(() => createMember(server));

  cluster.proxy.startOutage('silent');

  const requests = [member.sendRequest(api.getHealth), member.sendRequest(api.listExperiences)];
  expect(await Promise.all(requests.map(readResponse))).toEqual([SILENT_RESPONSE, SILENT_RESPONSE]);
});

test('once a silent database is detected, requests are refused without a query', async ({
  cluster,
}) => {
  const { member } = await startWithMember(cluster, 'silent');
  const { closeCode } = await reconnectLive(member);

  cluster.proxy.startOutage('silent');
  await closeCode;

  expect(await readResponse(member.sendRequest(api.listExperiences))).toEqual(SILENT_RESPONSE);
});

test('a half-open LISTEN connection is replaced', async ({ cluster }) => {
  const { member } = await startWithMember(cluster, 'silent');
  const { closeCode } = await reconnectLive(member);

  cluster.proxy.silenceSubscriptions();
  expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);

  const live = await reconnectLive(member);
  const { id } = await retryPost(member);
  expect(await live.waitForMessage({ id })).toMatchObject({ type: 'experienceCreated' });
});
