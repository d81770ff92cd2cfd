import { string, type AnyObjectSchema, type StringSchema } from 'yup';
import type { FieldErrorCode } from './errors';
import { findPersonalInfo } from './personal-info';
import { countCharacters, trimText } from './text';

export const LOCALES = ['ja', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** Inclusive bounds in visible characters, as `countCharacters` counts them. */
export interface TextLimit {
  min: number;
  max: number;
  isMultiline?: boolean;
}

// The longest emoji takes 35 bytes. The cap stops unbounded stacks of combining marks.
const MAX_BYTES_PER_CHARACTER = 40;
const LINE_BREAK_PATTERN = /[\n\v\f\r\u2028\u2029]+/g;
const textEncoder = new TextEncoder();

/** Replaces each run of line breaks with a space. */
export function joinLines(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}

function findLengthError(text: string, limit: TextLimit): FieldErrorCode | undefined {
  if (textEncoder.encode(text).length > limit.max * MAX_BYTES_PER_CHARACTER) return 'too_long';
  const characterCount = countCharacters(text);
  if (characterCount < limit.min) return 'too_short';
  if (characterCount > limit.max) return 'too_long';
  return undefined;
}

function findPublicTextError(text: string, limit: TextLimit): FieldErrorCode | undefined {
  return (
    findLengthError(text, limit) ??
    (findPersonalInfo(text).length > 0 ? 'personal_info' : undefined)
  );
}

function defineText(
  limit: TextLimit,
  findError: (text: string, limit: TextLimit) => FieldErrorCode | undefined,
): StringSchema {
  return string()
    .meta({ description: `${limit.min} to ${limit.max} visible characters`, isText: true })
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value;
      return trimText(limit.isMultiline ? value : joinLines(value));
    })
    .test('text', (value, context) => {
      const code = typeof value === 'string' ? findError(value, limit) : undefined;
      return code === undefined || context.createError({ type: code, message: code });
    });
}

/** Text that other members see, so the personal-info filter applies. */
export function definePublicText(limit: TextLimit): StringSchema {
  return defineText(limit, findPublicTextError).meta({ isPublicText: true });
}

/** Returns the names of the text fields of `schema`. `isPublicText` omits the unfiltered ones. */
export function listTextFields(schema: AnyObjectSchema, flag: 'isText' | 'isPublicText'): string[] {
  return Object.entries(schema.describe().fields)
    .filter(([, field]) => 'meta' in field && field.meta?.[flag])
    .map(([name]) => name);
}

/** Text that is exempt from the personal-info filter. */
export function defineUnfilteredText(limit: TextLimit): StringSchema {
  return defineText(limit, findLengthError);
}

/** A positive PostgreSQL bigint in decimal. */
export const serialIdSchema = string().matches(/^[1-9]\d{0,17}$/);
export const uuidSchema = string().matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const timestampSchema = string().meta({ description: 'ISO 8601 timestamp in UTC' });
