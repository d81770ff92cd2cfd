import pg from 'pg';
import { getConnectionOptions } from '../database/connection';
import type { Services } from '../services';
import type { LiveNotification } from './notification';
import { LIVE_CHANNEL } from './publisher';

const RECONNECT_DELAY_MS = 500;

interface SubscriberHandlers {
  onNotifications(notifications: LiveNotification[]): void;
  /** Notifications are lost from this call until `isListening` is true again. */
  onDisconnect(): void;
}

interface Subscriber {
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
  let isClosed = false;
  let lastAttempt = connect();

  async function connect(): Promise<void> {
    const client = new pg.Client(getConnectionOptions(config.databaseUrl));
    client.on('error', (error) => log.warn({ err: error }, 'Live subscription lost'));
    client.on('notification', ({ payload = '[]' }) =>
      handlers.onNotifications(JSON.parse(payload)),
    );
    client.once('end', handleDisconnect);
    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_CHANNEL}`);
      listeningClient = client;
    } catch (error) {
      log.debug({ err: error }, 'Live subscription failed');
      await client.end();
    }
  }

  function handleDisconnect(): void {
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
      await listeningClient?.end();
    },
  };
}
