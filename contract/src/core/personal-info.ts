export type PersonalInfoKind = 'phone' | 'email' | 'url' | 'messagingId';

export interface PersonalInfoMatch {
  kind: PersonalInfoKind;
  /** The matched substring, exactly as typed. */
  text: string;
}

const PATTERNS: [PersonalInfoKind, RegExp][] = [
  ['phone', /\b0\d{1,3}-?\d{3,4}-?\d{4}\b/g],
  ['email', /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[a-z]{2,10}){1,3}/gi],
  ['url', /https?:\/\/[!-~]+/gi],
  ['messagingId', /\bid ?[:：は] ?[\w.-]{4,30}/gi],
];

export function findPersonalInfo(text: string): PersonalInfoMatch[] {
  return PATTERNS.flatMap(([kind, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => ({ kind, text: match[0] })),
  );
}
