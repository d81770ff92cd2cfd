import { foldText, normalizeText } from '../text';
import type { Span } from './spans';

const VOICING_MARK = '[\\u3099-\\u309A\\uFF9E-\\uFF9F]';
// One code point, together with a voicing mark that NFKC composes into it.
const CHARACTER = `[^]${VOICING_MARK}?`;
const CHARACTER_PATTERN = new RegExp(CHARACTER, 'gu');
// ASCII, kana and kanji normalize independently of each other, so one call handles a whole run.
const SEGMENT_PATTERN = new RegExp(
  `[ -~、-〜ぁ-ゖァ-ヾ一-鿿！-～]{1,256}(?!${VOICING_MARK})|${CHARACTER}`,
  'gu',
);

// Look-alikes that NFKC leaves unchanged, keyed by their replacement.
const LOOKALIKES = {
  '0': '⓿',
  '1': '❶➀➊⓵',
  '2': '❷➁➋⓶',
  '3': '❸➂➌⓷',
  '4': '❹➃➍⓸',
  '5': '❺➄➎⓹',
  '6': '❻➅➏⓺',
  '7': '❼➆➐⓻',
  '8': '❽➇➑⓼',
  '9': '❾➈➒⓽',
  '-': '‐‒–—―−─━➖',
  〇: '○◯⭕',
  id: '🆔',
  // Cyrillic and Greek letters.
  a: 'аАΑ',
  c: 'сС',
  e: 'еЕΕ',
  i: 'іІιΙ',
  n: 'ИΝ',
  o: 'оОοΟ',
  // The enclosing mark of a keycap emoji.
  '': '\u20E3',
};
const replacementByLookalike = new Map(
  Object.entries(LOOKALIKES).flatMap(([replacement, lookalikes]) =>
    Array.from(lookalikes, (lookalike) => [lookalike, replacement] as const),
  ),
);
const LOOKALIKE_PATTERN = new RegExp([...replacementByLookalike.keys()].join('|'), 'g');

/** Applies `normalizeText` to each character independently and replaces look-alikes. */
export function normalizeForScanning(text: string): string {
  return text
    .replace(SEGMENT_PATTERN, (segment) => normalizeText(segment))
    .replace(LOOKALIKE_PATTERN, (lookalike) => replacementByLookalike.get(lookalike) ?? lookalike);
}

/** Converts ASCII letters to lower case and katakana to hiragana. Indexes do not change. */
export function foldCaseAndKana(normalizedText: string): string {
  return normalizedText.replace(/[A-Zァ-ヶ]+/g, (run) => foldText(run));
}

/** Converts spans of `normalizeForScanning(sourceText)` to spans of `sourceText`. */
export function mapToSourceSpans<T extends Span>(sourceText: string, spans: T[]): T[] {
  // Both arrays are indexed by position in the normalized text.
  const sourceStarts: number[] = [];
  const sourceEnds: number[] = [];
  for (const { 0: character, index } of sourceText.matchAll(CHARACTER_PATTERN)) {
    const normalizedLength = normalizeForScanning(character).length;
    for (let offset = 0; offset < normalizedLength; offset += 1) {
      sourceStarts.push(index);
      sourceEnds.push(index + character.length);
    }
  }
  return spans.map((span) => ({
    ...span,
    start: sourceStarts[span.start] ?? 0,
    end: sourceEnds[span.end - 1] ?? sourceText.length,
  }));
}
