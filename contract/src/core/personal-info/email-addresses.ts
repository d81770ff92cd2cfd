import { joinAlternatives } from '../patterns';
import {
  ANY_DOT,
  DOMAIN_LABEL,
  isBrandDomain,
  KANA_TLD,
  MAJOR_TLD,
  SPELLED_DOT,
  wrapInBrackets,
} from './domains';
import { findMatchedSpans, type Span } from './spans';

const LOCAL_PART = '(?<![a-z0-9])[a-z0-9][\\w.+-]{0,63}';
const AT_SIGN = joinAlternatives(
  '@',
  wrapInBrackets('at|a|@|あっと(?:まーく)?'),
  'あっと(?:まーく)?',
);
// Also covers "taro★example.com (replace ★ with @)", with any one symbol or emoji.
const AT_SIGN_OR_SYMBOL = joinAlternatives(
  AT_SIGN,
  '[_-]at[_-]|[#*※〇■-◿☀-➿]|[\\uD83C-\\uD83E][\\uDC00-\\uDFFF]',
);

const MAIL_SERVICE = joinAlternatives(
  '(?:g-?mail|icloud|hotmail|ezweb|protonmail|ymail)(?![a-z])',
  '(?:g|じー)めーる|あいくらうど|ほっとめーる|やふーめーる',
);
// These are also employers and shops, so they count only after an at sign.
const MAIL_COMPANY =
  '(?:yahoo|outlook|docomo|softbank|やふー|どこも|そふとばんく)(?!どーむ|しょっぷ)';
const PROVIDER = joinAlternatives(MAIL_SERVICE, MAIL_COMPANY);
const DOMAIN_SUFFIX = `(?:${ANY_DOT}${DOMAIN_LABEL}){0,2}${ANY_DOT}(?:${MAJOR_TLD}|${KANA_TLD})`;

const DOMAIN_PART = joinAlternatives(
  // taro@example.com
  `@(?:${DOMAIN_LABEL}\\.){1,5}[a-z]{2,24}`,
  // taro [at] example [dot] com
  ` {0,2}${AT_SIGN_OR_SYMBOL} {0,2}(?:${DOMAIN_LABEL}|[ぁ-ゖー]{2,12})${DOMAIN_SUFFIX}`,
  // taro@gmail
  ` {0,2}${AT_SIGN_OR_SYMBOL} {0,2}${PROVIDER}`,
  // taro at example dot com
  ` at (?:${DOMAIN_LABEL}${SPELLED_DOT}){1,3}${MAJOR_TLD}`,
  // taro at gmail.com
  ` (?:at )?${PROVIDER}(?![.,] (?:net|info))(?:${DOMAIN_SUFFIX}| com\\b)`,
  // taro123のGmail
  `(?<=[a-z][\\d_.][\\w.]{1,16})(?: at | ?[の(] ?| )${MAIL_SERVICE}`,
);

const EMAIL_ADDRESS_PATTERN = new RegExp(
  joinAlternatives(
    `${LOCAL_PART}${DOMAIN_PART}`,
    // The local part is in kana: たろう あっと じーめーる
    `あっと(?:まーく)?[ 、・]?${PROVIDER}(?:${DOMAIN_SUFFIX})?`,
    // t a r o @ e x a m p l e . c o m
    '\\b(?:[\\w.] ){2,30}@ (?:[a-z0-9] ){2,30}\\.(?: [a-z.](?![a-z])){2,8}',
  ),
  'g',
);

export function findEmailAddresses(foldedText: string): Span[] {
  return findMatchedSpans(foldedText, EMAIL_ADDRESS_PATTERN).filter(
    ({ text }) => !isBrandDomain(text),
  );
}
