import type { ReactionKind, ReactionState } from '@atobanashi/contract/features/experiences';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Operand } from '../../core/database/compiled-query';
import type { Services } from '../../core/services';

export const REACTION_COLUMNS = [
  'like_count',
  'laugh_count',
  'empathy_count',
  'cheer_count',
  'reaction_version',
] as const;

export interface ReactionRow extends Record<(typeof REACTION_COLUMNS)[number], number> {
  my_reactions: ReactionKind[];
}

export function selectMyReactions(
  viewerId: Operand<string>,
): AliasedRawBuilder<ReactionKind[], 'my_reactions'> {
  return sql<ReactionKind[]>`to_json(ARRAY(
    SELECT mine.kind FROM reactions AS mine
    WHERE mine.experience_id = experiences.id AND mine.user_id = ${viewerId}
    ORDER BY mine.kind
  ))`.as('my_reactions');
}

export function toReactionState(row: ReactionRow): ReactionState {
  return {
    reactionCounts: {
      like: row.like_count,
      laugh: row.laugh_count,
      empathy: row.empathy_count,
      cheer: row.cheer_count,
    },
    myReactions: row.my_reactions,
    reactionVersion: row.reaction_version,
  };
}

export function notifyReactionsChanged(
  services: Services,
  { experienceId, actorId }: { experienceId: string; actorId: string },
  { reactionCounts, reactionVersion }: ReactionState,
): void {
  services.publishNotification({
    audience: { watchersOf: experienceId },
    actorId,
    event: { type: 'reactionsChanged', id: experienceId, reactionCounts, reactionVersion },
  });
}
