import type { LiveNotification, PublishNotification } from '../live/notification';
import type { Services } from '../services';
import type { Database } from './database';

export interface Transaction {
  db: Database;
  now: Date;
  /** Queues a notification. It is published after the commit, and dropped on a rollback. */
  publishNotification: PublishNotification;
}

export async function runTransaction<Result>(
  services: Pick<Services, 'db' | 'clock' | 'publishNotification'>,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const notifications: LiveNotification[] = [];
  const result = await services.db.transaction().execute((db) =>
    operation({
      db,
      now: services.clock.now(),
      publishNotification: (notification) => notifications.push(notification),
    }),
  );
  for (const notification of notifications) services.publishNotification(notification);
  return result;
}
