import type { ContentKind } from '@atobanashi/contract/core/content';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { findTextConcerns, type TextConcern } from '@atobanashi/contract/features/think-twice';
import type { ContentText } from '../content/rows';
import type { Transaction } from '../database/transaction';
import { enqueueReport } from './review-queue';

// An identifying detail only prompts the author.
const REASON_BY_CONCERN: Partial<Record<TextConcern, ReportReason>> = {
  abuse: 'slander',
  solicitation: 'solicitation',
  sexual: 'sexual',
};

export function findFlagReasons({ title, body }: ContentText): ReportReason[] {
  // Each field is classified by itself, as in the app's prompt.
  const concerns = new Set([title ?? '', body].flatMap(findTextConcerns));
  return [...concerns].flatMap((concern) => REASON_BY_CONCERN[concern] ?? []);
}

/** Queues just-written `content` for review if it seems to break a rule. Other text costs no query. */
export async function flagContent(
  transaction: Transaction,
  content: ContentText & { id: string; kind: ContentKind },
): Promise<void> {
  for (const reason of findFlagReasons(content)) {
    await enqueueReport(transaction, {
      targetType: content.kind,
      targetId: content.id,
      reporterId: null,
      reason,
    });
  }
}
