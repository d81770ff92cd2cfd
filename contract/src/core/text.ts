import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Code points that draw nothing on their own: format and bidirectional controls, and blank fillers.
const STANDALONE_INVISIBLE =
  '\\u00AD\\u061C\\u115F\\u1160\\u180E\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u206F\\u2800\\u3164\\uFEFF\\uFFA0' +
  '\\u0001-\\u0008\\u000E-\\u001F\\u007F-\\u009F';
// Variation selectors and tags modify the preceding character, so trimming must keep them.
const MODIFIER_INVISIBLE =
  '\\u034F\\u17B4-\\u17B5\\u180B-\\u180D\\uFE00-\\uFE0F\\u{E0000}-\\u{E01EF}';

const INVISIBLE_PATTERN = new RegExp(`[${MODIFIER_INVISIBLE}]|[${STANDALONE_INVISIBLE}]`, 'gu');
const VISIBLE = `(?![${MODIFIER_INVISIBLE}])[^\\s${STANDALONE_INVISIBLE}]`;
// Matches the part to keep, because a pattern anchored at the end backtracks quadratically.
const TRIMMED_PATTERN = new RegExp(`${VISIBLE}(?:[^]*${VISIBLE})?[${MODIFIER_INVISIBLE}]*`, 'u');
// Normalization sorts consecutive combining marks in quadratic time. 30 is the limit of Unicode's
// stream-safe text format.
const EXCESS_MARKS_PATTERN = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;
const KATAKANA_PATTERN = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const EXCERPT_LENGTH = 140;

function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Removes whitespace and invisible characters from both ends. Returns '' if nothing is visible. */
export function trimText(text: string): string {
  return TRIMMED_PATTERN.exec(text)?.[0] ?? '';
}

/** Counts the visible grapheme clusters of `text` after trimming. */
export function countCharacters(text: string): number {
  let characterCount = 0;
  for (const grapheme of splitGraphemes(trimText(text))) {
    if (removeInvisibleCharacters(grapheme) !== '') characterCount += 1;
  }
  return characterCount;
}

/** Returns the first `characterCount` grapheme clusters of `text`. */
export function takeCharacters(text: string, characterCount: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === characterCount) break;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** Returns the start of `text` on one line, with an ellipsis if it was truncated. */
export function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const excerpt = takeCharacters(line, EXCERPT_LENGTH);
  return excerpt === line ? line : `${excerpt}…`;
}

/** Returns `text` in NFKC, without invisible characters. Case and kana are unchanged. */
export function normalizeText(text: string): string {
  return removeInvisibleCharacters(text).replace(EXCESS_MARKS_PATTERN, '$1').normalize('NFKC');
}

/** Returns the key for comparison and search: NFKC, lower case, hiragana, no invisible characters. */
export function foldText(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Returns the key for comparing names, in which spacing is not significant either. */
export function foldName(name: string): string {
  return foldText(name).replace(/\s/g, '');
}
