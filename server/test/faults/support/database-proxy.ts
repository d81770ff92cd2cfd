import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { getConnectionOptions } from '../../../src/core/database/connection';
import { LIVE_CHANNEL } from '../../../src/core/live/publisher';

/**
 * - `refused`: the port is closed, as when PostgreSQL has stopped.
 * - `reset`: connections are accepted and reset, as by a load balancer without a backend.
 * - `silent`: every byte is discarded and no connection is closed, as in a network partition.
 */
export const OUTAGE_KINDS = ['refused', 'reset', 'silent'] as const;
type OutageKind = (typeof OUTAGE_KINDS)[number];

class ProxiedConnection {
  isSubscription = false;
  isSilent = false;
  /** Set while PostgreSQL's responses are withheld. */
  heldChunks: Buffer[] | undefined;

  constructor(
    private readonly downstream: Socket,
    private readonly upstream: Socket,
  ) {
    downstream.on('data', (chunk) => {
      this.isSubscription ||= chunk.includes(`LISTEN ${LIVE_CHANNEL}`);
      if (!this.isSilent) upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (this.heldChunks) this.heldChunks.push(chunk);
      else if (!this.isSilent) downstream.write(chunk);
    });
    this.forwardClose(downstream, upstream);
    this.forwardClose(upstream, downstream);
  }

  resetSockets() {
    if (!this.downstream.writableEnded) this.downstream.resetAndDestroy();
    this.upstream.destroy();
  }

  private forwardClose(source: Socket, destination: Socket) {
    for (const eventName of ['end', 'error']) {
      source.on(eventName, () => {
        if (!this.isSilent) destination.end();
      });
    }
  }
}

/** Starts a loopback TCP proxy to the database at `databaseUrl`, which may be a Unix socket. */
export async function startDatabaseProxy(databaseUrl: string) {
  // The client never connects. It resolves the defaults and the PG* environment variables.
  const { host, port, user, password, database } = new pg.Client(getConnectionOptions(databaseUrl));
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set<ProxiedConnection>();
  let outageKind: OutageKind | undefined;

  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    if (outageKind === 'reset') return void socket.resetAndDestroy();
    const connection = new ProxiedConnection(socket, connect({ ...target, noDelay: true }));
    connection.isSilent = outageKind === 'silent';
    connections.add(connection);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;
  const credentials = [user, password].map((part) => encodeURIComponent(part ?? '')).join(':');

  function startOutage(kind: OutageKind) {
    outageKind = kind;
    if (kind === 'silent') {
      for (const connection of connections) connection.isSilent = true;
      return;
    }
    if (kind === 'refused') proxy.close();
    for (const connection of connections) connection.resetSockets();
    connections.clear();
  }

  return {
    url: `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    startOutage,
    /** New connections work again. Silent ones stay silent, as after a failover. */
    async endOutage() {
      outageKind = undefined;
      if (!proxy.listening) await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    /** Leaves the LISTEN connections half-open, as a firewall that expires idle connections does. */
    silenceSubscriptions() {
      for (const connection of connections) connection.isSilent ||= connection.isSubscription;
    },
    /** Withholds the responses on every open connection but the LISTEN connections. */
    holdResponses() {
      for (const connection of connections)
        if (!connection.isSubscription) connection.heldChunks = [];
    },
    hasHeldText: (text: string) =>
      [...connections].some(({ heldChunks = [] }) => Buffer.concat(heldChunks).includes(text)),
    close: () => startOutage('refused'),
  };
}
