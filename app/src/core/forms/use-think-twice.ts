import { listTextFields } from '@atobanashi/contract/core/fields';
import { findTextConcerns, type TextConcern } from '@atobanashi/contract/features/think-twice';
import { useCallback, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

interface Finding {
  fieldName: string;
  concern: TextConcern;
}

/** A form's `saveError` while its text awaits the member's confirmation. `SaveError` shows the prompt. */
export class UnconfirmedTextError extends Error {
  constructor(
    readonly concerns: TextConcern[],
    readonly sendAnyway: () => void,
    readonly editText: () => void,
  ) {
    super(`The text needs confirmation: ${concerns.join(', ')}`);
  }
}

interface ThinkTwice {
  /** Empty unless the prompt is shown. */
  findings: Finding[];
  /** Shows the prompt and returns true if `values` raise a concern that is not confirmed yet. */
  promptIfNeeded(values: FieldValues): boolean;
  closePrompt(): void;
  confirmFindings(): void;
  resetConfirmations(): void;
}

const NO_FINDINGS: Finding[] = [];

/** Classifies the fields of `schema` that other members will see, where they differ from `defaultValues`. */
export function useThinkTwice(schema: AnyObjectSchema, defaultValues: FieldValues): ThinkTwice {
  const [findings, setFindings] = useState(NO_FINDINGS);
  const confirmedConcerns = useRef(new Set<TextConcern>());

  function promptIfNeeded(values: FieldValues): boolean {
    const newFindings = listTextFields(schema, 'isPublicText')
      .filter((fieldName) => values[fieldName] !== defaultValues[fieldName])
      .flatMap((fieldName) =>
        findTextConcerns(values[fieldName] ?? '').map((concern) => ({ fieldName, concern })),
      )
      .filter(({ concern }) => !confirmedConcerns.current.has(concern));
    setFindings(newFindings);
    return newFindings.length > 0;
  }

  return {
    findings,
    promptIfNeeded,
    closePrompt: useCallback(() => setFindings(NO_FINDINGS), []),
    confirmFindings: () =>
      findings.forEach(({ concern }) => confirmedConcerns.current.add(concern)),
    resetConfirmations: () => confirmedConcerns.current.clear(),
  };
}
