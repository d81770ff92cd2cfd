import type { ReactionKind, ReactionState } from '@atobanashi/contract/features/experiences';
import { sql } from 'kysely';
import { isOpenTo } from '../../core/content/visibility';
import { createBatchWriter } from '../../core/database/batching';
import { defineCompiledQuery } from '../../core/database/compiled-query';
import { createNotFoundError } from '../../core/http/errors';
import { notifyInboxChanged } from '../../core/inbox';
import type { Services } from '../../core/services';
import {
  notifyReactionsChanged,
  REACTION_COLUMNS,
  toReactionState,
  type ReactionRow,
} from './reactions';

interface ReactionWrite {
  viewerId: string;
  experienceId: string;
  kind: ReactionKind;
  isOn: boolean;
}

interface WrittenRow extends ReactionRow {
  write_index: number;
  author_id: string;
  has_changed: boolean;
  has_inbox_changed: boolean;
}

// The experiences are locked in the order of their ids, so that two batches cannot deadlock.
const setReactions = defineCompiledQuery<
  { writesJson: string; now: Date; lockTimeoutMs: number },
  WrittenRow
>(
  (getParameter) => sql<WrittenRow>`
    WITH writes AS MATERIALIZED (
      SELECT writes.*, (
        SELECT author_id FROM content
        WHERE content.id = experience_id AND ${isOpenTo(sql.ref('writes.viewer_id'))}
      ) AS author_id
      FROM ROWS FROM (
        json_to_recordset(${getParameter('writesJson')})
        AS ("viewerId" uuid, "experienceId" bigint, kind reaction_kind, "isOn" boolean)
      ) WITH ORDINALITY AS writes (viewer_id, experience_id, kind, is_on, ordinal)
    )
    SELECT ordinal::integer - 1 AS write_index, author_id, my_reactions, has_changed, has_inbox_changed,
      ${sql.join(REACTION_COLUMNS.map((name) => sql`(experience).${sql.id(name)}`))}
    FROM (
      SELECT *, set_config('lock_timeout', ${getParameter('lockTimeoutMs')}, true)
      FROM writes WHERE author_id IS NOT NULL ORDER BY experience_id, ordinal
    ) AS allowed_writes,
    set_reaction(experience_id, author_id, viewer_id, kind, is_on, ${getParameter('now')})
  `,
);

/** Returns a function that resolves once its reaction is committed. Concurrent calls share a commit. */
export function createReactionWriter(
  services: Services,
): (write: ReactionWrite) => Promise<ReactionState> {
  const writeRow = createBatchWriter(async (writes: readonly ReactionWrite[], lockTimeoutMs) => {
    const rows = await setReactions(services.db, {
      writesJson: JSON.stringify(writes),
      now: services.clock.now(),
      lockTimeoutMs,
    });
    const rowsByIndex = new Map(rows.map((row) => [row.write_index, row]));
    return writes.map((_, index) => rowsByIndex.get(index));
  });

  return async (write) => {
    const row = await writeRow(write);
    if (!row) throw createNotFoundError();
    const state = toReactionState(row);
    if (row.has_inbox_changed) notifyInboxChanged(services, row.author_id);
    if (row.has_changed)
      notifyReactionsChanged(
        services,
        { experienceId: write.experienceId, actorId: write.viewerId },
        state,
      );
    return state;
  };
}
