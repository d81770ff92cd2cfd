import type { LiveEvent } from '@atobanashi/contract/live';

export type Audience = 'everyone' | { watchersOf: string } | { userIds: string[] };

export interface EventNotification {
  audience: Audience;
  event: LiveEvent;
  /** The member who caused the event. Members who block them do not receive it. */
  actorId?: string;
}

/** What one server process tells every process, itself included. */
export type LiveNotification =
  EventNotification | { userId: string; revokedSessionId: string } | { deletedUserId: string };

/** Published in place of the notifications that a process had to discard. */
export const NOTIFICATIONS_LOST = 'lost';

export type PublishNotification = (notification: LiveNotification) => void;
