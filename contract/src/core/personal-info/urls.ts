import { joinAlternatives } from '../patterns';
import { DOMAIN_LABEL, isBrandDomain, KANA_TLD, MAJOR_TLD, SPELLED_DOT } from './domains';
import { findMatchedSpans, type Span } from './spans';

// URL characters, without trailing punctuation.
const URL_TAIL = '[\\w./?#@%&=+~:-]{0,500}[\\w/=]';
const PATH = `/${URL_TAIL}`;
const HOST_PREFIX = `(?:${DOMAIN_LABEL}\\.){1,5}`;

const UNAMBIGUOUS_TLD = joinAlternatives(
  MAJOR_TLD,
  '(?:io|cc|cn|kr|tw|hk|ru|uk|gg|ly|tk|pw|ws|icu|vip|dev|edu|gov|gle|mobi)(?![a-z])',
);
// These also follow a period that lacks its space: "It was fun.Love that place".
const WORD_TLD = `${joinAlternatives(
  'me|co|tv|ai|app|top|site|shop|store|online|link|click|club|live|life|love|work|blog',
  'page|fun|pro|space|tech|world|asia|tokyo|website|dating|chat|finance|exchange|example',
)}(?![a-z])`;
const DISGUISED_DOT = joinAlternatives(SPELLED_DOT, ' \\. ?', '[。・★☆●]');

const HOST = joinAlternatives(
  // example.com
  `${HOST_PREFIX}${UNAMBIGUOUS_TLD}(?:${PATH})?`,
  // t.me/example
  `${HOST_PREFIX}(?:[a-z]{2}|${WORD_TLD})${PATH}`,
  // Any top-level domain, if the path resembles a generated key: example.bar/a1b2
  `${HOST_PREFIX}[a-z]{3,12}(?=/[a-z]{1,30}\\d)${PATH}`,
  // example.shop, unless it is in the middle of an English sentence
  `(?<![a-z,'] |_)(?=[a-z][a-z0-9-]{3})${HOST_PREFIX}${WORD_TLD}(?! [a-z])`,
  // visit example.shop, or my-example1.shop
  `(?:(?<=(?:visit|out|go to|site is|up [ao][tn]|called) )|(?=[a-z]{1,30}[\\d-]))${HOST_PREFIX}${WORD_TLD}`,
  // example dot com
  `(?:${DOMAIN_LABEL}(?:${DISGUISED_DOT}|\\.)){1,4}${MAJOR_TLD}(?:${PATH})?`,
  `(?:${DOMAIN_LABEL}${SPELLED_DOT}){1,4}(?:${UNAMBIGUOUS_TLD}|${KANA_TLD}|(?:me|co|app|site)\\b)(?:${PATH})?`,
  // example. com
  `${DOMAIN_LABEL}(?:\\. |,)(?:com|(?:co[.,] ?)?jp)(?![a-z])`,
  // bit . ly / example
  `${DOMAIN_LABEL} ?[.。] ?(?:ly|me|ee|gg) ?/ ?${URL_TAIL}`,
);

const OCTET = '(?:25[0-5]|2[0-4]\\d|1?\\d?\\d)';
// A first octet of one digit is more likely a version number or a list.
const IP_ADDRESS = `(?<!\\.)(?=\\d\\d)(?:${OCTET}\\.){3}${OCTET}(?!\\.?\\d|[日月歳時])(?::\\d{2,5})?(?:${PATH})?`;

const URL_PATTERN = new RegExp(
  joinAlternatives(
    // Any scheme, including the truncated "ttps://" and the defanged "hxxp://".
    `(?:\\b[a-z]{1,10} ?)?:// ?${URL_TAIL}`,
    // Two labels must follow, because "www" alone is Japanese for laughter.
    `\\bwww\\.${DOMAIN_LABEL}\\.${URL_TAIL}`,
    `(?<![a-z0-9]|[a-z0-9]-)(?=[a-z0-9])(?!(?:a|the) dot )(?:(?!\\d{1,2}\\.)${HOST}|${IP_ADDRESS})`,
    // e x a m p l e . c o m
    '\\b(?:[a-z0-9] ){3,30}\\. (?:c o m|n e t|j p)',
  ),
  'g',
);

export function findUrls(foldedText: string): Span[] {
  return findMatchedSpans(foldedText, URL_PATTERN).filter(({ text }) => !isBrandDomain(text));
}
