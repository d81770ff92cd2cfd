import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useAccount, useApp } from '../context';
import { useSaveForm, type SaveForm, type SaveFormOptions } from './use-save-form';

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

  const storeDraft = useCallback(
    (values: Partial<Values>, newKey?: string): Draft<Values> => {
      const previous = storage.getItem(storageKey) as Draft<Values> | undefined;
      const draft = {
        values,
        idempotencyKey: newKey ?? previous?.idempotencyKey ?? platform.createUuid(),
      };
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
    storage.setItem(storageKey, undefined);
    setHasDraft(false);
  }

  async function sendDraft(values: Values): Promise<void> {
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

  useEffect(() => {
    isMounted.current = true;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      // A reset has no field name, and must not store a draft again.
      callback: ({ name, values }) => void (name && storeDraft({ ...values })),
    });
    return () => {
      isMounted.current = false;
      unsubscribe();
    };
  }, [form, storeDraft]);

  return { ...saveForm, hasDraft, discardDraft };
}
