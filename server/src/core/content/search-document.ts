import type { ContentKind } from '@atobanashi/contract/core/content';
import { foldText } from '@atobanashi/contract/core/text';
import type { Transaction } from '../database/transaction';
import type { ContentText } from './rows';

const SEARCHABLE_KINDS: readonly ContentKind[] = ['experience', 'question'];

/** Indexes the text of a new or edited post. A trigger deletes the document with its post. */
export async function writeSearchDocument(
  { db }: Transaction,
  { id, kind, title, body }: ContentText & { id: string; kind: ContentKind },
): Promise<void> {
  if (!SEARCHABLE_KINDS.includes(kind)) return;
  // A term holds no whitespace, so it cannot match across the line break.
  const columns = { folded_text: foldText(title ? `${title}\n${body}` : body) };
  await db
    .insertInto('search_documents')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
