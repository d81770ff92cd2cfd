import { ApiError } from '@atobanashi/contract/core/errors';
import {
  CLOSE_CODES,
  MAX_WATCHED_IDS,
  type ClientMessage,
  type ServerMessage,
} from '@atobanashi/contract/live';
import type { WebSocket } from '@fastify/websocket';
import { assertAccess } from '../http/access';
import type { RouteContext } from '../http/router';
import type { Connection, ConnectionRegistry } from './connections';
import { sendToSocket } from './delivery';

const AUTH_TIMEOUT_MS = 5000;
const MAX_MESSAGES_PER_HEARTBEAT = 300;

function parseClientMessage(json: string): ClientMessage | undefined {
  try {
    const { type, token, ids } = JSON.parse(json) as Record<string, unknown>;
    if (type === 'ping') return { type };
    if (type === 'auth' && typeof token === 'string') return { type, token };
    const isIdList =
      Array.isArray(ids) &&
      ids.length <= MAX_WATCHED_IDS &&
      ids.every((id) => typeof id === 'string');
    return type === 'watch' && isIdList ? { type, ids } : undefined;
  } catch {
    return undefined;
  }
}

function getCloseCode(authError: unknown): number {
  if (!(authError instanceof ApiError)) return CLOSE_CODES.tryAgainLater;
  return authError.code === 'account_deleted'
    ? CLOSE_CODES.accountDeleted
    : CLOSE_CODES.unauthorized;
}

/** Runs the protocol on one socket, and drops the socket if it is silent or floods. */
export function serveSocket(
  socket: WebSocket,
  { config, sessions }: RouteContext,
  registry: ConnectionRegistry,
): void {
  let connection: Connection | undefined;
  let hasSentToken = false;
  let isReady = false;
  let hasAnsweredPing = true;
  let messageCount = 0;

  const authTimer = setTimeout(() => socket.close(CLOSE_CODES.policyViolation), AUTH_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    if (!hasAnsweredPing) return socket.terminate();
    hasAnsweredPing = false;
    messageCount = 0;
    socket.ping();
  }, config.socketHeartbeatMs);

  function sendMessage(message: ServerMessage): void {
    sendToSocket(socket, JSON.stringify(message));
  }

  async function authenticateSocket(token: string): Promise<void> {
    const claims = sessions.verifyToken(token);
    connection = { socket, userId: claims.accountId, sessionId: claims.sessionId, watchedIds: [] };
    // A sign-out may be announced after PostgreSQL has read the session and before its answer arrives.
    registry.addPendingConnection(connection);
    assertAccess(await sessions.loadViewer(claims), 'member');
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(authTimer);
    isReady = true;
    registry.addConnection(connection);
    sendMessage({ type: 'ready' });
  }

  function handleMessage(message: ClientMessage | undefined): void {
    if (message?.type === 'auth' && !hasSentToken) {
      hasSentToken = true;
      authenticateSocket(message.token).catch((error: unknown) =>
        socket.close(getCloseCode(error)),
      );
    } else if (message?.type === 'watch' && isReady && connection) {
      registry.setWatchedIds(connection, message.ids);
    } else if (message?.type === 'ping' && isReady) {
      sendMessage({ type: 'pong' });
    } else {
      socket.close(CLOSE_CODES.policyViolation);
    }
  }

  function countMessage(): void {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT) socket.terminate();
  }

  for (const eventName of ['message', 'ping', 'pong']) socket.on(eventName, countMessage);
  socket.on('message', (data) => {
    if (socket.readyState === socket.OPEN) handleMessage(parseClientMessage(data.toString()));
  });
  socket.on('pong', () => (hasAnsweredPing = true));
  socket.on('close', () => {
    clearTimeout(authTimer);
    clearInterval(heartbeatTimer);
    if (connection) registry.removeConnection(connection);
  });
}
