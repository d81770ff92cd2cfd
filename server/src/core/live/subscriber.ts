import pg from 'pg';
import { getConnectionOptions } from '../database/connection';
import { isReadTimeout } from '../database/pool';
import type { Services } from '../services';
import type { LiveNotification, NOTIFICATIONS_LOST } from './notification';
import { LIVE_CHANNEL } from './publisher';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 1000;
const LISTEN_STATEMENT = `LISTEN ${LIVE_CHANNEL}`;

interface SubscriberHandlers {
  onNotifications(notifications: LiveNotification[] | typeof NOTIFICATIONS_LOST): void;
  /** Notifications are lost from this call until `isListening` is true again. */
  onDisconnect(): void;
}

export interface Subscriber {
  isListening(): boolean;
  /** True from a probe that timed out until PostgreSQL responds again. */
  isDatabaseSilent(): boolean;
  close(): Promise<void>;
}

/** Listens for every process's notifications on a dedicated connection, and reconnects by itself. */
export async function startSubscriber(
  { config, log }: Services,
  handlers: SubscriberHandlers,
): Promise<Subscriber> {
  let listeningClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let probeTimer: NodeJS.Timeout | undefined;
  let isDatabaseSilent = false;
  let isClosed = false;
  let lastAttempt = connect();

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...getConnectionOptions(config.databaseUrl),
      query_timeout: config.databaseTimeoutMs / 2,
    });
    client.on('error', (error) => log.warn({ err: error }, 'Live subscription lost'));
    client.on('notification', ({ payload = '[]' }) =>
      handlers.onNotifications(JSON.parse(payload)),
    );
    client.once('end', handleDisconnect);
    try {
      await client.connect();
      await client.query(LISTEN_STATEMENT);
      listeningClient = client;
      isDatabaseSilent = false;
      probeTimer = setTimeout(probeConnection, PROBE_INTERVAL_MS, client);
    } catch (error) {
      log.debug({ err: error }, 'Live subscription failed');
      await client.end();
    }
  }

  /** A half-open connection raises no event. Repeating LISTEN has no effect but needs a response. */
  async function probeConnection(client: pg.Client): Promise<void> {
    try {
      await client.query(LISTEN_STATEMENT);
      probeTimer?.refresh();
    } catch (error) {
      // Closing the connection rejects a probe that is in flight.
      if (isClosed) return;
      log.warn({ err: error }, 'Live subscription probe failed');
      isDatabaseSilent = isReadTimeout(error);
      await client.end();
    }
  }

  function handleDisconnect(): void {
    clearTimeout(probeTimer);
    listeningClient = undefined;
    if (isClosed) return;
    handlers.onDisconnect();
    reconnectTimer = setTimeout(() => (lastAttempt = connect()), RECONNECT_DELAY_MS);
  }

  await lastAttempt;
  return {
    isListening: () => listeningClient !== undefined,
    isDatabaseSilent: () => isDatabaseSilent,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await lastAttempt;
      clearTimeout(probeTimer);
      await listeningClient?.end();
    },
  };
}
