/** Returns a non-capturing group that matches any of `alternatives`, for use inside a pattern. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}
