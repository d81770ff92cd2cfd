import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from '../src/core/text';
import { createSnippet, splitByMatches, splitSearchTerms } from '../src/features/search/matches';
import { PROPERTY_OPTIONS } from './property-options';
import { mixedText, visibleCharacter } from './text-arbitraries';

const FILLER = 'ぬ'.repeat(200);

function markMatches(text: string, query: string) {
  return splitByMatches(text, splitSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('splits a query at any whitespace into distinct folded terms', () => {
  expect(splitSearchTerms(' カフェ\u3000ＬＩＮＥ かふぇ ')).toEqual(['かふぇ', 'line']);
});

test.each([
  ['初デートでした', 'でーと', '初[デート]でした'],
  ['初ﾃﾞｰﾄでした', 'デート', '初[ﾃﾞｰﾄ]でした'],
  ['㈱…ＣＡＦＥへ', 'cafe', '㈱…[ＣＡＦＥ]へ'],
  ['👨‍👩‍👧‍👦渋\u200B谷で', '渋谷', '👨‍👩‍👧‍👦[渋\u200B谷]で'],
  ['猫と犬と猫', '猫 犬', '[猫]と[犬]と[猫]'],
  ['東京都内', '東京 京都', '[東京都]内'],
])('marks the typed form of a match in %s', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test('the segments of any text concatenate to that text', () => {
  fc.assert(
    fc.property(mixedText, visibleCharacter, (text, query) => {
      const segments = splitByMatches(text, splitSearchTerms(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a snippet contains a word that occurs anywhere in the text', () => {
  fc.assert(
    fc.property(mixedText, visibleCharacter, mixedText, (before, word, after) => {
      const text = `${FILLER}${before}、${word}、${after}${FILLER}`;
      expect(foldText(createSnippet(text, splitSearchTerms(word)))).toContain(foldText(word));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a snippet has one part for each of two distant terms', () => {
  expect(createSnippet(`${FILLER}猫${FILLER}犬${FILLER}`, ['犬', '猫'])).toMatch(
    /^…ぬ+猫ぬ+…ぬ+犬ぬ+…$/,
  );
});

test('the snippet of a short text is the whole text on one line', () => {
  expect(createSnippet('駅前で待ち合わせをしてから\n向かったのは水族館', ['水族館'])).toBe(
    '駅前で待ち合わせをしてから 向かったのは水族館',
  );
});

test('the snippet of a text without a match is its start', () => {
  expect(createSnippet(`最初${FILLER}`, ['猫'])).toMatch(/^最初ぬ+…$/);
});
