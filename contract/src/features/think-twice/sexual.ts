import { joinAlternatives } from '../../core/patterns';
import { CLAUSE_END, RECRUITING } from './phrases';
import { hasUnreportedMatch } from './reported-speech';

const SEX =
  '(?:セックス|エッチ|えっち|(?<![a-z\\d])(?:sex|h)|ワンナイト|(?:エロい|エッチな|えっちな)こと)';

const INVITATION = joinAlternatives(
  `${SEX}(?:を|でも)?(?:しませんか|しましょう|しない\\?|(?:しよう?よ?|させて|したいな?)${CLAUSE_END})`,
  `(?:セフレ|割り切り|大人の関係|体の関係|ヤれる|ヤリたい|${SEX})[^。\\n]{0,12}${RECRUITING}`,
  `(?:${SEX}(?:したい|できる|してくれる)|ヤれる|ヤ[リり]たい)(?:人|子|方|女性?|男性?)[、 ]?(?:い(?:ません|ます)か|いない\\?|連絡|おいで)`,
  '(?:今から|今夜|誰か|[私俺僕]と)[^。\\n]{0,8}(?:ホテル|ラブホ)に?行(?:かない\\?|きませんか)',
  `(?:セフレにな(?:って|ろう|りませんか)|ヤらせ[てろ])(?:よ|ください)?${CLAUSE_END}`,
  `(?:裸|下着|おっぱい|エロい|エッチな)の?(?:写真|画像|動画)?を?(?:見せて|送って|揉ませて)(?:よ|ください)?${CLAUSE_END}`,
  "\\b(?:wanna|let's|who wants to|anyone want to|do you want to) (?:fuck|have sex|hook up|sext)\\b",
  "\\b(?<!to |n't |never )send (?:me )?(?:your )?nudes\\b|\\bdtf\\?|\\bshow me your (?:tits|boobs)\\b",
  "(?:^|[.!?] |\\bi(?:'m| am) )looking for (?:an? )?(?:fwb|hookup|sex|fuck buddy)\\b",
);

const EXPLICIT_TERM = joinAlternatives(
  '(?<![ァ-ヺー])(?:フェラ(?:チオ)?|クンニ|パイズリ|オナニー|ザーメン|アナル|チンコ|チンポ|マンコ)(?![ァ-ヺー])',
  '(?<![ぁ-ゖ])(?:ちんこ|ちんぽ|まんこ)|おまんこ|(?<![一-鿿])中出し|手コキ|手マン|顔射|射精|潮吹き|騎乗位|正常位',
  '\\b(?:blow ?job|hand ?job|creampie|cumshot|deepthroat|doggy ?style|anal sex)s?\\b',
  '\\b(?:my|his|her|your) (?:cock|pussy|dick(?! pic))\\b|\\b(?:i|we) fucked\\b(?! (?:\\w{1,10} )?up)',
);

const INVITATION_PATTERN = new RegExp(INVITATION, 'gi');
const EXPLICIT_TERM_PATTERN = new RegExp(EXPLICIT_TERM, 'gi');
// An account of sexual harm needs explicit terms and must not be discouraged.
const HARM_PATTERN =
  /無理(?:やり|矢理)|強要|同意(?:なく|なし|して?い?な)|勝手に|被害|させられ|迫られ|求められ|要求され|断ったのに|\b(?:forced|pressured|demanded|assault|raped?\b|consent)/i;

export function containsSexualContent(normalizedText: string): boolean {
  return (
    hasUnreportedMatch(normalizedText, INVITATION_PATTERN) ||
    (hasUnreportedMatch(normalizedText, EXPLICIT_TERM_PATTERN) &&
      !HARM_PATTERN.test(normalizedText))
  );
}
