import type { PublishNotification } from '../live/notification';

/** The services, to publish at once, or a transaction, to publish after its commit. */
interface Notifier {
  publishNotification: PublishNotification;
}

export interface ThreadRow {
  id: string;
  reply_count: number;
  reply_version: number;
}

export function notifyRepliesChanged(
  notifier: Notifier,
  thread: ThreadRow,
  replyAuthorId: string | undefined,
): void {
  const { id, reply_count: replyCount, reply_version: replyVersion } = thread;
  notifier.publishNotification({
    audience: { watchersOf: id },
    actorId: replyAuthorId,
    event: { type: 'repliesChanged', id, replyCount, replyVersion },
  });
}

export function notifyContentChanged(
  notifier: Notifier,
  type: 'contentChanged' | 'contentRemoved',
  { id, version, author_id }: { id: string; version: number; author_id: string | null },
): void {
  notifier.publishNotification({
    audience: { watchersOf: id },
    actorId: author_id ?? undefined,
    event: { type, id, version },
  });
}
