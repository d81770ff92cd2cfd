import { joinAlternatives } from '../patterns';
import { findMatchedSpans, type MatchedSpan, type Span } from './spans';

// The other public help lines are too short to match as phone numbers.
const PUBLIC_HELP_LINES = ['0120279889'];
const MIN_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;
const PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 4;

// The index of each entry is its digit. Longer spellings precede their prefixes.
const DIGIT_SPELLINGS = [
  '0|〇|零|ぜろ|れい|まる|zero|oh|o',
  '1|一|壱|いち|わん|one|ichi|l|i',
  '2|二|弐|にい|にぃ|に|つー|two|ni',
  '3|三|参|さん|すりー|three|san',
  '4|四|よん|し(?!ち)|ふぉー|four|yon',
  '5|五|伍|ごお|ごぉ|ごう|ご|ふぁいぶ|five|go',
  '6|六|ろく|しっくす|six|roku',
  '7|七|なな|しち|せぶん|seven|nana',
  '8|八|はち|えいと|eight|hachi',
  '9|九|きゅう|きゅ|く|ないん|nine|kyuu|kyu',
];
const DIGIT_VALUE_PATTERNS = DIGIT_SPELLINGS.map((spellings) => new RegExp(`^(?:${spellings})$`));
const DIGIT = joinAlternatives(...DIGIT_SPELLINGS);
const DIGIT_PATTERN = new RegExp(DIGIT, 'g');

// Any symbol, space or emoji separates digits, except the colon of a time.
const SEPARATOR = joinAlternatives(
  '[^0-9a-zぁ-ゖ一-鿿〇:+]',
  'の|はいふん|だっしゅ|dash|hyphen|dot',
);
const DIGIT_RUN_PATTERN = new RegExp(
  `${DIGIT}(?:${SEPARATOR}{0,4}${DIGIT}){${MIN_DIGIT_COUNT - 1},}`,
  'g',
);

const UNIT = '(?:[円年歩人件万億号%]|どる|ぽいんと| ?yen)';
const QUANTITY_SUFFIX_PATTERN = new RegExp(`^(?:${UNIT}|:\\d)`);
const MOBILE_DIGITS_PATTERN = /^(?:0[125-9]0|(?:00|010)?810?[5-9]0)\d{8}$/;
const LANDLINE_DIGITS_PATTERN = /^0[1-9]\d{8}$/;
const DATE_OR_TIME_PATTERN = /^\d\d\D+\d\d\D+\d{2,4}\D|^0\.\d+[^\d.]/;
const DATE_OR_TIME_PREFIX_PATTERN = /\d[-./:]$/;
const MASKED_DIGITS_PATTERN = /〇{4}|o{4}/;
const COUNTRY_PREFIX_PATTERN = /(?:\+|ぷらす|plus)[ (]?$/;
const LEADING_SYMBOL_PATTERN = /^(?:\+|\(\d+\))/;
const SIGNED_AMOUNTS_PATTERN = /\d,\d{3}|^1\d\d\D|[→、/]/;

// Excludes the words of an address, because postal codes in Hokkaido start like mobile numbers.
const WORD_GAP = '[^\\d市区町村郡]{0,14}';
// Layouts that identify a phone number although its digits do not form one valid run.
const LAYOUT_PATTERN = new RegExp(
  `(?<!\\d)${joinAlternatives(
    // A mobile number with words between its groups: 最初は090、次が1234、最後が5678.
    `0[6-9]0${WORD_GAP}\\d{4}(?!${UNIT})${WORD_GAP}\\d{4}`,
    // The kanji 一 as a hyphen.
    '0\\d{1,3}一\\d{2,4}一\\d{4}',
    // A mobile number without its leading zero.
    '(?<!-)[7-9]0[- ]\\d{4}[- ]\\d{4}',
    // A North American number.
    '(?<!-)(?:\\([2-9]\\d\\d\\) ?|(?:1-)?[2-9]\\d\\d[-. ])[2-9]\\d\\d(?<!00)[-. ]\\d{4}',
  )}(?!\\d|${UNIT})`,
  'g',
);

function parseDigit(spelling: string): number {
  return DIGIT_VALUE_PATTERNS.findIndex((pattern) => pattern.test(spelling));
}

/** Returns whether `index` lies between two ASCII digits, where no phone number starts or ends. */
function isInsideNumber(text: string, index: number): boolean {
  return /\d\d/.test(text.charAt(index - 1) + text.charAt(index));
}

function isDateOrTime(prefix: string, spelling: string): boolean {
  return DATE_OR_TIME_PREFIX_PATTERN.test(prefix) || DATE_OR_TIME_PATTERN.test(spelling);
}

function isPhoneNumber(text: string, { start, end }: Span, digits: string): boolean {
  if (digits.length < MIN_DIGIT_COUNT || isInsideNumber(text, end)) return false;
  const spelling = text.slice(start, end);
  const prefix = text.substring(start - PREFIX_LENGTH, start);
  const isDialable =
    MOBILE_DIGITS_PATTERN.test(digits) ||
    (LANDLINE_DIGITS_PATTERN.test(digits) && !isDateOrTime(prefix, spelling)) ||
    (COUNTRY_PREFIX_PATTERN.test(prefix) && !SIGNED_AMOUNTS_PATTERN.test(spelling));
  return (
    isDialable &&
    !MASKED_DIGITS_PATTERN.test(spelling) &&
    !QUANTITY_SUFFIX_PATTERN.test(text.slice(end, end + SUFFIX_LENGTH))
  );
}

interface PhoneNumber extends Span {
  digits: string;
}

interface DigitToken extends Span {
  value: number;
}

/** Returns the longest phone number that starts at `tokens[0]`. */
function parsePhoneNumber(text: string, tokens: DigitToken[]): PhoneNumber | undefined {
  const start = tokens[0]?.start;
  if (start === undefined || isInsideNumber(text, start)) return undefined;
  let phoneNumber: PhoneNumber | undefined;
  let digits = '';
  for (const { value, end } of tokens) {
    digits += value;
    if (isPhoneNumber(text, { start, end }, digits)) phoneNumber = { start, end, digits };
  }
  return phoneNumber;
}

function findPhoneNumbersInRun(text: string, run: MatchedSpan): PhoneNumber[] {
  const tokens = findMatchedSpans(run.text, DIGIT_PATTERN).map((token) => ({
    start: run.start + token.start,
    end: run.start + token.end,
    value: parseDigit(token.text),
  }));
  const phoneNumbers: PhoneNumber[] = [];
  let index = 0;
  while (index + MIN_DIGIT_COUNT <= tokens.length) {
    const phoneNumber = parsePhoneNumber(text, tokens.slice(index, index + MAX_DIGIT_COUNT));
    if (phoneNumber) phoneNumbers.push(phoneNumber);
    index += phoneNumber?.digits.length ?? 1;
  }
  return phoneNumbers;
}

/** Extends `span` over the plus sign of +81 and the opening parenthesis of (03). */
function includeLeadingSymbol(text: string, { start, end }: Span): Span {
  const hasLeadingSymbol = LEADING_SYMBOL_PATTERN.test(text.substring(start - 1, end));
  return { start: hasLeadingSymbol ? start - 1 : start, end };
}

export function findPhoneNumbers(foldedText: string): Span[] {
  return [
    ...findMatchedSpans(foldedText, DIGIT_RUN_PATTERN)
      .flatMap((run) => findPhoneNumbersInRun(foldedText, run))
      .filter(({ digits }) => !PUBLIC_HELP_LINES.includes(digits))
      .map((phoneNumber) => includeLeadingSymbol(foldedText, phoneNumber)),
    ...findMatchedSpans(foldedText, LAYOUT_PATTERN),
  ];
}
