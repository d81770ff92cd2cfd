import type { FieldValueMap } from '@atobanashi/contract/core/patch';
import { compareStructural } from 'mobx';

export interface Draft {
  values: FieldValueMap;
  /** The saved values that the edit started from. Absent in a draft of an earlier release. */
  baseValues?: FieldValueMap;
  /** Kept until the draft is sent, so that sending it again after a lost response creates nothing new. */
  idempotencyKey: string;
}

/** Applies only the edited fields of `draft` to `savedValues`, which may be newer than the draft. */
export function rebaseDraft(
  draft: Omit<Draft, 'idempotencyKey'> | undefined,
  savedValues: FieldValueMap,
): Required<Pick<Draft, 'values' | 'baseValues'>> {
  const values = { ...savedValues };
  const baseValues = { ...savedValues };
  const draftBaseValues = draft?.baseValues ?? savedValues;
  for (const [name, value] of Object.entries(draft?.values ?? {})) {
    if (
      compareStructural(value, draftBaseValues[name]) ||
      compareStructural(value, savedValues[name])
    )
      continue;
    values[name] = value;
    baseValues[name] = draftBaseValues[name];
  }
  return { values, baseValues };
}
