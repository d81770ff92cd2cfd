import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useAccount, useApp } from '../context';
import { useSaveForm, type SaveForm, type SaveFormOptions } from './use-save-form';
import { UnconfirmedTextError, useThinkTwice } from './use-think-twice';

interface Draft<Values> {
  values: Partial<Values>;
  /** Kept until the draft is sent, so that sending it again after a lost response creates nothing new. */
  idempotencyKey: string;
}

interface DraftFormOptions<Values extends FieldValues, Result> extends Omit<
  SaveFormOptions<Values>,
  'saveValues'
> {
  /** Names the draft's destination, such as `reply.42`. */
  draftKey: string;
  sendValues(values: Values, idempotencyKey: string): Promise<Result>;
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
  const { storage } = useAccount();
  const storageKey = `draft.${options.draftKey}`;
  const [restoredDraft] = useState(() => storage.getItem(storageKey) as Draft<Values> | undefined);
  const [hasDraft, setHasDraft] = useState(restoredDraft !== undefined);
  const isMounted = useRef(false);
  // Not read from storage: a send that an earlier form started may remove the draft that this one shows.
  const idempotencyKey = useRef(restoredDraft?.idempotencyKey);
  const thinkTwice = useThinkTwice(options.schema as AnyObjectSchema, options.defaultValues);
  const { findings, closePrompt } = thinkTwice;

  const storeDraft = useCallback(
    (values: Partial<Values>, newKey?: string): Draft<Values> => {
      idempotencyKey.current = newKey ?? idempotencyKey.current ?? platform.createUuid();
      const draft = { values, idempotencyKey: idempotencyKey.current };
      storage.setItem(storageKey, draft);
      setHasDraft(true);
      return draft;
    },
    [platform, storage, storageKey],
  );

  const saveForm = useSaveForm({
    schema: options.schema,
    defaultValues: { ...options.defaultValues, ...restoredDraft?.values } as DefaultValues<Values>,
    saveValues: sendDraft,
  });
  const { form } = saveForm;

  function discardDraft(): void {
    form.reset(options.defaultValues);
    idempotencyKey.current = undefined;
    storage.setItem(storageKey, undefined);
    setHasDraft(false);
    thinkTwice.resetConfirmations();
  }

  async function sendDraft(values: Values): Promise<void> {
    if (thinkTwice.promptIfNeeded(values)) return;
    try {
      const result = await options.sendValues(values, storeDraft(form.getValues()).idempotencyKey);
      discardDraft();
      if (isMounted.current) options.onSent(result);
    } catch (error) {
      // The earlier text went through under the old key, so the changed text is a new draft.
      if (hasErrorCode(error, 'already_sent')) storeDraft(form.getValues(), platform.createUuid());
      throw error;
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
