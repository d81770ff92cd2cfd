import type { FeedFilterFields, ReactionCounts } from './features/experiences';

export const LIVE_PATH = '/live';
export const MAX_WATCHED_IDS = 200;
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = {
  /** The token is invalid, expired or revoked. Reconnecting with it is pointless. */
  unauthorized: 4401,
  /** The token's account was deleted. The client erases what it has stored for the account. */
  accountDeleted: 4410,
  /** The client sent a malformed message, too many messages, or no `auth` message in time. */
  policyViolation: 1008,
  /** The server cannot deliver events now. The client reconnects and refetches. */
  tryAgainLater: 1013,
} as const;

export type ClientMessage =
  | { type: 'auth'; token: string }
  /** Replaces the set of content ids that the socket watches. */
  | { type: 'watch'; ids: string[] }
  | { type: 'ping' };

/** Events carry ids, counts, versions and filter fields, and never a member's text. */
export type LiveEvent =
  | ({ type: 'experienceCreated'; id: string } & FeedFilterFields)
  | { type: 'contentChanged'; id: string; version: number }
  | { type: 'contentRemoved'; id: string; version: number }
  /** The member's own role, status, nickname or avatar was changed for them. */
  | { type: 'userChanged' }
  /** Sent to everyone, so that no app keeps showing the user's nickname. */
  | { type: 'userDeleted'; userId: string }
  /** The member has blocked or unblocked `userId`, on this or another device. */
  | { type: 'blockChanged'; userId: string; isBlocked: boolean }
  /** An entry of the member's inbox may have appeared, disappeared or been read. */
  | { type: 'inboxChanged' }
  /** Sent to moderators only. */
  | { type: 'queueChanged' }
  | { type: 'repliesChanged'; id: string; replyVersion: number; replyCount: number }
  | {
      type: 'reactionsChanged';
      id: string;
      reactionVersion: number;
      reactionCounts: ReactionCounts;
    };

export type ServerMessage = { type: 'ready' } | { type: 'pong' } | LiveEvent;
