import { joinAlternatives } from '../../core/patterns';
import { CLAUSE_END } from './phrases';
import { hasUnreportedMatch } from './reported-speech';

// The katakana boundaries exclude longer words such as サブスク and バカンス.
const SLUR = joinAlternatives(
  '(?<![ァ-ヺー])(?:クソ|ド)?(?:ブス|ブサイク|デブ|ハゲ|クズ|カス|ババア|ジジイ|キチガイ|ガイジ|ビッチ|ヤリマン){1,3}(?![ァ-ヺー])',
  '不細工|低能|池沼|きちがい|基地外|負け犬|産廃',
);
// These have literal or friendly uses, so they count only when aimed at a person.
const INSULT = joinAlternatives(
  SLUR,
  '(?<![ァ-ヺー])(?:バカ|アホ|ゴミ|ボケ)(?![ァ-ヺー]|[にを箱袋出]|正直)|馬鹿(?![にを]|正直)',
  '(?:キモ|きも|ウザ|うざ)(?:い|すぎ)|気持ち悪い|頭が?(?:悪|おかし)|無能|底辺',
);
const EPITHET = `(?:${SLUR}|バカ|馬鹿|アホ|ゴミ|クソ|糞)(?:女|男|野郎|ども|共|人間)`;
const SECOND_PERSON =
  '(?:お前|おまえ|オマエ|てめ[えぇー]|テメ[エェー]|あんた|貴様|こいつ|コイツ|投稿者)';
const COMMAND_END = `(?:よ|や|ば(?:いい|良い)(?:のに)?)?(?:${CLAUSE_END}|${INSULT})`;
const NOT_ABOUT_AUTHOR = '(?<!(?:私|わたし|僕|俺|自分|どうせ)[^。\\n]{0,12})';

const ENGLISH_SLUR =
  '(?:bitch|slut|whore|cunt|asshole|retard|faggot|scumbag|piece of (?:shit|trash))';
const ENGLISH_INSULT = joinAlternatives(
  ENGLISH_SLUR,
  'idiot|moron|loser|stupid|dumb|ugly|fat|pathetic|worthless|disgusting|trash|garbage|pig',
);
const ENGLISH_INTENSIFIERS = '(?:(?:an?|so|such|just|really|total|complete|fucking) ){0,4}';

const ABUSE_PATTERN = new RegExp(
  joinAlternatives(
    // Threats and commands.
    `(?:(?<!必)死ね|氏ね|タヒね|(?<![ぁ-ゖァ-ヺー一-鿿\\w)])(?:しね|シネ)|消えろ|失せろ|くたばれ|黙れ)${COMMAND_END}`,
    '殺すぞ|殺してや[るり]|ぶっ殺|ぶち殺|死んで(?:しまえ|くれ|ほしい)|地獄に[落堕]ちろ',
    `${NOT_ABOUT_AUTHOR}生き(?:て(?:い)?る|る)(?:価値|資格)[はがも]?(?:ない|無い|なし)`,
    // Insults aimed at a person.
    `${SECOND_PERSON}(?!(?:と|って)?[呼言])[^。\\n]{0,12}${INSULT}(?!(?:じゃ|では|く)ない(?![の?]))`,
    `${NOT_ABOUT_AUTHOR}${EPITHET}(?:が|め|だな|だろ)?${CLAUSE_END}`,
    `(?:んだよ|だろ|んな|ろよ)[、 ]?${INSULT}${CLAUSE_END}|(?:キモ|きも|ウザ|うざ)いんだよ(?![ねな])`,
    `${NOT_ABOUT_AUTHOR}${SLUR}(?:のくせに|[はが][^。\\n]{0,8}(?:黙|帰れ|来るな|[すや][るん]な(?![らどん])|乗[るん]な|引っ込)|(?:が|め|だな|だろ|すぎ|乙)${CLAUSE_END})`,
    `(?:この|あの|あんな|ただの|勘違い|きもい|キモい)(?:${SLUR}|${EPITHET})`,
    `${NOT_ABOUT_AUTHOR}(?:バカ|馬鹿|アホ|頭おかしいん)(?:じゃ(?:ないの|ねー?の|ねえの)|なの|だろ)${CLAUSE_END}`,
    // English.
    `\\b${joinAlternatives(
      `(?<!(?:n't|not|never) (?:mean|think) |feel like |makes? |if )(?:you(?:'re| are| look| sound)?(?: like)?|ur) ${ENGLISH_INTENSIFIERS}${ENGLISH_INSULT}s?`,
      `(?:s?he(?:'s| is| was)|what|that|this|fat|ugly|stupid|dumb|fucking) ${ENGLISH_INTENSIFIERS}${ENGLISH_SLUR}`,
      `(?:fat|ugly) (?:pig|cow|loser)|(?:shut up|get lost|grow up),? ${ENGLISH_INSULT}`,
      "(?<!n't )kill yourself|kys|go die|go to hell|(?:fuck|screw) (?:you|off)|stfu|shut the fuck up",
      "i(?:'ll| will|'m going to|'m gonna) (?:kill|hurt) (?:you|him|her)|hope (?:you|s?he) dies?",
      '(?:nobody|no one) (?:will|would|could) ever (?:love|date|want) you',
    )}\\b`,
  ),
  'gi',
);

export function containsAbuse(normalizedText: string): boolean {
  return hasUnreportedMatch(normalizedText, ABUSE_PATTERN);
}
