import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  countCharacters,
  createExcerpt,
  foldName,
  foldText,
  normalizeText,
  takeCharacters,
  trimText,
} from '../src/core/text';
import { PROPERTY_OPTIONS } from './property-options';
import { blankText, createTypedVariants, mixedText, visibleCharacter } from './text-arbitraries';

describe('trimText', () => {
  test('keeps inner whitespace', () => {
    expect(trimText('\u3000初デート\n\n楽しかった \n')).toBe('初デート\n\n楽しかった');
  });

  test('keeps the variation selector of a final emoji', () => {
    expect(trimText('好き❤\uFE0F ')).toBe('好き❤\uFE0F');
  });

  test('removes variation selectors that modify nothing', () => {
    expect(trimText('\uFE0F  a  \uFE0F')).toBe('a');
  });

  test('removes any blank padding', () => {
    const visibleText = fc.string({ unit: visibleCharacter });
    fc.assert(
      fc.property(blankText, visibleText, blankText, (prefix, text, suffix) => {
        expect(trimText(prefix + text + suffix)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        expect(trimText(trimText(text))).toBe(trimText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countCharacters', () => {
  test.each([
    ['an inner space', 'a b', 3],
    ['a CRLF line break once', 'a\r\nb', 3],
    ['no inner zero-width space', 'a\u200B\u200Bb', 2],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });

  test('counts each grapheme cluster once', () => {
    fc.assert(
      fc.property(fc.array(visibleCharacter), (characters) => {
        expect(countCharacters(characters.join(''))).toBe(characters.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns 0 for blank text', () => {
    fc.assert(
      fc.property(blankText, (text) => {
        expect(countCharacters(text)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('takeCharacters', () => {
  test('never splits a grapheme cluster', () => {
    fc.assert(
      fc.property(fc.array(visibleCharacter), fc.nat(12), (characters, count) => {
        expect(takeCharacters(characters.join(''), count)).toBe(
          characters.slice(0, count).join(''),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createExcerpt', () => {
  test('joins lines with one space', () => {
    expect(createExcerpt('一行目\n\n二行目')).toBe('一行目 二行目');
  });

  test('keeps 140 characters unchanged', () => {
    expect(createExcerpt('👍🏽'.repeat(140))).toBe('👍🏽'.repeat(140));
  });

  test('truncates 141 characters with an ellipsis', () => {
    expect(createExcerpt('👍🏽'.repeat(141))).toBe(`${'👍🏽'.repeat(140)}…`);
  });
});

describe('normalizeText', () => {
  test('normalizes width and keeps case and script', () => {
    expect(normalizeText('Ｄａｔｅ\u200Bﾃﾞｰﾄ')).toBe('Dateデート');
  });

  test('keeps at most 30 consecutive combining marks', () => {
    expect(normalizeText(`x${'\u0316'.repeat(500)}`)).toBe(`x${'\u0316'.repeat(30)}`);
  });
});

describe('foldText', () => {
  test.each(['デート', 'ﾃﾞｰﾄ', 'テ\u3099ート', 'で\u200Bーと'])('folds %j to hiragana', (text) => {
    expect(foldText(text)).toBe('でーと');
  });

  test('ignores case, width and invisible characters', () => {
    fc.assert(
      fc.property(createTypedVariants('cafe date 2'), (text) => {
        expect(foldText(text)).toBe('cafe date 2');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(mixedText, (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('foldName', () => {
  test('ignores spacing', () => {
    expect(foldName('ハナ\u3000コ ')).toBe('はなこ');
  });
});
