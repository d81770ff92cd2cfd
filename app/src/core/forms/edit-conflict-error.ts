import { listTextFields } from '@atobanashi/contract/core/fields';
import type { FieldValueMap } from '@atobanashi/contract/core/patch';
import type { AnyObjectSchema } from 'yup';

/** A form's `saveError` after someone else has saved other values in the fields that it changes. */
export class EditConflictError extends Error {
  /** The saved values that can be quoted: text, but no id, code or coordinate. */
  readonly savedTexts: string[];

  constructor(schema: AnyObjectSchema, savedValues: FieldValueMap) {
    super(`Another edit has changed ${Object.keys(savedValues).join(', ')}`);
    this.savedTexts = listTextFields(schema, 'isText')
      .filter((name) => savedValues[name])
      .map((name) => String(savedValues[name]));
  }
}
