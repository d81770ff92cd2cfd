import { randomUUID } from 'node:crypto';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { LogAction, LogTargetType } from '@atobanashi/contract/features/moderation';
import type { TalkLibrary } from '@atobanashi/contract/features/talk';
import { acquireLock, isConstraintViolation, type Database } from '../../core/database/database';
import { runTransaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
import { recordModerationAction } from '../../core/moderation/log';
import type { Services } from '../../core/services';
import { loadLibrary } from './queries';

function rethrowConstraintError(error: unknown): never {
  if (isConstraintViolation(error, 'talk_topics_genre_id_fkey')) throw createNotFoundError();
  if (isConstraintViolation(error, 'talk_genres_name_key')) {
    throw new ApiError('already_exists', 'Another genre has this name', {
      fields: { name: 'already_exists' },
    });
  }
  if (isConstraintViolation(error, 'talk_topics_text_key')) {
    throw new ApiError('already_exists', 'Another topic in the genre has this text', {
      fields: { text: 'duplicate' },
    });
  }
  throw error;
}

interface Editor {
  moderatorId: string;
  targetType: LogTargetType;
}

/** What an edit did, for the moderation log. Undefined if it did nothing. */
type EditResult = { action: LogAction; targetId: string } | undefined;

/** Runs `applyEdit` on the current library under a new revision, and returns the edited library. */
export function editLibrary(
  services: Services,
  editor: Editor,
  applyEdit: (db: Database, library: TalkLibrary) => Promise<EditResult>,
): Promise<TalkLibrary> {
  return runTransaction(services, async (transaction) => {
    const { db } = transaction;
    await acquireLock(db, 'talkLibrary');
    const result = await applyEdit(db, await loadLibrary(db));
    if (result) {
      await db.updateTable('talk_revision').set({ revision: randomUUID() }).execute();
      await recordModerationAction(transaction, { ...editor, ...result });
    }
    return loadLibrary(db);
  }).catch(rethrowConstraintError);
}

/** Names the change that `input` makes to `item`, a genre or a topic. */
export function describeUpdate<Item extends { id: string }>(
  item: Item,
  input: Partial<Item>,
): EditResult {
  const changedFields = (Object.keys(input) as (keyof Item)[]).filter(
    (name) => input[name] !== item[name],
  );
  if (changedFields.length === 0) return undefined;
  const isMoveOnly = changedFields.every((name) => name === 'order');
  return { action: isMoveOnly ? 'reorder' : 'edit', targetId: item.id };
}

export async function deleteRow(
  db: Database,
  table: 'talk_genres' | 'talk_topics',
  id: string,
): Promise<EditResult> {
  const row = await db.deleteFrom(table).where('id', '=', id).returning('id').executeTakeFirst();
  return row && { action: 'delete', targetId: row.id };
}
