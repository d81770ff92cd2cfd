import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { OTHER_APPS } from '@atobanashi/contract/features/matching-apps';
import { CLOSE_CODES, MAX_WATCHED_IDS } from '@atobanashi/contract/live';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient, signUp, type MemberClient } from '../dev/api-client';
import { createServer } from '../src/server';
import { insertBlock } from './support/database-state';
import { createMember, postExperience, postReply } from './support/fixtures';
import { connectLive, openSocket } from './support/live-client';
import { queryDatabase } from './support/test-database';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const MARKER_ID = '999999';
let author: MemberClient;
let reader: MemberClient;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

function broadcastChange(id: string) {
  server.services.publishNotification({
    audience: 'everyone',
    event: { type: 'contentChanged', id, version: 1 },
  });
}

/** Returns the types of all events so far about `id`. Delivery is ordered, so a marker ends the wait. */
async function collectEventTypes(live: Awaited<ReturnType<typeof connectLive>>, id: string) {
  broadcastChange(MARKER_ID);
  await live.waitForMessage({ id: MARKER_ID });
  return live
    .getEvents()
    .flatMap((event) => ('id' in event && event.id === id ? [event.type] : []));
}

function likeExperience(member: MemberClient, experienceId: string) {
  return member.callApi(api.setReaction, { experienceId, kind: 'like', on: true });
}

describe('events', () => {
  test('announce a new experience with its filter fields, and no typed text', async () => {
    const live = await connectLive(reader);

    const { id } = await postExperience(author, { appName: 'まちコン', satisfaction: 2 });

    const event = await live.waitForMessage({ id });
    expect(event).toMatchObject({
      type: 'experienceCreated',
      appName: OTHER_APPS,
      satisfaction: 2,
    });
    expect(JSON.stringify(event)).not.toMatch(/\p{Script=Hiragana}/u);
  });

  test('bring the reaction counts to a watcher', async () => {
    const { id } = await postExperience(author);
    const live = await connectLive(author, [id]);

    const { reactionCounts, reactionVersion } = await likeExperience(reader, id);

    expect(await live.waitForMessage({ type: 'reactionsChanged' })).toEqual({
      type: 'reactionsChanged',
      id,
      reactionCounts,
      reactionVersion,
    });
  });

  test('bring the version of an edit to a watcher', async () => {
    const { id } = await postExperience(author);
    const live = await connectLive(reader, [id]);

    await author.callApi(api.updateExperience, { id, satisfaction: 1 });

    expect(await live.waitForMessage({ type: 'contentChanged' })).toEqual({
      type: 'contentChanged',
      id,
      version: 2,
    });
  });

  test('bring a deletion to a watcher', async () => {
    const { id } = await postExperience(author);
    const live = await connectLive(reader, [id]);

    await author.callApi(api.deleteExperience, { id });

    expect(await live.waitForMessage({ type: 'contentRemoved' })).toEqual({
      type: 'contentRemoved',
      id,
      version: 2,
    });
  });

  test('of a reaction skip a socket that does not watch the experience', async () => {
    const live = await connectLive(reader);
    const { id } = await postExperience(author);

    await likeExperience(author, id);

    expect(await collectEventTypes(live, id)).toEqual(['experienceCreated']);
  });

  test('of a new post skip a member who blocked its author while connected', async () => {
    const live = await connectLive(reader);
    await insertBlock(server, reader, author);

    const { id } = await postExperience(author);

    expect(await collectEventTypes(live, id)).toEqual([]);
  });

  test('of a reply skip a watcher who blocked its author while connected', async () => {
    const { id } = await postExperience(reader);
    const live = await connectLive(reader, [id]);
    await insertBlock(server, reader, author);

    await postReply(author, id);

    expect(await collectEventTypes(live, id)).not.toContain('repliesChanged');
  });

  test('arrive complete and in order when a burst exceeds one NOTIFY payload', async () => {
    const live = await connectLive(reader);
    const ids = Array.from({ length: 500 }, (_, index) => String(1000 + index));

    ids.forEach(broadcastChange);
    await live.waitForMessage({ id: ids.at(-1) });

    expect(live.getEvents().slice(-ids.length)).toMatchObject(ids.map((id) => ({ id })));
  });

  test('cross from another server on the same database', async () => {
    const { app } = await createServer(server.services);
    onTestFinished(() => app.close());
    const otherUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    const live = await connectLive(reader);

    const { id } = await postExperience(new ApiClient(otherUrl, author.token));

    expect(await live.waitForMessage({ id })).toMatchObject({ type: 'experienceCreated' });
  });
});

describe('a socket is closed', () => {
  test('for an invalid token', async () => {
    const { socket, closeCode } = await openSocket(server.url);

    socket.send(JSON.stringify({ type: 'auth', token: 'invalid' }));

    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  test.each(['{"type":"watch","ids":["1"]}', '{"type":"ping"}', '{"type":"auth"}', 'null', '{'])(
    'for the first message %s',
    async (message) => {
      const { socket, closeCode } = await openSocket(server.url);

      socket.send(message);

      expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
    },
  );

  test('for too many watched ids', async () => {
    const { socket, closeCode } = await connectLive(reader);

    socket.send(JSON.stringify({ type: 'watch', ids: Array(MAX_WATCHED_IDS + 1).fill('1') }));

    expect(await closeCode).toBe(CLOSE_CODES.policyViolation);
  });

  test('without a handshake for a flood of messages', async () => {
    const { socket, closeCode } = await connectLive(reader);

    for (let index = 0; index < 400; index += 1) socket.send('{"type":"ping"}');

    expect(await closeCode).toBe(1006);
  });

  test("on signing out, while the member's other device stays connected", async () => {
    const signedOutLive = await connectLive(reader);
    const otherLive = await connectLive(await signUp(server, reader.email, reader.user));

    await reader.callApi(api.signOut);

    expect(await signedOutLive.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect(await collectEventTypes(otherLive, MARKER_ID)).toEqual(['contentChanged']);
  });

  test('when the server loses its subscription, and events flow again afterwards', async () => {
    const { closeCode } = await connectLive(reader);
    async function isAcceptingSockets() {
      const attempt = await openSocket(server.url);
      attempt.socket.send(JSON.stringify({ type: 'auth', token: reader.token }));
      const isReady = new Promise((resolve) => attempt.socket.once('message', () => resolve(true)));
      return Promise.race([isReady, attempt.closeCode.then(() => false)]);
    }

    await queryDatabase(
      server.databaseUrl,
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'",
    );

    expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);
    await expect.poll(isAcceptingSockets, { timeout: 30_000 }).toBe(true);
    expect(await collectEventTypes(await connectLive(reader), MARKER_ID)).toEqual([
      'contentChanged',
    ]);
  });
});
