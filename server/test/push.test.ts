import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/core/clock';
import { createExpoPusher } from '../src/core/push/expo-pusher';
import { checkPushReceiptsJob, sendPushesJob } from '../src/features/inbox/push-jobs';
import { createMember, postExperience, postReply } from './support/fixtures';
import { markAllRead, setLike } from './support/inbox';
import { getOutcome, runConcurrently } from './support/outcomes';
import { createRequestError, startPushService } from './support/push-service';
import { startTestServer } from './support/test-server';

const TOKEN = 'ExponentPushToken[first]';
const OTHER_TOKEN = 'ExponentPushToken[second]';

const expo = await startPushService();
const pusher = createExpoPusher({ expoPushOrigin: expo.origin, expoAccessToken: 'access-token' });
const server = await startTestServer({ dependencies: { pusher } });
afterEach(() => expo.resetState());
afterAll(() => expo.close());

/** Returns an author with a registered device and one unread reply. */
async function createPendingPush() {
  const [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  await author.callApi(api.registerPushDevice, { token: TOKEN, locale: 'ja' });
  const { id } = await postExperience(author);
  return { author, reader, id, reply: await postReply(reader, id) };
}

/** Runs the job after `delayMs`, and returns how many pushes have been accepted in total. */
async function sendPushes(delayMs = 0) {
  server.clock.advanceTime(delayMs);
  await sendPushesJob.run(server.services, undefined);
  return expo.acceptedMessages.length;
}

async function checkReceipts() {
  server.clock.advanceTime(15 * MINUTE_MS);
  await checkPushReceiptsJob.run(server.services, undefined);
}

async function getStoredTokens() {
  const devices = await server.db.selectFrom('push_devices').select('token').execute();
  return devices.map(({ token }) => token);
}

describe('sending', () => {
  test.each([
    ['ja', '新しいお知らせがあります'],
    ['en', 'You have a new notification'],
  ] as const)('a push in %s holds only neutral text', async (locale, body) => {
    const { author } = await createPendingPush();
    await author.callApi(api.registerPushDevice, { token: TOKEN, locale });
    await sendPushes();

    expect(expo.acceptedMessages).toEqual([
      {
        to: TOKEN,
        body,
        sound: 'default',
        ttl: 86_400,
        channelId: 'inbox',
        collapseId: 'inbox',
        tag: 'inbox',
      },
    ]);
  });

  test('a burst gives one push, also with concurrent and later runs', async () => {
    const { reader, id } = await createPendingPush();
    await runConcurrently(5, () => postReply(reader, id));
    await setLike(reader, id, true);
    await runConcurrently(3, () => sendPushes());

    expect(await sendPushes(DAY_MS)).toBe(1);
  });

  test('the next push waits for ten minutes', async () => {
    const { reader, id } = await createPendingPush();
    await sendPushes();
    await postReply(reader, id);

    expect(await sendPushes(5 * MINUTE_MS)).toBe(1);
    expect(await sendPushes(5 * MINUTE_MS)).toBe(2);
  });

  type PendingPush = Awaited<ReturnType<typeof createPendingPush>>;
  test.each<[string, (pending: PendingPush) => unknown]>([
    ['reading the inbox', ({ author }) => markAllRead(author)],
    [
      'deleting the reply',
      ({ reader, reply }) => reader.callApi(api.deleteReply, { id: reply.id }),
    ],
    ['a block', ({ author, reader }) => author.callApi(api.blockUser, { userId: reader.user.id })],
    ['opting out', ({ author }) => author.callApi(api.unregisterPushDevice)],
    ['signing out', ({ author }) => author.callApi(api.signOut)],
    ['account deletion', ({ author }) => author.callApi(api.deleteAccount, { posts: 'keep' })],
    ['session expiry', () => server.clock.advanceTime(31 * DAY_MS)],
  ])('%s cancels a pending push', async (_name, cancelPush) => {
    await cancelPush(await createPendingPush());

    expect(await sendPushes()).toBe(0);
  });
});

describe('tokens', () => {
  test("a token that another member registers gets no more of the first member's pushes", async () => {
    await createPendingPush();
    const nextMember = await createMember(server);
    await nextMember.callApi(api.registerPushDevice, { token: TOKEN, locale: 'ja' });

    expect(await sendPushes()).toBe(0);
  });

  test("a new token replaces the session's previous one", async () => {
    const { author } = await createPendingPush();
    await author.callApi(api.registerPushDevice, { token: OTHER_TOKEN, locale: 'ja' });

    expect(await getStoredTokens()).toEqual([OTHER_TOKEN]);
  });

  test('a malformed token is refused', async () => {
    const member = await createMember(server);
    const request = member.callApi(api.registerPushDevice, { token: 'abc', locale: 'ja' });

    expect(await getOutcome(request)).toBe('invalid');
  });

  test('a DeviceNotRegistered ticket deletes the token', async () => {
    await createPendingPush();
    expo.ticketErrorsByToken.set(TOKEN, 'DeviceNotRegistered');
    await sendPushes();

    expect(await getStoredTokens()).toEqual([]);
  });

  test('a DeviceNotRegistered receipt deletes the token once it is ready', async () => {
    await createPendingPush();
    expo.receiptErrorsByToken.set(TOKEN, 'DeviceNotRegistered');
    expo.areReceiptsReady = false;
    await sendPushes();

    await checkReceipts();
    expect(await getStoredTokens()).toEqual([TOKEN]);
    expo.areReceiptsReady = true;
    await checkReceipts();
    expect(await getStoredTokens()).toEqual([]);
  });

  test('an InvalidCredentials receipt keeps the token', async () => {
    await createPendingPush();
    expo.receiptErrorsByToken.set(TOKEN, 'InvalidCredentials');
    await sendPushes();
    await checkReceipts();

    expect(await getStoredTokens()).toEqual([TOKEN]);
  });
});

describe('retries', () => {
  test('a failed request is retried after two minutes, then after four', async () => {
    await createPendingPush();
    expo.queuedResponses.push(
      { status: 502, body: 'Bad Gateway' },
      createRequestError(500, 'INTERNAL_SERVER_ERROR'),
    );
    await sendPushes();
    await sendPushes(2 * MINUTE_MS);

    expect(await sendPushes(2 * MINUTE_MS)).toBe(0);
    expect(await sendPushes(2 * MINUTE_MS)).toBe(1);
  });

  test('a rate-limited request is repeated in the same run', async () => {
    await createPendingPush();
    expo.queuedResponses.push(createRequestError(429, 'TOO_MANY_REQUESTS'));

    expect(await sendPushes()).toBe(1);
  });

  test('a MessageRateExceeded receipt repeats the push', async () => {
    await createPendingPush();
    expo.receiptErrorsByToken.set(TOKEN, 'MessageRateExceeded');
    await sendPushes();
    await checkReceipts();

    expect(await sendPushes()).toBe(2);
  });
});

describe('the Expo pusher', () => {
  async function getTicketStatuses(tokens: string[]) {
    const tickets = await pusher.sendPushes(tokens.map((token) => ({ token, text: 'text' })));
    return tokens.map((token) => tickets.get(token)?.status);
  }

  test('stays within 100 pushes a request', async () => {
    const tokens = Array.from({ length: 250 }, (_, index) => `ExponentPushToken[${index}]`);

    expect(await getTicketStatuses(tokens)).toEqual(tokens.map(() => 'accepted'));
  });

  test('stays within 1,000 receipts a request', async () => {
    const unknownIds = Array.from({ length: 1001 }, (_, index) => String(index));

    await expect(pusher.fetchReceipts(unknownIds)).resolves.toEqual(new Map());
  });

  test('delivers despite a token of another project', async () => {
    expo.projectsByToken.set(OTHER_TOKEN, '@stranger/app');

    expect((await getTicketStatuses([TOKEN, OTHER_TOKEN]))[0]).toBe('accepted');
  });

  test('sends the access token', async () => {
    expo.requiredAccessToken = 'access-token';

    expect(await getTicketStatuses([TOKEN])).toEqual(['accepted']);
  });
});
