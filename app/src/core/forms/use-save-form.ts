import { ApiError } from '@atobanashi/contract/core/errors';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { Platform } from 'react-native';
import type { AnyObjectSchema, ISchema } from 'yup';

export interface SaveFormOptions<Values extends FieldValues> {
  /** The contract's schema, so that the form and the server apply the same rules. */
  schema: ISchema<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  saveValues(values: Values): Promise<void>;
}

export interface SaveForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm(): Promise<void>;
  isSaving: boolean;
  /** A failure that belongs to no field. The form keeps its values. */
  saveError: unknown;
  clearSaveError(): void;
}

export function useSaveForm<Values extends FieldValues>({
  schema,
  defaultValues,
  saveValues,
}: SaveFormOptions<Values>): SaveForm<Values> {
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values>,
    defaultValues,
    // On a phone, the focus would open the keyboard over the errors.
    shouldFocusError: Platform.OS === 'web',
  });

  function showError(error: unknown): void {
    const fields = error instanceof ApiError ? error.fields : undefined;
    const fieldErrors = Object.entries(fields ?? {}).filter(([name]) => name in form.getValues());
    for (const [name, type] of fieldErrors) form.setError(name as Path<Values>, { type });
    if (fieldErrors.length === 0) setSaveError(error);
  }

  function clearSaveError(): void {
    setSaveError(undefined);
  }

  function submitForm(): Promise<void> {
    clearSaveError();
    return form.handleSubmit((values) => saveValues(values).catch(showError))();
  }

  return { form, submitForm, isSaving: form.formState.isSubmitting, saveError, clearSaveError };
}
