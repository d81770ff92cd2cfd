import pg from 'pg';
import { getConnectionOptions } from '../database/connection';
import { startWatchdog } from '../database/watchdog';
import type { Services } from '../services';
import type { LiveNotification, NOTIFICATIONS_LOST } from './notification';
import { LIVE_CHANNEL } from './publisher';

const RECONNECT_DELAY_MS = 500;
const LISTEN_STATEMENT = `LISTEN ${LIVE_CHANNEL}`;

interface SubscriberHandlers {
  onNotifications(notifications: LiveNotification[] | typeof NOTIFICATIONS_LOST): void;
  onConnect(): void;
  /** PostgreSQL did not answer a probe in time. `onDisconnect` follows. */
  onTimeout(): void;
  /** Notifications are lost from this call until `isListening` is true again. */
  onDisconnect(): void;
}

export interface Subscriber {
  isListening(): boolean;
  close(): Promise<void>;
}

/** Listens for every process's notifications on a dedicated connection, and reconnects by itself. */
export async function startSubscriber(
  { config, log }: Services,
  handlers: SubscriberHandlers,
): Promise<Subscriber> {
  let listeningClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let stopWatchdog: (() => void) | undefined;
  let isClosed = false;
  let lastAttempt = connect();

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...getConnectionOptions(config.databaseUrl),
      query_timeout: config.databaseTimeoutMs,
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
      handlers.onConnect();
      watchConnection(client);
    } catch (error) {
      log.debug({ err: error }, 'Live subscription failed');
      await client.end();
    }
  }

  /** A half-open connection raises no event. Repeating LISTEN has no effect but needs a response. */
  function watchConnection(client: pg.Client): void {
    stopWatchdog = startWatchdog({
      sendProbe: () => client.query(LISTEN_STATEMENT),
      timeoutMs: config.databaseProbeTimeoutMs,
      onTimeout() {
        log.warn('Live subscription probe timed out');
        handlers.onTimeout();
        void client.end();
      },
    });
  }

  function handleDisconnect(): void {
    stopWatchdog?.();
    listeningClient = undefined;
    if (isClosed) return;
    handlers.onDisconnect();
    reconnectTimer = setTimeout(() => (lastAttempt = connect()), RECONNECT_DELAY_MS);
  }

  await lastAttempt;
  return {
    isListening: () => listeningClient !== undefined,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await lastAttempt;
      stopWatchdog?.();
      await listeningClient?.end();
    },
  };
}
