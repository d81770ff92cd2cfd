import { object, type AnyObject, type ObjectSchema, type Schema } from 'yup';
import { ApiError } from './errors';

/** The names and values of a record's fields. */
export type FieldValueMap = Record<string, unknown>;

type Patch<Values> = Partial<Values> & { expected: Partial<Values> };

/** Declares the `expected` field of a PATCH. `fields` has no rules, since it describes saved values. */
export function defineExpectedValues(
  fields: Record<string, Schema>,
): ObjectSchema<FieldValueMap | undefined, AnyObject, undefined, 'd'> {
  return object(fields)
    .meta({ description: 'The values that the client loaded, for the fields that it changes' })
    .default(undefined)
    .optional();
}

/** Returns the fields of `values` that differ from `baseValues`, and their base values as `expected`. */
export function createPatch<Values extends FieldValueMap>(
  baseValues: Partial<Values>,
  values: Values,
): Patch<Values> {
  const changedNames = Object.keys(values).filter((name) => values[name] !== baseValues[name]);
  const pickChangedFields = (source: FieldValueMap): Partial<Values> =>
    Object.fromEntries(changedNames.map((name) => [name, source[name]])) as Partial<Values>;
  return { ...pickChangedFields(values), expected: pickChangedFields(baseValues) };
}

/**
 * Throws `edit_conflict` if a field of `saved` has neither its `expected` value nor its value in
 * `changes`. The second case lets a retry succeed. The caller must hold the record's lock.
 */
export function assertNoEditConflict(
  saved: FieldValueMap,
  changes: FieldValueMap,
  expected: FieldValueMap = {},
): void {
  const conflictingNames = Object.keys(expected).filter(
    (name) => saved[name] !== expected[name] && saved[name] !== changes[name],
  );
  if (conflictingNames.length === 0) return;
  throw new ApiError('edit_conflict', `Another edit has changed ${conflictingNames.join(', ')}`, {
    savedValues: Object.fromEntries(conflictingNames.map((name) => [name, saved[name]])),
  });
}
