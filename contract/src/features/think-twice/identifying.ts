import { joinAlternatives } from '../../core/patterns';

const KANJI = '[一-鿿々]';
const NAME_CHARACTER = '[一-鿿々ァ-ヺーA-Za-z]';
const HONORIFIC = '(?:さん|くん|君|ちゃん|氏)';

// Common surnames of two or more kanji. One kanji alone starts too many ordinary words.
const SURNAME = joinAlternatives(
  '佐藤|鈴木|高橋|田中|伊藤|渡[辺邊部]|山本|中村|小林|加藤|吉田|山田|佐々木|山口|松本|井上|木村',
  '[斎斉齋]藤|清水|山[崎﨑]|池田|橋本|阿部|石川|山下|中島|石井|小川|前田|岡田|長谷川|藤田|後藤|近藤',
  '村上|遠藤|青木|坂本|福田|太田|西村|藤井|金子|岡本|藤原|中野|三浦|原田|中川|松田|竹内|小野|田村',
  '中山|和田|石田|森田|上田|内田|柴田|酒井|宮崎|横山|高木|安藤|宮本|大野|小島|谷口|今井|工藤|高田',
  '増田|丸山|杉山|村田|大塚|新井|小山|平野|藤本|河野|上野|野口|武田|松井|千葉|岩崎|菅原|木下|久保田?',
  '佐野|野村|松尾|市川|菊[地池]|杉本|古川|大西|島田|水野|桜井|高野|吉川|山内|西田|飯田|西川|小松',
  '北村|安田|五十嵐|川口|平田|中田|服部|岩田|土屋|川崎|福島|本田|樋口|秋山|田口|永井|山中|中西|吉村',
);
// A title or a relative follows a surname as a given name does: 田中先輩, 千葉県民さん.
const TITLE =
  '(?:先生|先輩|後輩|[社部課係店院]長|選手|監督|夫[妻婦]|[県市区駅店家様君氏似]|出身|在住|方面|公園|動物|商店|食堂|医院|寺)';
const GIVEN_NAME = `(?!${TITLE})(?:${KANJI}{1,3}|[ァ-ヺー]{2,4}|(?![のはがとにでもをへ]|さん|くん)[ぁ-ゖ]{2,3})`;
const PERSON_SUFFIX = `(?:${HONORIFIC}|[」』]?(?:という|っていう|って|と名乗)(?:名前|人|男|女|方|奴|やつ|[るっ]))`;
const FULL_NAME = joinAlternatives(
  `(?!久保田${HONORIFIC})${SURNAME} ?${GIVEN_NAME}(?:${PERSON_SUFFIX}| ?\\(\\d\\d歳?\\))`,
  `(?<!${KANJI})[森林原関辻堀岡]${KANJI}{2}(?:という|っていう|って)(?:名前|男|女|奴|やつ)`,
  `(?:名前|相手|彼女?)[は:] ?「?${SURNAME} ?(?!${TITLE})${KANJI}{1,3}(?:です|でした|[。、」]|$)`,
  `(?:本名|フルネーム|氏名)[は:] ?「?(?!非公開|個人情報|一切|絶対|確認)${KANJI}{2,3} ?${KANJI}{1,3}(?:です|でした|だ|とい|[。、」]|$)`,
);

// Words that describe an employer without naming it: 大手銀行, 総合病院.
const GENERIC_MODIFIER = joinAlternatives(
  '某|大手|有名|地方|地元|都内|都市|外資|国内|中小|総合|大学|専門|[国公私市県都]立|信託|投資|動物|美容',
  '女子|医療|歯科|精神科|個人|民間|一流|難関|名門|普通|毎日|現在|以前|当時|普段|元々|今|昔|ネット|メンタル|[A-Z](?![A-Za-z])',
);
const ORGANIZATION = joinAlternatives(
  `(?:株式会社|有限会社|\\(株\\)) ?${NAME_CHARACTER}{2,15}`,
  `(?<!${NAME_CHARACTER})(?!${GENERIC_MODIFIER})${NAME_CHARACTER}{2,12}${joinAlternatives(
    '株式会社|銀行|証券|生命|海上|商事|物産|電機|電力|製薬|建設|工業|製作所|不動産|自動車|病院',
    'クリニック|[市区]役所|[県府]庁|警察署|消防署|[小中]学校|高校|大学|保育園|幼稚園',
  )}`,
  'トヨタ|ホンダ|ソニー|パナソニック|日立|富士通|任天堂|電通|博報堂|楽天|リクルート|ソフトバンク',
  'みずほ(?:銀行)?|りそな(?:銀行)?|キーエンス|伊藤忠|丸紅|メルカリ|サイバーエージェント|アクセンチュア|NTT[ァ-ヺー]{0,4}|NHK|JAL|ANA|Google|Amazon',
);
const DEPARTMENT = `(?:の?${NAME_CHARACTER}{0,8}(?:部|課|科|支店|支社|本社|本店))`;
const WORKPLACE = joinAlternatives(
  `${ORGANIZATION}${DEPARTMENT}{0,2}(?:に?勤務|にお?勤め|勤め|で働[いく]|の(?:社員|職員|行員|営業|人事|受付|看護師|医師|教[師員]))`,
  `(?:勤務先|勤め先|職場|会社)[はが:] ?「?(?:${ORGANIZATION}|[ぁ-ゖ]{2,6}(?<![のないる])(?:総合)?(?:病院|銀行|クリニック|保育園))`,
);

// English names are recognised by their capitals, so the pattern is case-sensitive.
const CAPITALIZED_WORD = '[A-Z][a-z]{1,20}';
const ENGLISH_FULL_NAME = `\\b${joinAlternatives(
  "(?:[Hh]is|[Hh]er|[Tt]heir) (?:full |real )?name(?: is| was|'s|:)",
  '(?:guy|man|woman|girl|match|date|someone|person) (?:named|called)',
)} ${CAPITALIZED_WORD} ${CAPITALIZED_WORD}`;
const ENGLISH_WORKPLACE = `\\b${joinAlternatives(
  '(?<!\\b(?:I|[Ii]t|[Tt]hat|[Tt]his) )work(?:s|ed) (?:as an? [a-z]{2,20} )?(?:at|for)',
  "(?:[Hh]e|[Ss]he)(?:'s| is| was) an? (?:[a-z]{2,20} )?(?:doctor|nurse|teacher|engineer|manager|lawyer|banker|consultant|professor) at",
)} (?:the )?[A-Z][A-Za-z]`;

const IDENTIFYING_PATTERN = new RegExp(
  joinAlternatives(FULL_NAME, WORKPLACE, ENGLISH_FULL_NAME, ENGLISH_WORKPLACE),
);

/** Reported speech is not exempt here: a quoted name identifies a person just as well. */
export function containsIdentifyingDetail(normalizedText: string): boolean {
  return IDENTIFYING_PATTERN.test(normalizedText);
}
