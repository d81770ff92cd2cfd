import type { Post } from '@atobanashi/contract/core/content';
import type { ReactionState } from '@atobanashi/contract/features/experiences';
import type { SpotLikeState } from '@atobanashi/contract/features/spots';
import type { AnyContent } from './content-types';

/** The counters of a post. They change apart from its text, so each group has its own version. */
export type Counters = Partial<
  Pick<Post, 'id' | 'replyVersion' | 'replyCount'> & ReactionState & SpotLikeState
>;

/** Returns `content` with each group of `counters` that is at least as new as its own. */
export function mergeCounters(content: AnyContent, counters: Counters): AnyContent {
  const current: Counters = content;
  const {
    replyVersion = -1,
    replyCount,
    reactionVersion = -1,
    reactionCounts,
    myReactions = current.myReactions,
    likeVersion = -1,
    likeCount,
    liked,
  } = counters;
  return {
    ...content,
    ...(replyVersion >= (current.replyVersion ?? 0) && { replyVersion, replyCount }),
    ...(reactionVersion >= (current.reactionVersion ?? 0) && {
      reactionVersion,
      reactionCounts,
      myReactions,
    }),
    ...(likeVersion >= (current.likeVersion ?? 0) && { likeVersion, likeCount, liked }),
  } as AnyContent;
}

/** Combines two copies of one item, which may arrive in any order. An older version never wins. */
export function mergeContent(current: AnyContent, incoming: AnyContent): AnyContent {
  // Deleting an account changes no version of its content, and is never undone.
  const author = current.author && incoming.author;
  if (incoming.version < current.version) return mergeCounters({ ...current, author }, incoming);
  // At an equal version a list's copy lacks the body, which the current copy may have.
  const newest =
    incoming.version === current.version ? ({ ...current, ...incoming } as AnyContent) : incoming;
  return mergeCounters(mergeCounters({ ...newest, author }, current), incoming);
}
