import { setImmediate } from 'node:timers/promises';
import { CLOSE_CODES } from '@atobanashi/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { Database } from '../database/database';
import type { ConnectionRegistry } from './connections';
import type { EventNotification, LiveNotification } from './notification';

const MAX_BUFFERED_BYTES = 256 * 1024;
const SENDS_PER_TICK = 500;

/** Sends `json`, or drops a socket that has fallen behind. Its client reconnects and refetches. */
export function sendToSocket(socket: WebSocket, json: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json);
}

async function loadBlockerIdsByActorId(
  db: Database,
  notifications: EventNotification[],
): Promise<Map<string | undefined, Set<string>>> {
  const blockerIdsByActorId = new Map<string | undefined, Set<string>>();
  const actorIds = notifications.flatMap(({ actorId }) => actorId ?? []);
  if (actorIds.length === 0) return blockerIdsByActorId;
  const blocks = await db
    .selectFrom('blocks')
    .select(['blocker_id', 'blocked_id'])
    .where((eb) => eb('blocked_id', '=', eb.fn.any(eb.val(actorIds))))
    .execute();
  for (const block of blocks) {
    const blockerIds = blockerIdsByActorId.get(block.blocked_id) ?? new Set<string>();
    blockerIdsByActorId.set(block.blocked_id, blockerIds.add(block.blocker_id));
  }
  return blockerIdsByActorId;
}

export async function deliverNotifications(
  db: Database,
  registry: ConnectionRegistry,
  notifications: LiveNotification[],
): Promise<void> {
  const eventNotifications: EventNotification[] = [];
  for (const notification of notifications) {
    if ('revokedSessionId' in notification) {
      for (const { socket, sessionId } of registry.findRevocableConnections(notification.userId)) {
        if (sessionId === notification.revokedSessionId) socket.close(CLOSE_CODES.unauthorized);
      }
    } else if ('deletedUserId' in notification) {
      for (const { socket } of registry.findRevocableConnections(notification.deletedUserId))
        socket.close(CLOSE_CODES.accountDeleted);
    } else if (registry.findConnections(notification.audience).length > 0) {
      eventNotifications.push(notification);
    }
  }

  const blockerIdsByActorId = await loadBlockerIdsByActorId(db, eventNotifications);
  let sendCount = 0;
  for (const { audience, event, actorId } of eventNotifications) {
    const json = JSON.stringify(event);
    const blockerIds = blockerIdsByActorId.get(actorId);
    for (const { socket, userId } of registry.findConnections(audience)) {
      if (blockerIds?.has(userId)) continue;
      sendToSocket(socket, json);
      sendCount += 1;
      // Yielding keeps HTTP responsive during a large broadcast.
      if (sendCount % SENDS_PER_TICK === 0) await setImmediate();
    }
  }
}
