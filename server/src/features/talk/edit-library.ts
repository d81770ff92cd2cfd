import { randomUUID } from 'node:crypto';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { TalkLibrary } from '@atobanashi/contract/features/talk';
import { isConstraintViolation } from '../../core/database/database';
import { runTransaction, type Transaction } from '../../core/database/transaction';
import { createNotFoundError } from '../../core/http/errors';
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
      fields: { text: 'already_exists' },
    });
  }
  throw error;
}

/** Runs `applyEdit` on the current library under a new revision, and returns the edited library. */
export function editLibrary(
  services: Services,
  applyEdit: (transaction: Transaction, library: TalkLibrary) => Promise<void>,
): Promise<TalkLibrary> {
  return runTransaction(services, async (transaction) => {
    const { db } = transaction;
    // The row lock of this update serialises concurrent edits.
    await db.updateTable('talk_revision').set({ revision: randomUUID() }).execute();
    await applyEdit(transaction, await loadLibrary(db));
    return loadLibrary(db);
  }).catch(rethrowConstraintError);
}
