import type { Author } from '@atobanashi/contract/core/content';
import type { Experience } from '@atobanashi/contract/features/experiences';

export const AUTHOR: Author = {
  id: 'author',
  nickname: 'こはる',
  mbti: null,
  avatarUrl: null,
  version: 1,
};

/** Returns an experience with the fields that the stores read. */
export function createExperience(fields: Partial<Experience> = {}) {
  return {
    id: '1',
    kind: 'experience',
    status: 'visible',
    version: 1,
    author: AUTHOR,
    excerpt: 'excerpt',
    replyCount: 0,
    replyVersion: 0,
    reactionCounts: { like: 0, laugh: 0, empathy: 0, cheer: 0 },
    myReactions: [],
    reactionVersion: 0,
    ...fields,
  } as Experience;
}
