import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { definePublicText, defineUnfilteredText, serialIdSchema } from '../src/core/fields';
import { PROPERTY_OPTIONS } from './property-options';
import { blankText, visibleCharacter } from './text-arbitraries';

const LIMIT = { min: 2, max: 20 };

describe('definePublicText', () => {
  const schema = definePublicText(LIMIT);

  test('returns the text as typed, trimmed', () => {
    expect(schema.validateSync(' ﾃﾞｰﾄ　Ｎｏ１\n')).toBe('ﾃﾞｰﾄ　Ｎｏ１');
  });

  test('replaces line breaks in a single-line field', () => {
    expect(schema.validateSync('one\r\ntwo')).toBe('one two');
  });

  test('keeps line breaks in a multiline field', () => {
    const multilineSchema = definePublicText({ ...LIMIT, isMultiline: true });
    expect(multilineSchema.validateSync('one\ntwo')).toBe('one\ntwo');
  });

  test.each([
    ['one character and invisible padding', 'a\u200B\u3164', 'too_short'],
    ['21 characters', 'あ'.repeat(21), 'too_long'],
    ['combining marks past the byte cap', `ab${'\u0301'.repeat(400)}`, 'too_long'],
    ['a phone number', '090-1234-5678', 'personal_info'],
    ['an object', { text: 'hello' }, 'typeError'],
  ])('rejects %s', async (_description, value, expectedType) => {
    await expect(schema.validate(value)).rejects.toMatchObject({ type: expectedType });
  });
});

describe('defineUnfilteredText', () => {
  const schema = defineUnfilteredText(LIMIT);

  test('accepts a phone number', () => {
    expect(schema.isValidSync('090-1234-5678')).toBe(true);
  });

  test('accepts text exactly when its visible length is within the limit', () => {
    fc.assert(
      fc.property(visibleCharacter, fc.nat(25), blankText, (character, count, padding) => {
        const isWithinLimit = count >= LIMIT.min && count <= LIMIT.max;
        expect(schema.isValidSync(character.repeat(count) + padding)).toBe(isWithinLimit);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('serialIdSchema', () => {
  test.each(['1', '9'.repeat(18)])('accepts %s', (id) => {
    expect(serialIdSchema.isValidSync(id)).toBe(true);
  });

  test.each(['', '0', '-1', '01', '1.5', '9'.repeat(19)])('rejects %j', (id) => {
    expect(serialIdSchema.isValidSync(id)).toBe(false);
  });
});
