import { joinAlternatives } from '../patterns';

/** How much a Latin token resembles a messaging ID, without regard to its context. */
export type TokenShape =
  | 'ordinary' // netflix, 3pm, 2027.01.03
  | 'numeric' // 12345678
  | 'product' // iphone15
  | 'wordLike' // darling, verified
  | 'alphabetic' // tarochan
  | 'mixed' // taro123, taro.k
  | 'underscored'; // taro_k

const MIN_ID_LENGTH = 4;
const MAX_ID_LENGTH = 64;

const KNOWN_NAME = joinAlternatives(
  // Messaging and dating services.
  'l[i1l]n[e3]|insta(?:gram)?|twitter|tiktok|facebook|kakao(?:talk)?|telegram|discord|skype|whatsapp',
  'wechat|snapchat|signal|threads|bereal|messenger|zoom|facetime|gmail|icloud|e?-?mail|sms|sns',
  'pairs|with|tapple|omiai|tinder|bumble|youbride|marrish|dine|hinge|match',
  // Products, brands and terms that Japanese text spells in Latin letters.
  'iphone|ipad|ios|android|pixel|galaxy|xperia|windows|switch|ps|google|apple|amazon|yahoo',
  'netflix|youtube|spotify|disney|paypay|(?:line)?pay|suica|uber|uniqlo|starbucks|teamlab|chatgpt',
  'akb|ske|nmb|hkt|jal|ana|cosme|toeic|nisa|mbti|[ei][ns][tf][jp](?:-[at])?|covid|cafe|bar|room',
  'level|lv|top|best|no|vol|ver|v|part|day|step|season|max|line-?id|id',
  // Locations, which follow an at sign in "lunch @ginza".
  'tokyo|osaka|kyoto|nagoya|yokohama|kobe|fukuoka|sapporo|shibuya|shinjuku|ginza|ebisu|ueno',
  'roppongi|ikebukuro|harajuku|omotesando|asakusa|odaiba|umeda|namba|home|work|noon|night',
);
// Words that describe an account, as in "my Instagram is private" and "ID: none".
const ENGLISH_WORD = joinAlternatives(
  'private|public|secret|empty|blank|fake|real|none|never|always|only|just|still|also|very|full',
  'fine|okay|good|nice|safe|open|done|gone|dead|quiet|short|long|same|different|hidden|weird',
  'premium|free|check|card|photos?|name|number|search|please|thanks?|hello|sorry|later|after|before|first',
  'stor(?:y|ies)|reels?|live|music|voom|news|keep|call|chat|stamp|block|account|username|handle',
  'busy|slow|fast|easy|easier|better|safer|enough|awkward|creepy|sketchy|risky|huge|great|crazy',
);
const WORD_SUFFIX_PATTERN =
  /^[a-z-]{3,}(?:ed|ing|ly|[ts]ion|[ae]nt|ness|less|ful|ous|ive|[ai]ble|[ao]ry|al|ic|ish)$/;
const QUANTITY =
  '[\\d.-]+(?:[ap]m|k|k?m|[cm]m|k?g|ml|kcal|h|hrs?|hours?|mins?|days?|yen|st|nd|rd|th|s|f|gb|x)';

const ORDINARY_PATTERN = new RegExp(
  `^${joinAlternatives(
    KNOWN_NAME,
    ENGLISH_WORD,
    `(?:${QUANTITY}){1,2}\\d{0,2}`,
    '[\\d_.-]+',
    // Abbreviations, floors and emoticons: mrs.green, u.s.a, b1f, t_t.
    '(?:mrs?|ms|dr|st|mt)\\.[a-z]+|[a-z](?:\\.[a-z])+|b\\d+f|._+.',
  )}$`,
);
const MODEL_NUMBER = '(?:[a-z]{1,3}-)?[a-z]{1,2}-?\\d{1,3}';
const PRODUCT_PATTERN = new RegExp(
  `^(?:${KNOWN_NAME}[.-]?\\d[\\d.-]{0,8}|${MODEL_NUMBER})(?:pro|promax|plus|mini|[a-z])?$`,
);

export function getTokenShape(token: string): TokenShape {
  if (token.length < MIN_ID_LENGTH || token.length > MAX_ID_LENGTH) return 'ordinary';
  if (/^\d{5,}$|^\d{4}-\d{4}-\d{4}$/.test(token)) return 'numeric';
  if (ORDINARY_PATTERN.test(token)) return 'ordinary';
  if (PRODUCT_PATTERN.test(token)) return 'product';
  if (/[_#]/.test(token)) return 'underscored';
  if (/[\d.]/.test(token)) return 'mixed';
  return WORD_SUFFIX_PATTERN.test(token) ? 'wordLike' : 'alphabetic';
}
