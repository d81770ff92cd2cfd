import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldText } from '../../core/text';

const SNIPPET_LENGTH = 60;
const MIN_CONTEXT_LENGTH = 12;

/** A range of grapheme indexes. `end` is exclusive. */
interface Range {
  start: number;
  end: number;
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the distinct, folded words of `query`. A post must contain all of them. */
export function splitSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}

// Folding dominates the cost of a snippet. Caching single code units alone bounds the map's size.
const foldedTextByCodeUnit = new Map<string, string>();

function foldGrapheme(grapheme: string): string {
  const foldedText = foldedTextByCodeUnit.get(grapheme) ?? foldText(grapheme);
  if (grapheme.length === 1) foldedTextByCodeUnit.set(grapheme, foldedText);
  return foldedText;
}

/** Returns the ranges of each term's matches. Folding may change lengths, as from ﾃﾞ to で. */
function findMatchesByTerm(graphemes: string[], terms: string[]): Range[][] {
  const foldedGraphemes = graphemes.map(foldGrapheme);
  const foldedText = foldedGraphemes.join('');
  const graphemeIndexByOffset: number[] = [];
  foldedGraphemes.forEach(({ length }, index) => {
    for (let count = 0; count < length; count += 1) graphemeIndexByOffset.push(index);
  });

  return terms.map((term) => {
    const ranges: Range[] = [];
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const start = graphemeIndexByOffset[offset] ?? 0;
      const last = graphemeIndexByOffset[offset + term.length - 1] ?? start;
      ranges.push({ start, end: last + 1 });
      offset = foldedText.indexOf(term, offset + term.length);
    }
    return ranges;
  });
}

/** Sorts `ranges`, and joins those that overlap or touch. */
function mergeRanges(ranges: Range[]): Range[] {
  const merged: Range[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** Splits `text`, as typed, into the segments that match one of the folded `terms` and the rest. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const graphemes = [...splitGraphemes(text)];
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end } of mergeRanges(findMatchesByTerm(graphemes, terms).flat())) {
    segments.push({ text: graphemes.slice(index, start).join(''), isMatch: false });
    segments.push({ text: graphemes.slice(start, end).join(''), isMatch: true });
    index = end;
  }
  segments.push({ text: graphemes.slice(index).join(''), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns, on one line, the text around the first match of each term, or else the start of `text`. */
export function createSnippet(text: string, terms: string[]): string {
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  const firstMatches = findMatchesByTerm(graphemes, terms).flatMap((ranges) => ranges.slice(0, 1));
  const anchors = firstMatches.length > 0 ? firstMatches : [{ start: 0, end: 0 }];
  const windowLength = Math.floor(SNIPPET_LENGTH / anchors.length);
  const windows = mergeRanges(
    anchors.map((anchor) => {
      const latestStart = Math.min(
        anchor.start - MIN_CONTEXT_LENGTH,
        graphemes.length - windowLength,
      );
      const start = Math.max(0, latestStart);
      return { start, end: Math.max(start + windowLength, anchor.end + MIN_CONTEXT_LENGTH) };
    }),
  );
  const parts = windows.map(
    ({ start, end }) => (start > 0 ? '…' : '') + graphemes.slice(start, end).join(''),
  );
  const isTruncated = windows.every(({ end }) => end < graphemes.length);
  return parts.join('') + (isTruncated ? '…' : '');
}
