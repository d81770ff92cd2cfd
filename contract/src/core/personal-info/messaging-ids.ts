import { joinAlternatives } from '../patterns';
import { findMatchedSpans, type Span } from './spans';
import { getTokenShape } from './token-shapes';

interface Context {
  /** The text on each side of the token, at most `CONTEXT_LENGTH` code units long. */
  before: string;
  after: string;
  /** People type IDs in lower case, and products and proper nouns with capitals. */
  hasUpperCase: boolean;
}

const CONTEXT_LENGTH = 40;

// The patterns match folded text, so their kana are hiragana.
const SYMBOL = '[^a-z0-9ぁ-ゖ一-鿿]';
const SERVICE = joinAlternatives(
  `(?<![a-z])${joinAlternatives(
    `l${SYMBOL}?[i1l!|*〇]${SYMBOL}?[n*〇]${SYMBOL}?[e3]`,
    'insta(?:gram)?|ig|twitter|x|tiktok|facebook|fb|threads|bereal|snap(?:chat)?|kakao(?: ?talk)?',
    'telegram|tg|discord|skype|whatsapp|wechat|signal|viber|kik|messenger|sns|paypay|psn|gmail',
  )}(?=id|[^a-z]|$)`,
  `(?<!おん|おふ|がいど|たいむ)ら${SYMBOL}?[い〇]${SYMBOL}?ん(?!なっぷ)`,
  '(?:緑|みどり)の(?:あぷり|やつ|あれ)|いんすた(?:ぐらむ)?(?!んと|映え)|ついったー?|えっくす',
  'かかお(?:とーく)?|てれぐらむ?|でぃすこ(?:ーど)?|すかいぷ|わっつあっぷ|うぃーちゃっと|微信',
  'てぃっくとっく|ふぇいすぶっく|すれっず|すなちゃ|しぐなる|gめーる|めあど|あどれす|連絡先',
);
const ID_LABEL = joinAlternatives(
  `(?:(?<![a-z])|${SERVICE})i[ .・]?d`,
  'あいでぃー?|あかうんと名?|垢名?|ゆーざー?(?:名|ねーむ)|user ?name|(?:my|his|her) handle',
  `${SERVICE}[ の]?(?:名|あか|name|account|handle)`,
);
const TOPIC_PARTICLE = `(?:は|が|なら|も)(?:${SYMBOL}{0,2}(?:これ|こちら|こっち)(?:です)?)?`;
const CONNECTOR = `${SYMBOL}{0,4}(?:(?:${TOPIC_PARTICLE}|\\b(?:is|was|s|it['’]?s)\\b)${SYMBOL}{0,5})?`;
const CONTACT_VERB = joinAlternatives(
  '追加|検索|登録|申請|ふぉろー|連絡|探して|待って|よろしく|気軽に|絡んで',
  '\\b(?:add|follow|dm|search|(?:find|message|text|contact|reach|hit|ping|look) me|hmu|say hi)\\b',
);

const SPACED_TOKEN = '(?:[a-z0-9_][ ・/]){4,30}[a-z0-9](?![a-z0-9])';
const LETTER_NAME =
  '(?:[えびしいじけおぴゆ]ー|[でて]ぃー|じぇ[ーい]|きゅー|え[ふるむぬす]|えいち|あい|あーる|ぶい|わい|ぜっと)';
const SPELLED_TOKEN = `${LETTER_NAME}(?:[ ・、]?${LETTER_NAME}){2,15}\\d{0,8}`;
const TOKEN_PATTERN = new RegExp(
  `${SPACED_TOKEN}|${SPELLED_TOKEN}|\\w+(?:[.-]\\w+)*(?:#\\d{4})?`,
  'g',
);
const SERVICE_OR_LABEL_PATTERN = new RegExp(`${SERVICE}|${ID_LABEL}(?![a-z])`);
const CONTACT_VERB_PATTERN = new RegExp(CONTACT_VERB);
const INVITATION_PATTERN = new RegExp(
  joinAlternatives(
    `(?:追加|検索|申請|ふぉろー|連絡|dm|${SERVICE})(?:して(?:ね|$|${SYMBOL})|(?:して)?(?:ください|下さい)|お願い|待って[るま])`,
    `${SERVICE}(?:交換)?(?:しよう?${SYMBOL}|しましょ|しませんか|やってます)`,
    '\\b(?:add|follow|dm|find|message|hit) me (?:up )?on\\b',
  ),
);

// A prefix pattern matches the text before a token.
const ID_LABEL_PREFIX_PATTERN = new RegExp(`${ID_LABEL}${CONNECTOR}$`);
const SERVICE_ID_PREFIX_PATTERN = new RegExp(`${SERVICE}[ の]?${ID_LABEL} ?[は:→][ 「]?$`);
const SERVICE_PREFIX_PATTERN = new RegExp(
  `(?<!(?:the|a|bottom|opening|pick-?up|first) )${SERVICE}${CONNECTOR}$`,
);
const AT_SIGN_PREFIX_PATTERN = /(?:@|あっと(?:まーく)? ?)$/;
// An at sign attached to a word means "at": ランチ@cafe1894.
const LOCATION_PREFIX_PATTERN =
  /(?:[a-z0-9ぁ-ゖー一-鿿](?<![はがのをにでもらてね])|(?:lunch|dinner|coffee|drinks|date|met) )@$/;
// A plain word after these is prose: "I got her LINE! Success" and "her Instagram is cute".
const PROSE_PREFIX_PATTERN = new RegExp(`(?:[.,。!?]\\s*|(?<!my )${SERVICE}(?: is| was|['’]s) )$`);
const CLAUSE_START_PREFIX_PATTERN =
  /(?:^|[^a-z0-9ぁ-ゖ一-鿿 「『"“,] ?|[^a-z,] |は|\b(?:as|at|under|i['’]m) )$/;

const LOOKUP_VERB = joinAlternatives(
  `(?:検索|探)して(?![みもい])|検索(?:${SYMBOL}|$)`,
  '追加|申請|ふぉろー|ご?連絡|dm|出ます|出てきます|出るよ|やってます',
);

// A suffix pattern matches the text after a token.
const LOOKUP_SUFFIX_PATTERN = new RegExp(
  `^${SYMBOL}{0,3}(?:[でをにへ]|まで|宛に?)(?:${SERVICE})?(?:id|友(?:達|だち))?${LOOKUP_VERB}`,
);
const SERVICE_SUFFIX_PATTERN = new RegExp(
  `^(?: on | is my | ?[(←] ?(?:これ)?|${SYMBOL}{0,2}(?:これ)?が(?:.の)?)(?:${SERVICE}|${ID_LABEL})`,
);
// An ID is stated on its own, whereas a product or a shop is the subject of what follows.
const CLAUSE_END_SUFFIX_PATTERN = new RegExp(
  `^${joinAlternatives(
    '[」』"”)】]? ?(?:$|です|でした|だよ|だった|まで|になります|でやって|って(?:いう)?(?:名前|id)|という(?:名前|id))',
    '[^a-z0-9ぁ-ゖ一-鿿 」』"”\'’]',
    ' [^a-z0-9]',
    ' (?:if|add|feel|please|pls|dm|hmu|hit|message|text|so|come)\\b',
  )}`,
);
const QUANTITY_SUFFIX_PATTERN = /^(?:[円人件通回歩万文]|ふぉろわ| ?(?:yen|followers))/;

// An ID that the reader is to transliterate: IDは たろう1234.
const KANA_ID_PATTERN = new RegExp(
  `${ID_LABEL} ?[は:→][ 「]?(?:ろーま字で)?[ぁ-ゖー ]{2,20}(?:\\d{2,8}(?=$|です|だよ|[\\sを」(。、!])|あんだーばー)`,
  'g',
);

function isNearService({ before, after }: Context): boolean {
  return SERVICE_OR_LABEL_PATTERN.test(`${before}\n${after}`);
}

function isNearContactVerb({ before, after }: Context): boolean {
  return CONTACT_VERB_PATTERN.test(`${before}\n${after}`);
}

function isLabelled({ before }: Context): boolean {
  return ID_LABEL_PREFIX_PATTERN.test(before) || SERVICE_PREFIX_PATTERN.test(before);
}

function isMention(context: Context): boolean {
  if (!AT_SIGN_PREFIX_PATTERN.test(context.before)) return false;
  return (
    !LOCATION_PREFIX_PATTERN.test(context.before) ||
    isLabelled(context) ||
    LOOKUP_SUFFIX_PATTERN.test(context.after)
  );
}

function isAlphabeticId(context: Context): boolean {
  if (isMention(context)) return true;
  if (LOOKUP_SUFFIX_PATTERN.test(context.after)) return isNearService(context);
  if (!CLAUSE_END_SUFFIX_PATTERN.test(context.after)) return false;
  if (isLabelled(context) && !PROSE_PREFIX_PATTERN.test(context.before)) return true;
  return (
    !context.hasUpperCase &&
    CLAUSE_START_PREFIX_PATTERN.test(context.before) &&
    INVITATION_PATTERN.test(`${context.before}\n${context.after}`) &&
    isNearService(context)
  );
}

function isMixedId(context: Context): boolean {
  if (isMention(context) || isLabelled(context)) return true;
  const { after } = context;
  if (LOOKUP_SUFFIX_PATTERN.test(after) || SERVICE_SUFFIX_PATTERN.test(after)) return true;
  const weakSignals = [
    isNearService(context),
    isNearContactVerb(context),
    CLAUSE_END_SUFFIX_PATTERN.test(after) &&
      (!context.hasUpperCase || CLAUSE_START_PREFIX_PATTERN.test(context.before)),
  ];
  return weakSignals.filter(Boolean).length >= 2;
}

/** The less the token's shape resembles an ID, the more explicit its context must be. */
function isMessagingId(token: string, context: Context): boolean {
  switch (getTokenShape(token)) {
    case 'ordinary':
      return false;
    case 'numeric':
      return isLabelled(context) && !QUANTITY_SUFFIX_PATTERN.test(context.after);
    case 'product':
      return ID_LABEL_PREFIX_PATTERN.test(context.before);
    case 'wordLike':
      return isMention(context) || SERVICE_ID_PREFIX_PATTERN.test(context.before);
    case 'alphabetic':
      return isAlphabeticId(context);
    case 'mixed':
      return isMixedId(context);
    case 'underscored':
      return (
        AT_SIGN_PREFIX_PATTERN.test(context.before.trimEnd()) ||
        isNearService(context) ||
        isNearContactVerb(context)
      );
  }
}

function getContext(foldedText: string, normalizedText: string, { start, end }: Span): Context {
  return {
    before: foldedText.substring(start - CONTEXT_LENGTH, start),
    after: foldedText.substring(end, end + CONTEXT_LENGTH),
    hasUpperCase: /[A-Z]/.test(normalizedText.slice(start, end)),
  };
}

export function findMessagingIds(foldedText: string, normalizedText: string): Span[] {
  const latinIds = findMatchedSpans(foldedText, TOKEN_PATTERN)
    .filter((token) => isMessagingId(token.text, getContext(foldedText, normalizedText, token)))
    .map(({ start, end }) => ({ start: foldedText[start - 1] === '@' ? start - 1 : start, end }));
  return [...latinIds, ...findMatchedSpans(foldedText, KANA_ID_PATTERN)];
}
