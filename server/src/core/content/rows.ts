import type { Content, ContentStatus, Post } from '@atobanashi/contract/core/content';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { createExcerpt } from '@atobanashi/contract/core/text';
import { formatTimestamp } from '../database/timestamps';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../users';

export const CONTENT_COLUMNS = [
  'content.id',
  'content.status',
  'content.hidden_reason',
  'content.version',
  formatTimestamp('content.created_at').as('created_at'),
  ...AUTHOR_COLUMNS,
] as const;

export interface ContentRow extends AuthorRow {
  id: string;
  status: ContentStatus;
  hidden_reason: ReportReason | null;
  version: number;
  created_at: string;
}

export function toContent(row: ContentRow): Content {
  return {
    id: row.id,
    status: row.status,
    hiddenReason: row.status === 'hidden' ? (row.hidden_reason ?? 'other') : undefined,
    version: row.version,
    createdAt: row.created_at,
    author: toAuthor(row),
  };
}

/** Omits `content.body`, which a list never shows. A read of one post selects it as well. */
export const POST_COLUMNS = [
  'content.excerpt',
  'content.edited_at',
  'content.reply_count',
  'content.reply_version',
] as const;

export interface PostRow extends ContentRow {
  excerpt: string;
  body?: string;
  edited_at: Date | null;
  reply_count: number;
  reply_version: number;
}

// Presenters extend with `Object.assign`. In V8, a literal that adds fields after a leading spread
// is many times slower.
export function toPost(row: PostRow): Post {
  return Object.assign(toContent(row), {
    excerpt: row.excerpt,
    body: row.body,
    edited: row.edited_at !== null,
    replyCount: row.reply_count,
    replyVersion: row.reply_version,
  });
}

export interface ContentText {
  title?: string | null;
  body: string;
}

interface TextColumns {
  title: string | null;
  body: string;
  excerpt: string;
}

/** Returns every column that holds or derives from a member's text, for a create, edit or erasure. */
export function toTextColumns({ title = null, body }: ContentText): TextColumns {
  return { title, body, excerpt: createExcerpt(body) };
}
