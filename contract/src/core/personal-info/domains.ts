import { joinAlternatives } from '../patterns';

export const DOMAIN_LABEL = '[a-z0-9][a-z0-9-]{0,62}';

/** Top-level domains that are recognisable even after a disguised dot. */
export const MAJOR_TLD = '(?:com|net|org|jp|xyz|biz|info)(?![a-z])';
export const KANA_TLD = '(?:こむ|ねっと|じぇ[ーい]ぴー|おるぐ)';

/** Returns a pattern source that matches `source` in brackets of any kind, as in "[at]". */
export function wrapInBrackets(source: string): string {
  return `[(\\[{<【「《] ?(?:${source}) ?[)\\]}>】」》]`;
}

export const SPELLED_DOT = joinAlternatives(
  ` ?${wrapInBrackets('dot|どっと|てん|\\.')} ?`,
  ' dot ',
  ' ?(?:どっと|てん|点|ぴりおど) ?',
);
export const ANY_DOT = joinAlternatives(SPELLED_DOT, ' ?[.。・,、★☆●] ?');

// Well-known services whose name is a domain. Naming one shares no contact detail.
const BRAND_DOMAIN_PATTERN =
  /(?:^| at )(?:(?:match|booking|hotels|trip|dmm|kakaku|ikyu|amazon)\.com|amazon\.co\.jp)$/;

export function isBrandDomain(foldedText: string): boolean {
  return BRAND_DOMAIN_PATTERN.test(foldedText);
}
