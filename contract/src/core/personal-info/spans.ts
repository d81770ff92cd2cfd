/** A range of UTF-16 indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface MatchedSpan extends Span {
  text: string;
}

/** Returns every match of `pattern`, which must have the global flag. */
export function findMatchedSpans(text: string, pattern: RegExp): MatchedSpan[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
