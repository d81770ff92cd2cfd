import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@atobanashi/contract/core/endpoint';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { REACTION_KINDS } from '@atobanashi/contract/features/experiences';
import { describe, expect } from 'vitest';
import type { MemberClient } from '../../dev/api-client';
import { createMember, EXPERIENCE_INPUT, postExperience } from '../support/fixtures';
import { runConcurrently } from '../support/outcomes';
import { postSpot } from '../support/spots';
import { queryDatabase } from '../support/test-database';
import { switchServer, type Cluster, type ServerProcess } from './support/cluster';
import { test } from './support/cluster-test';
import { findCounterMismatches } from './support/recount';

const MEMBER_COUNT = 6;
const CONCURRENCY = 16;
const CRASH_COUNT = 2;
const ACKNOWLEDGEMENTS_PER_CRASH = 40;

interface Write {
  member: MemberClient;
  endpoint: Endpoint;
  input: Record<string, unknown>;
  /** The idempotency key, and the value that `readStoredKeys` returns for the written row. */
  key: string;
}

function createWrites(member: MemberClient, experienceId: string, spotId: string): Write[] {
  const creates: [Endpoint, Write['input']][] = [
    [api.createExperience, EXPERIENCE_INPUT],
    [api.createReply, { parentId: experienceId, body: 'すてきですね' }],
    [api.createReply, { parentId: experienceId, body: '応援しています' }],
    [api.createSpotComment, { spotId, body: '静かなお店です' }],
  ];
  return [
    ...creates.map(([endpoint, input]) => ({ member, endpoint, input, key: randomUUID() })),
    ...REACTION_KINDS.map((kind) => ({
      member,
      endpoint: api.setReaction,
      input: { experienceId, kind, on: true },
      key: `${experienceId} ${member.user.id} ${kind}`,
    })),
  ];
}

function sendWrite(server: ServerProcess, { member, endpoint, input, key }: Write) {
  return switchServer(member, server).sendRequest(endpoint, input, { 'idempotency-key': key });
}

/** Kills `server` while requests are in flight. Returns the writes that it acknowledged. */
async function sendUntilKilled(server: ServerProcess, writes: Write[]) {
  const acknowledgedWrites: Write[] = [];
  const queue = writes.values();
  await runConcurrently(CONCURRENCY, async () => {
    for (const write of queue) {
      const response = await sendWrite(server, write).catch(() => undefined);
      if (!response) return;
      expect(response.status).toBe(200);
      acknowledgedWrites.push(write);
      if (acknowledgedWrites.length === ACKNOWLEDGEMENTS_PER_CRASH)
        await server.stopProcess('SIGKILL');
    }
  });
  expect(acknowledgedWrites.length).toBeLessThan(writes.length);
  return acknowledgedWrites;
}

async function crashDuringWrites(cluster: Cluster) {
  let server = await cluster.startProcess();
  const author = await createMember(server);
  const members = await runConcurrently(MEMBER_COUNT, () => createMember(server));
  const experiences = await runConcurrently(4, () => postExperience(author));
  const spot = await postSpot(author);
  const writes = experiences.flatMap(({ id }) =>
    members.flatMap((member) => createWrites(member, id, spot.id)),
  );

  const acknowledgedWrites: Write[] = [];
  for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex += 1) {
    const remainingWrites = writes.filter((write) => !acknowledgedWrites.includes(write));
    acknowledgedWrites.push(...(await sendUntilKilled(server, remainingWrites)));
    server = await cluster.startProcess();
  }

  async function readStoredKeys() {
    const rows = await queryDatabase(
      cluster.databaseUrl,
      `SELECT idempotency_key AS key FROM content WHERE author_id <> $1
       UNION ALL SELECT concat_ws(' ', experience_id, user_id, kind) FROM reactions`,
      [author.user.id],
    );
    return getSortedKeys(rows);
  }
  return { server, writes, acknowledgedWrites, readStoredKeys };
}

function getSortedKeys(items: { key: string }[]) {
  return items.map(({ key }) => key).sort();
}

describe('after SIGKILL in the middle of writes', () => {
  test('every acknowledged write is stored', async ({ cluster }) => {
    const { acknowledgedWrites, readStoredKeys } = await crashDuringWrites(cluster);

    expect(await readStoredKeys()).toEqual(
      expect.arrayContaining(getSortedKeys(acknowledgedWrites)),
    );
  });

  test('a retry of every write stores each exactly once', async ({ cluster }) => {
    const { server, writes, readStoredKeys } = await crashDuringWrites(cluster);

    const responses = await Promise.all(writes.map((write) => sendWrite(server, write)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
    expect(await readStoredKeys()).toEqual(getSortedKeys(writes));
  });

  test('every counter equals a recount', async ({ cluster }) => {
    await crashDuringWrites(cluster);

    expect(await findCounterMismatches(cluster.databaseUrl)).toEqual([]);
  });
});
