import { CLOSE_CODES, LIVE_PATH } from '@atobanashi/contract/live';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { CircuitBreaker } from '../database/circuit-breaker';
import type { RouteContext } from '../http/router';
import { ConnectionRegistry } from './connections';
import { deliverNotifications } from './delivery';
import { NOTIFICATIONS_LOST } from './notification';
import { serveSocket } from './socket';
import { startSubscriber } from './subscriber';

const SOCKET_OPTIONS = {
  maxPayload: 8 * 1024,
  // A phone without signal never completes the closing handshake, and must not delay a shutdown.
  closeTimeout: 2000,
};

export async function registerLiveRoute(
  app: FastifyInstance,
  context: RouteContext,
  circuitBreaker: CircuitBreaker,
): Promise<void> {
  const registry = new ConnectionRegistry();
  let lastDelivery = Promise.resolve();

  // A client that may have missed an event is disconnected, because it refetches on reconnecting.
  function closeAllSockets(): void {
    for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODES.tryAgainLater);
  }

  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    preClose: async () => closeAllSockets(),
    // A malformed frame is the client's fault, and no error of the server.
    errorHandler(error, socket) {
      context.log.debug({ err: error }, 'Socket failed');
      socket.terminate();
    },
  });

  const subscriber = await startSubscriber(context, {
    onConnect: () => circuitBreaker.close(),
    onTimeout: () => circuitBreaker.open(),
    onDisconnect: closeAllSockets,
    onNotifications(notifications) {
      if (notifications === NOTIFICATIONS_LOST) return closeAllSockets();
      lastDelivery = lastDelivery
        .then(() => deliverNotifications(context.db, registry, notifications))
        .catch((error: unknown) => {
          context.log.warn({ err: error }, 'Live delivery failed');
          closeAllSockets();
        });
    },
  });
  app.addHook('onClose', () => subscriber.close());

  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    if (subscriber.isListening()) serveSocket(socket, context, registry);
    else socket.close(CLOSE_CODES.tryAgainLater);
  });
}
