import { ApiClient, type MemberClient } from '../../../dev/api-client';
import { dropDatabase } from '../../../dev/databases';
import { startServerProcess } from '../../support/server-process';
import { startSmtpInbox } from '../../support/smtp-inbox';
import { createTestDatabase, STALL_TOLERANT_SETTINGS } from '../../support/test-database';
import { startDatabaseProxy } from './database-proxy';

/** Creates a database behind a proxy and an SMTP server, for any number of production processes. */
export async function createCluster(templateName?: string) {
  const databaseUrl = await createTestDatabase(templateName);
  const proxy = await startDatabaseProxy(databaseUrl);
  const inbox = await startSmtpInbox();
  const startedProcesses: ReturnType<typeof startServerProcess>[] = [];

  async function startProcess(settings: Record<string, string> = {}) {
    const started = startServerProcess({
      DATABASE_URL: proxy.url,
      DATABASE_POOL_SIZE: '3',
      SMTP_URL: inbox.url,
      ...STALL_TOLERANT_SETTINGS,
      ...settings,
    });
    startedProcesses.push(started);
    return { ...(await started), databaseUrl, mails: inbox.mails };
  }

  async function destroyCluster() {
    for (const result of await Promise.allSettled(startedProcesses))
      if (result.status === 'fulfilled') await result.value.stopProcess('SIGKILL');
    proxy.close();
    await inbox.close();
    await dropDatabase(databaseUrl);
  }

  return { databaseUrl, proxy, startProcess, destroyCluster };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
export type ServerProcess = Awaited<ReturnType<Cluster['startProcess']>>;

/** Returns a client that uses the session of `member` on `server`. */
export function switchServer(member: MemberClient, server: { url: string }): MemberClient {
  const { token, email, user } = member;
  return Object.assign(new ApiClient(server.url, token), { token, email, user });
}

export function hasLogged({ logLines }: ServerProcess, text: string) {
  return logLines.some((line) => line.includes(text));
}

export function findMetricsUrl({ logLines }: ServerProcess) {
  return /Metrics at ([^"]+)/.exec(logLines.join('\n'))?.[1];
}

export async function readMetrics(server: ServerProcess) {
  const metricsUrl = findMetricsUrl(server);
  if (!metricsUrl) throw new Error('The process was started without METRICS_PORT');
  return (await fetch(metricsUrl)).text();
}
