import {
  REACTION_KINDS,
  type ReactionKind,
  type ReactionState,
} from '@atobanashi/contract/features/experiences';
import { sql, type AliasedRawBuilder } from 'kysely';
import { isOpenTo } from '../../core/content/visibility';
import { notifyInboxChanged } from '../../core/inbox';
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
  viewerId: string,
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

/**
 * Writes a reaction, its counter and its inbox entry in one statement. Returns undefined if nothing
 * changed: the reaction already had that state or the experience is not open to the viewer.
 */
export async function writeReaction(
  services: Services,
  viewerId: string,
  { experienceId, kind, on }: { experienceId: string; kind: ReactionKind; on: boolean },
): Promise<ReactionState | undefined> {
  const { db, clock } = services;
  const change = on
    ? sql`INSERT INTO reactions (experience_id, user_id, kind, created_at)
          SELECT id, ${viewerId}, ${kind}, ${clock.now()} FROM target ON CONFLICT DO NOTHING`
    : sql`DELETE FROM reactions USING target
          WHERE experience_id = target.id AND user_id = ${viewerId} AND kind = ${kind}`;
  const counter = sql.id(`${kind}_count`);
  // The experience is locked before the reaction, in the same order as by a deletion's cascade.
  const { rows } = await sql<ReactionRow & { author_id: string; has_inbox_changed: boolean }>`
    WITH target AS (
      SELECT id, author_id FROM experiences JOIN content USING (id)
      WHERE id = ${experienceId} AND ${isOpenTo(viewerId)}
      FOR NO KEY UPDATE OF experiences
    ), changed AS (${change} RETURNING reactions AS reaction)
    UPDATE experiences
    SET ${counter} = ${counter} + ${on ? 1 : -1}, reaction_version = reaction_version + 1
    FROM target, changed WHERE experiences.id = target.id
    RETURNING ${sql.join(REACTION_COLUMNS.map((name) => sql.id(name)))}, ${selectMyReactions(viewerId)},
      author_id, update_reaction_entry(reaction, ${on}, author_id) AS has_inbox_changed
  `.execute(db);
  const [row] = rows;
  if (!row) return undefined;
  if (row.has_inbox_changed) notifyInboxChanged(services, row.author_id);
  // A statement does not see its own writes, so `my_reactions` is the state before the change.
  const myReactions = REACTION_KINDS.filter((other) =>
    other === kind ? on : row.my_reactions.includes(other),
  );
  return { ...toReactionState(row), myReactions };
}
