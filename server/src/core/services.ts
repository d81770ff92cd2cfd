import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { PublishNotification } from './live/notification';
import type { Mailer } from './mail/mailer';
import type { Pusher } from './push/pusher';

/** What an entry point hands to the server. */
export interface Dependencies {
  config: Config;
  db: Database;
  mailer: Mailer;
  pusher: Pusher;
  clock: Clock;
}

/** What route handlers and jobs work with. */
export interface Services extends Dependencies {
  log: FastifyBaseLogger;
  publishNotification: PublishNotification;
}
