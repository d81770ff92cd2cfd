import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { PublishNotification } from './live/notification';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to the server. */
export interface Dependencies {
  config: Config;
  db: Database;
  mailer: Mailer;
  clock: Clock;
}

/** What route handlers and jobs work with. */
export interface Services extends Dependencies {
  log: FastifyBaseLogger;
  publishNotification: PublishNotification;
}
