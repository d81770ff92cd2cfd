import type { Author } from '@atobanashi/contract/core/content';
import type { Mbti } from '@atobanashi/contract/core/mbti';

export const AUTHOR_COLUMNS = [
  'users.id as author_id',
  'users.nickname',
  'users.mbti',
  'users.avatar_id',
  'users.version as author_version',
] as const;

export interface AuthorRow {
  author_id: string | null;
  nickname: string | null;
  mbti: Mbti | null;
  avatar_id: string | null;
  author_version: number | null;
}

/** Returns null for a deleted user, and for an outer join that matched no user. */
export function toAuthor(row: AuthorRow): Author | null {
  if (row.author_id === null || row.nickname === null || row.author_version === null) return null;
  return {
    id: row.author_id,
    nickname: row.nickname,
    mbti: row.mbti,
    avatarUrl: row.avatar_id === null ? null : `/avatars/${row.avatar_id}`,
    version: row.author_version,
  };
}
