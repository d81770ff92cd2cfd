import { setTimeout } from 'node:timers/promises';
import { PUSH_CHANNEL_ID } from '@atobanashi/contract/features/inbox';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Pool } from 'undici';
import { DAY_MS } from '../clock';
import type { Config } from '../config';
import type { Push, Pusher, PushFailure, PushReceipt, PushTicket } from './pusher';

const REQUEST_TIMEOUT_MS = 15_000;
const CHUNK_SIZE = Expo.pushNotificationChunkSizeLimit;
// Expo takes 600 pushes a second from a project. The SDK limits concurrency, but not the rate.
const CHUNK_INTERVAL_MS = 200;

const FAILURE_STATUS_BY_ERROR_CODE: Record<string, PushFailure['status']> = {
  DeviceNotRegistered: 'unregistered',
  MessageRateExceeded: 'retryable',
};

/** The fields that the SDK adds to the error of a whole request. */
interface RequestError extends Error {
  code?: string;
  statusCode?: number;
  /** For PUSH_TOO_MANY_EXPERIENCE_IDS, the request's tokens by project. */
  details?: Record<string, string[]>;
}

function toMessage({ token, text }: Push): ExpoPushMessage {
  return {
    to: token,
    body: text,
    sound: 'default',
    channelId: PUSH_CHANNEL_ID,
    ttl: DAY_MS / 1000,
    // A new push replaces the previous one.
    collapseId: PUSH_CHANNEL_ID,
    tag: PUSH_CHANNEL_ID,
  };
}

function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'Unknown';
  return { status: FAILURE_STATUS_BY_ERROR_CODE[errorCode] ?? 'rejected', errorCode };
}

export function createExpoPusher(
  config: Pick<Config, 'expoPushOrigin' | 'expoAccessToken'>,
): Pusher {
  const expo = new Expo({
    accessToken: config.expoAccessToken,
    // A pool connects to its own origin alone.
    httpAgent: new Pool(config.expoPushOrigin, {
      headersTimeout: REQUEST_TIMEOUT_MS,
      bodyTimeout: REQUEST_TIMEOUT_MS,
    }),
  });

  async function sendChunk(pushes: Push[]): Promise<[string, PushTicket][]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(pushes.map(toMessage));
      return pushes.map(({ token }, index) => {
        const ticket = tickets[index];
        if (!ticket) throw new Error(`Expo returned no ticket at index ${index}`);
        if (ticket.status === 'error') return [token, toFailure(ticket)];
        return [token, { status: 'accepted', ticketId: ticket.id }];
      });
    } catch (error) {
      return handleRequestError(pushes, error as RequestError);
    }
  }

  async function handleRequestError(
    pushes: Push[],
    { name, code, statusCode, details = {} }: RequestError,
  ): Promise<[string, PushTicket][]> {
    // Any member can register a token of another project, and that must not fail everyone's push.
    if (code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && Object.keys(details).length > 1) {
      const chunks = Object.values(details).map((tokens) =>
        pushes.filter(({ token }) => tokens.includes(token)),
      );
      return (await Promise.all(chunks.map(sendChunk))).flat();
    }
    const errorCode = String(code ?? statusCode ?? name);
    return pushes.map(({ token }) => [token, { status: 'retryable', errorCode }]);
  }

  return {
    async sendPushes(pushes) {
      const tickets: [string, PushTicket][] = [];
      for (let index = 0; index < pushes.length; index += CHUNK_SIZE) {
        if (index > 0) await setTimeout(CHUNK_INTERVAL_MS);
        tickets.push(...(await sendChunk(pushes.slice(index, index + CHUNK_SIZE))));
      }
      return new Map(tickets);
    },

    async fetchReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const receiptsById = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(receiptsById))
          receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
      }
      return receipts;
    },
  };
}
