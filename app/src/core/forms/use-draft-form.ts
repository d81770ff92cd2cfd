import { ApiError, hasErrorCode } from '@atobanashi/contract/core/errors';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useAccount, useApp } from '../context';
import { rebaseDraft, type Draft } from './draft';
import { EditConflictError } from './edit-conflict-error';
import { useSaveForm, type SaveForm, type SaveFormOptions } from './use-save-form';
import { UnconfirmedTextError, useThinkTwice } from './use-think-twice';

interface DraftFormOptions<Values extends FieldValues, Result> extends Omit<
  SaveFormOptions<Values>,
  'saveValues'
> {
  /** Names the draft's destination, such as `reply.42`. */
  draftKey: string;
  /** Restores every field of a draft, for a new record whose `defaultValues` change over time. */
  isCreating?: boolean;
  /** `baseValues` are the `defaultValues` that the edit started from. */
  sendValues(values: Values, idempotencyKey: string, baseValues: Partial<Values>): Promise<Result>;
  /** Called only if the form is still on screen. */
  onSent(result: Result): void;
}

export interface DraftForm<Values extends FieldValues> extends SaveForm<Values> {
  hasDraft: boolean;
  discardDraft(): void;
}

/** A form whose values are stored on the device with each change, until they are sent or discarded. */
export function useDraftForm<Values extends FieldValues, Result>(
  options: DraftFormOptions<Values, Result>,
): DraftForm<Values> {
  const { platform } = useApp();
  const { storage, queryClient } = useAccount();
  const schema = options.schema as AnyObjectSchema;
  const storageKey = `draft.${options.draftKey}`;
  const [restoredDraft] = useState(() => storage.getItem(storageKey) as Draft | undefined);
  const [initialState] = useState(() =>
    rebaseDraft(
      options.isCreating ? { values: restoredDraft?.values ?? {} } : restoredDraft,
      options.defaultValues,
    ),
  );
  const baseValues = useRef(initialState.baseValues);
  const [hasDraft, setHasDraft] = useState(restoredDraft !== undefined);
  const isMounted = useRef(false);
  // Not read from storage: a send that an earlier form started may remove the draft that this one shows.
  const idempotencyKey = useRef(restoredDraft?.idempotencyKey);
  const thinkTwice = useThinkTwice(schema, options.defaultValues);
  const { findings, closePrompt } = thinkTwice;

  const storeDraft = useCallback(
    (values: Partial<Values>, newKey?: string): Draft => {
      idempotencyKey.current = newKey ?? idempotencyKey.current ?? platform.createUuid();
      const draft = {
        values,
        baseValues: baseValues.current,
        idempotencyKey: idempotencyKey.current,
      };
      storage.setItem(storageKey, draft);
      setHasDraft(true);
      return draft;
    },
    [platform, storage, storageKey],
  );

  const saveForm = useSaveForm({
    schema: options.schema,
    defaultValues: initialState.values as DefaultValues<Values>,
    saveValues: sendDraft,
  });
  const { form } = saveForm;

  function discardDraft(): void {
    form.reset(options.defaultValues);
    saveForm.clearSaveError();
    baseValues.current = options.defaultValues;
    idempotencyKey.current = undefined;
    storage.setItem(storageKey, undefined);
    setHasDraft(false);
    thinkTwice.resetConfirmations();
  }

  async function sendDraft(values: Values): Promise<void> {
    if (thinkTwice.promptIfNeeded(values)) return;
    try {
      const draft = storeDraft(form.getValues());
      const result = await options.sendValues(
        values,
        draft.idempotencyKey,
        baseValues.current as Partial<Values>,
      );
      discardDraft();
      if (isMounted.current) options.onSent(result);
    } catch (error) {
      // The earlier text went through under the old key, so the changed text is a new draft.
      if (hasErrorCode(error, 'already_sent')) storeDraft(form.getValues(), platform.createUuid());
      if (!(error instanceof ApiError && error.savedValues)) throw error;
      // The member now learns of the other edit, so the next save may replace it.
      baseValues.current = { ...baseValues.current, ...error.savedValues };
      // Refreshes `defaultValues`, so that discarding the draft shows the other edit.
      void queryClient.invalidateQueries();
      throw new EditConflictError(schema, error.savedValues);
    }
  }

  function sendAnyway(): void {
    thinkTwice.confirmFindings();
    void saveForm.submitForm();
  }

  function editText(): void {
    closePrompt();
    form.setFocus(findings[0]?.fieldName as Path<Values>);
  }

  useEffect(() => {
    isMounted.current = true;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // A reset has no field name, and must not store a draft again.
        if (!name) return;
        storeDraft({ ...values });
        closePrompt();
      },
    });
    return () => {
      isMounted.current = false;
      unsubscribe();
    };
  }, [form, storeDraft, closePrompt]);

  const concerns = [...new Set(findings.map((finding) => finding.concern))];
  const saveError =
    concerns.length > 0
      ? new UnconfirmedTextError(concerns, sendAnyway, editText)
      : saveForm.saveError;
  return { ...saveForm, saveError, hasDraft, discardDraft };
}
