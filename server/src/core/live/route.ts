import { CLOSE_CODES, LIVE_PATH } from '@atobanashi/contract/live';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { RouteContext } from '../http/router';
import { ConnectionRegistry } from './connections';
import { deliverNotifications } from './delivery';
import { serveSocket } from './socket';
import { startSubscriber } from './subscriber';

const MAX_MESSAGE_BYTES = 8 * 1024;

export async function registerLiveRoute(
  app: FastifyInstance,
  context: RouteContext,
): Promise<void> {
  const registry = new ConnectionRegistry();
  let lastDelivery = Promise.resolve();

  // A client that may have missed an event is disconnected, because it refetches on reconnecting.
  function closeAllSockets(): void {
    for (const { socket } of registry.findConnections('everyone'))
      socket.close(CLOSE_CODES.tryAgainLater);
  }

  const subscriber = await startSubscriber(context, {
    onDisconnect: closeAllSockets,
    onNotifications(notifications) {
      lastDelivery = lastDelivery
        .then(() => deliverNotifications(context.db, registry, notifications))
        .catch((error: unknown) => {
          context.log.warn({ err: error }, 'Live delivery failed');
          closeAllSockets();
        });
    },
  });
  app.addHook('onClose', () => subscriber.close());

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    if (subscriber.isListening()) serveSocket(socket, context.sessions, registry);
    else socket.close(CLOSE_CODES.tryAgainLater);
  });
}
