import { joinAlternatives } from '../../core/patterns';
import { CLAUSE_END, RECRUITING } from './phrases';
import { hasUnreportedMatch } from './reported-speech';

const SCHEME = joinAlternatives(
  '副業|副収入|(?<!自己)投資|fx|バイナリー|仮想通貨|暗号資産|自動売買|不労所得|権利収入|ビジネス(?![ァ-ヺ街])|在宅ワーク',
  '稼[ぎぐげい]|儲[かけ]|高収入|高時給|日払い|バイト(?![先帰中代])|セミナー|オンラインサロン|コンサル|結婚相談所|[パマ]{2}活',
  '交流会|ギャラ飲み|チャットレディ',
);
const CALL_TO_ACTION = joinAlternatives(
  '(?:連絡|dm|メッセージ|問い?合わ?せ|登録|応募|申し?込み|参加)を?(?:して)?(?:ください|下さい|ね|お?待ち?し?てい?ます)',
  '(?:dm|私|こちら)まで|プロフ(?:ィール)?(?:を?見て|から|まで|へ)|お気軽に',
);
const OFFER = joinAlternatives(
  CALL_TO_ACTION,
  RECRUITING,
  `受付中(?:です)?${CLAUSE_END}`,
  '(?:始め|はじめ|やり|稼ぎ|働き|参加し|目指し|(?:始め|やっ|試し|挑戦し)てみ)ませんか',
  '(?:教え|お教えし|お伝えし|紹介し|案内し|伝授し)ます',
);
// Advice on where to report a scheme uses the same verbs as an offer.
const GAP_WITHOUT_WARNING =
  '(?:(?!警察|運営[にへ]|見分け|センター|窓口|通報|詐欺|勧誘|被害|注意)[^]){0,40}';

const ENGLISH_SCHEME =
  '\\b(?:crypto|bitcoin|forex|trading|invest\\w{0,5}|passive income|side hustle|earn\\w{0,3}|make money|coaching|sugar (?:daddy|baby))\\b';
const ENGLISH_CALL_TO_ACTION =
  "\\b(?:(?:dm|message|contact|text) me|ask me how|join (?:my|our|us)|sign up (?:now|today|here)|i(?: can|'ll| will) (?:teach|show) you)\\b";

const SOLICITATION_PATTERN = new RegExp(
  joinAlternatives(
    `${SCHEME}${GAP_WITHOUT_WARNING}${OFFER}`,
    `${SCHEME}(?:を?しませんか|に?興味[はが]?(?:ありません|ないです)か)|稼ぎま(?:せんか|しょう)|働(?:き|いてみ)ませんか`,
    `(?:興味[のが]?ある|気になる|詳しく知りたい|参加したい)(?:方|人)${GAP_WITHOUT_WARNING}${CALL_TO_ACTION}`,
    '(?:誰でも|簡単に|スマホ(?:だけ|1台|一台|1つ|ひとつ)で|必ず|確実に)[^。\\n]{0,15}(?:稼げ|儲かり)ます',
    `(?:スタッフ|キャスト|モデル|モニター|会員|メンバー|参加者|受講生)を?${RECRUITING}`,
    '(?:招待|紹介)コード[^。\\n]{0,20}(?:使って|入力して|登録して)(?:ください|下さい|ね)',
    `(?:今だけ|今なら|先着\\d{1,4}名)[^。\\n]{0,15}(?:無料(?:相談|体験|で(?:ご?案内|相談|診断))|特典|受付中${CLAUSE_END})`,
    // English.
    `${ENGLISH_SCHEME}[^\\n]{0,60}(?<!to |would |n't )${ENGLISH_CALL_TO_ACTION}`,
    `(?<!to |would |n't )${ENGLISH_CALL_TO_ACTION}[^\\n]{0,60}${ENGLISH_SCHEME}`,
    "\\buse my (?:referral|invite|promo) (?:code|link)|\\b(?:we're|we are|now) (?:hiring|recruiting)\\b",
    '(?:^|[.!?] |\\byou can )(?:want to )?(?:earn|make) (?:up to )?[$¥]?[\\d,]{1,9}k?(?: yen)? (?:a|per) (?:day|week|month)',
  ),
  'gi',
);

export function containsSolicitation(normalizedText: string): boolean {
  return hasUnreportedMatch(normalizedText, SOLICITATION_PATTERN);
}
