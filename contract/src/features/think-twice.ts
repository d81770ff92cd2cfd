import { normalizeText } from '../core/text';
import { containsAbuse } from './think-twice/abuse';
import { containsIdentifyingDetail } from './think-twice/identifying';
import { containsSexualContent } from './think-twice/sexual';
import { containsSolicitation } from './think-twice/solicitation';

export const TEXT_CONCERNS = ['abuse', 'solicitation', 'sexual', 'identifying'] as const;
export type TextConcern = (typeof TEXT_CONCERNS)[number];

const DETECTORS: Record<TextConcern, (normalizedText: string) => boolean> = {
  abuse: containsAbuse,
  solicitation: containsSolicitation,
  sexual: containsSexualContent,
  identifying: containsIdentifyingDetail,
};

/** Returns the reasons to reconsider `text`, in the order of `TEXT_CONCERNS`. Runs in linear time. */
export function findTextConcerns(text: string): TextConcern[] {
  // Not `foldText`: the script distinguishes ブス from つぶす, and the case distinguishes names.
  const normalizedText = normalizeText(text).replaceAll('’', "'");
  return TEXT_CONCERNS.filter((concern) => DETECTORS[concern](normalizedText));
}
