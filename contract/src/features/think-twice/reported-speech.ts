import { joinAlternatives } from '../../core/patterns';

// Bounds the work per match, which keeps the scan linear.
const CONTEXT_LENGTH = 80;

const OPEN_QUOTE_PATTERN = /(?:[「『“][^」』”]*|(?:^|[^\w.,!?])"[^"]*)$/;
const CLOSE_QUOTE_PATTERN = /^[^「『“]*[」』”"]/;

const JAPANESE_REPORTING_VERB = joinAlternatives(
  '[言い]われ|言って(?!やり|おく)|言い(?:出|放|なが)|言う(?:人|男|女|の)|呼ば|聞かれ|誘われ|誘って',
  '勧められ|迫られ|頼まれ|罵|怒鳴|叫|吐|送られ|送って|書かれ|書いて|届[いき]|[来き](?:た|て|ました)',
  'され|しつこ|連呼|勧誘|暴言|誘い|メッセ|line|dm',
);
const JAPANESE_REPORT_SUFFIX_PATTERN = new RegExp(
  `^${joinAlternatives(
    `[^。\\n]{0,40}(?:(?<!こ)と|って|なんて|みたいな|的な|など|だの)[^。\\n]{0,20}${JAPANESE_REPORTING_VERB}`,
    '(?:呼ばわり|扱い)',
  )}`,
  'i',
);

const ENGLISH_REPORT_PREFIX_PATTERN = new RegExp(
  `\\b${joinAlternatives(
    'said|says?|saying|asked|asks|asking|wrote|texted|messaged|replied|yelled|shouted|promised',
    '(?:told|tells|telling|called|calls|calling|sent|invited|urged|pushed|wanted) (?:me|us|you)',
    'claimed|opened with|was like|(?:message|opener|bio|pitch) (?:was|read)',
  )}\\b[^.!?\\n]*$`,
  'i',
);

function isReportedSpeech(text: string, start: number, end: number): boolean {
  const before = text.substring(start - CONTEXT_LENGTH, start);
  const after = text.substring(end, end + CONTEXT_LENGTH);
  return (
    (OPEN_QUOTE_PATTERN.test(before) && CLOSE_QUOTE_PATTERN.test(after)) ||
    JAPANESE_REPORT_SUFFIX_PATTERN.test(after) ||
    ENGLISH_REPORT_PREFIX_PATTERN.test(before)
  );
}

/** Returns whether the global `pattern` matches outside quotations and reported speech. */
export function hasUnreportedMatch(text: string, pattern: RegExp): boolean {
  return Array.from(text.matchAll(pattern)).some(
    (match) => !isReportedSpeech(text, match.index, match.index + match[0].length),
  );
}
