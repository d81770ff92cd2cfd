import type { WebSocket } from '@fastify/websocket';
import type { Audience } from './notification';

export interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  watchedIds: string[];
}

type ConnectionIndex = Map<string, Set<Connection>>;

function addToIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  index.set(key, (index.get(key) ?? new Set<Connection>()).add(connection));
}

function removeFromIndex(index: ConnectionIndex, key: string, connection: Connection): void {
  const connections = index.get(key);
  connections?.delete(connection);
  if (connections?.size === 0) index.delete(key);
}

/** The sockets of this process, indexed by audience. */
export class ConnectionRegistry {
  private readonly connections = new Set<Connection>();
  private readonly byUserId: ConnectionIndex = new Map();
  private readonly byWatchedId: ConnectionIndex = new Map();
  private readonly pendingByUserId: ConnectionIndex = new Map();

  /** Adds a connection whose session is still being read. It is in no audience, but can be revoked. */
  addPendingConnection(connection: Connection): void {
    addToIndex(this.pendingByUserId, connection.userId, connection);
  }

  addConnection(connection: Connection): void {
    removeFromIndex(this.pendingByUserId, connection.userId, connection);
    this.connections.add(connection);
    addToIndex(this.byUserId, connection.userId, connection);
  }

  removeConnection(connection: Connection): void {
    this.setWatchedIds(connection, []);
    this.connections.delete(connection);
    removeFromIndex(this.byUserId, connection.userId, connection);
    removeFromIndex(this.pendingByUserId, connection.userId, connection);
  }

  setWatchedIds(connection: Connection, ids: string[]): void {
    for (const id of connection.watchedIds) removeFromIndex(this.byWatchedId, id, connection);
    for (const id of ids) addToIndex(this.byWatchedId, id, connection);
    connection.watchedIds = ids;
  }

  findRevocableConnections(userId: string): Connection[] {
    return [...(this.byUserId.get(userId) ?? []), ...(this.pendingByUserId.get(userId) ?? [])];
  }

  findConnections(audience: Audience): Connection[] {
    if (audience === 'everyone') return [...this.connections];
    if ('watchersOf' in audience) return [...(this.byWatchedId.get(audience.watchersOf) ?? [])];
    return audience.userIds.flatMap((userId) => [...(this.byUserId.get(userId) ?? [])]);
  }
}
