import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ValidationError } from 'yup';
import { authEndpoints, emailFormSchema, normalizeCode } from '../src/features/auth';
import { PROPERTY_OPTIONS } from './property-options';
import { blankText, createTypedVariants } from './text-arbitraries';

describe('e-mail address', () => {
  test('ignores case, width and padding', () => {
    const address = 'hana.k+date@example.co.jp';
    fc.assert(
      fc.property(createTypedVariants(address), blankText, (typedAddress, padding) => {
        const input = { email: padding + typedAddress + padding };
        expect(emailFormSchema.validateSync(input)).toEqual({ email: address });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('converts the hyphen and period of a Japanese keyboard', () => {
    expect(emailFormSchema.validateSync({ email: 'hanaーk＠example。jp' })).toEqual({
      email: 'hana-k@example.jp',
    });
  });

  test.each(['hana..k@example.ne.jp', 'hana.@example.ne.jp'])(
    'accepts the carrier form %s',
    (email) => {
      expect(emailFormSchema.validateSync({ email })).toEqual({ email });
    },
  );

  test.each([
    '',
    'hana',
    'hana@example',
    'はな@example.jp',
    'a@example.jp,b@example.jp',
    'a@example.jp\r\nBcc: b@example.jp',
    null,
    {},
  ])('rejects %j', (email) => {
    expect(() => emailFormSchema.validateSync({ email })).toThrow(ValidationError);
  });
});

describe('one-time code', () => {
  test.each(['１２３４５６', ' 123 456\n', '123-456', '１２３ー４５６'])(
    'normalizes %j',
    (code) => {
      expect(normalizeCode(code)).toBe('123456');
    },
  );

  test('keeps leading zeros in any width', () => {
    fc.assert(
      fc.property(createTypedVariants('001234'), (code) => {
        expect(normalizeCode(code)).toBe('001234');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([' ', null, {}])('rejects %j', (code) => {
    const input = { email: 'hana@example.jp', code };
    expect(() => authEndpoints.verifyCode.input.validateSync(input)).toThrow(ValidationError);
  });
});
