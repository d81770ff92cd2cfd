import { once } from 'node:events';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { describe, expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { ApiClient, signUp } from '../../dev/api-client';
import { findLatestCode } from '../../dev/mailers';
import { EXPERIENCE_INPUT } from '../support/fixtures';
import { startSmtpInbox } from '../support/smtp-inbox';
import { queryDatabase } from '../support/test-database';
import type { Cluster, ServerProcess } from './support/cluster';
import { test } from './support/cluster-test';

const PRIVATE_VALUES = {
  email: 'koharu@private.example',
  ipAddress: '192.0.2.77',
  wrongCode: '135792468013',
  pushToken: 'ExponentPushToken[private]',
  lat: 35.681236,
  lng: 139.767125,
  query: 'planetarium',
  body: 'プラネタリウムで眠ってしまいました',
  nickname: 'こんぺいとう',
};

async function sendSocketMessage(url: string, message: string) {
  const socket = new WebSocket(url);
  socket.on('open', () => socket.send(message));
  await once(socket, 'close');
}

/** Sends every private value in valid, refused and malformed requests. */
async function sendPrivateValues(server: ServerProcess, token: string) {
  const { email, ipAddress, wrongCode, pushToken, lat, lng, query, body } = PRIVATE_VALUES;
  const client = new ApiClient(server.url, token, ipAddress);
  await Promise.all([
    client.sendRequest(api.sendCode, { email }),
    client.sendRequest(api.verifyCode, { email, code: wrongCode }),
    client.sendRequest(api.registerPushDevice, { token: pushToken, locale: 'ja' }),
    client.sendRequest(api.createExperience, { ...EXPERIENCE_INPUT, body }),
    client.sendRequest(api.createExperience, { ...EXPERIENCE_INPUT, body: `${body} ${email}` }),
    client.sendRequest(api.createSpot, { name: body, category: 'cafe', lat, lng }),
    client.sendRequest(api.listSpots, { bbox: `${lng},${lat},140,36` }),
    client.sendRequest(api.searchPosts, { q: query }),
    client.fetchPath(`/unknown?q=${query}`),
    client.fetchPath(`/experiences/%zz?q=${query}`),
    client.fetchPath(api.createExperience.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"body":${body}`,
    }),
    ...['/live', '/health'].map((path) =>
      sendSocketMessage(`${server.url}${path}?token=${token}`, body),
    ),
  ]);
}

interface Scenario {
  settings?: Record<string, string>;
  injectFault?(): unknown;
}

async function runScenario(cluster: Cluster, { settings, injectFault }: Scenario) {
  const { email, nickname } = PRIVATE_VALUES;
  const signInServer = await cluster.startProcess({ LOG_LEVEL: 'debug' });
  const { token } = await signUp(signInServer, email, { nickname });
  const server = settings
    ? await cluster.startProcess({ LOG_LEVEL: 'debug', ...settings })
    : signInServer;

  await injectFault?.();
  await sendPrivateValues(server, token);
  await server.stopProcess();

  const log = server.logLines.join('\n');
  const leakedValues = [...Object.values(PRIVATE_VALUES).map(String), token].filter(
    (value) => log.includes(value) || log.includes(encodeURIComponent(value)),
  );
  // Six digits could occur by chance inside a longer number, or as the process id.
  const codePattern = new RegExp(`(?<!"pid":)\\b${findLatestCode(server.mails, email)}\\b`);
  return { log, leakedValues: [...leakedValues, ...(codePattern.exec(log) ?? [])] };
}

describe("the log at debug level holds no member's data", () => {
  test('in normal operation', async ({ cluster }) => {
    const { log, leakedValues } = await runScenario(cluster, {});

    expect(log).toContain('"level":20');
    expect(leakedValues).toEqual([]);
  });

  test('during a database outage', async ({ cluster }) => {
    const { log, leakedValues } = await runScenario(cluster, {
      injectFault: () => cluster.proxy.startOutage('reset'),
    });

    expect(log).toContain('Request failed');
    expect(leakedValues).toEqual([]);
  });

  test('when a database error quotes the row', async ({ cluster }) => {
    const constraints = ['content', 'push_devices'].map(
      (table) => `ALTER TABLE ${table} ADD CHECK (${table}::text::integer > 0) NOT VALID;`,
    );

    const { log, leakedValues } = await runScenario(cluster, {
      injectFault: () => queryDatabase(cluster.databaseUrl, constraints.join('')),
    });

    expect(log).toContain('22P02');
    expect(leakedValues).toEqual([]);
  });

  test('when the relay quotes the address that it refuses', async ({ cluster }) => {
    const relay = await startSmtpInbox({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`No user ${address}`)),
    });
    onTestFinished(relay.close);

    const { log, leakedValues } = await runScenario(cluster, { settings: { SMTP_URL: relay.url } });

    expect(log).toContain('EENVELOPE');
    expect(leakedValues).toEqual([]);
  });
});
