import { boolean, number, object, string, type InferType } from 'yup';
import { serialIdSchema, timestampSchema, uuidSchema } from './fields';
import { MBTI_TYPES } from './mbti';
import { reportReasonSchema } from './report-reasons';

export const CONTENT_KINDS = ['experience', 'reply', 'question', 'spot', 'spotComment'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

const CONTENT_STATUSES = ['visible', 'hidden', 'deleted'] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];

const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

export const authorSchema = object({
  id: uuidSchema.required(),
  nickname: string().required(),
  mbti: string().oneOf(MBTI_TYPES).nullable().defined(),
  /** A path on the server. */
  avatarUrl: string().nullable().defined(),
  /** Increases with each profile change. */
  version: number().integer().required(),
});
export type Author = InferType<typeof authorSchema>;

/** The fields of everything that a member writes. */
export const contentSchema = object({
  id: serialIdSchema.required(),
  status: string().oneOf(CONTENT_STATUSES).required(),
  /** The rule at issue. Present only while `status` is `hidden`. */
  hiddenReason: reportReasonSchema,
  /** Increases with each edit or status change. */
  version: number().integer().required(),
  createdAt: timestampSchema.required(),
  /** Null for a deleted user. */
  author: authorSchema.nullable().defined(),
});
export type Content = InferType<typeof contentSchema>;

/** The fields of top-level content, which starts a thread of replies. */
export const postSchema = contentSchema.shape({
  excerpt: string().defined(),
  /** Absent in lists. */
  body: string(),
  edited: boolean().required(),
  replyCount: number().integer().required(),
  /** Increases with each change to the thread. */
  replyVersion: number().integer().required(),
});
export type Post = InferType<typeof postSchema>;

export const contentIdInputSchema = object({ id: serialIdSchema.required() });

export function isWithinEditWindow(createdAt: string | Date, now: Date): boolean {
  return now.getTime() - new Date(createdAt).getTime() < EDIT_WINDOW_MS;
}
