import { foldName } from '@atobanashi/contract/core/text';

// The index stores keys made by this file. Run `npm run places:build` after changing a rule.

export const KEY_SEPARATOR = '|';

// Each pair is a variant and its canonical character: old kanji forms, numerals, then kana.
const VARIANT_PAIRS =
  '澤沢 濱浜 邊辺 邉辺 國国 廣広 櫻桜 龍竜 嶋島 嶌島 﨑崎 嵜崎 髙高 條条 驛駅 澁渋 藝芸 學学 會会 舘館 ' +
  '萬万 與与 惠恵 壽寿 淺浅 黑黒 德徳 靜静 橫横 關関 戶戸 瀧滝 鹽塩 藏蔵 榮栄 樂楽 豐豊 眞真 齋斎 齊斉 ' +
  '縣県 區区 寶宝 兩両 圓円 臺台 鐵鉄 繩縄 曾曽 檜桧 籠篭 竈釜 竃釜 鶯鴬 諫諌 麴麹 淵渕 冨富 峯峰 槇槙 ' +
  '一1 二2 三3 四4 五5 六6 七7 八8 九9 ' +
  '御お 之の 乃の ゖが ゕが ぢじ づず ゐい ゑえ をお';
const CANONICAL_CHARACTERS = new Map(
  VARIANT_PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

type Rule = [pattern: RegExp, replacement: string];

const JAPANESE_RULES: Rule[] = [
  [/(.)々/g, '$1$1'],
  // A particle inside a name is often unwritten: 三ノ宮 and 三宮, 四ツ谷 and 四谷, 市ケ谷 and 市谷.
  [/([一-鿿\d])[のがけつっ](?=[一-鿿\d]|$)/g, '$1'],
  [/通り/g, '通'],
  [/ゔぁ/g, 'ば'],
  [/ゔぃ/g, 'び'],
  [/ゔぇ/g, 'べ'],
  // Long vowels: とうきょう, とーきょー and ときょ share a key.
  [/([おこそとのほもよろごぞどぼぽょ])[うお]+/g, '$1'],
  [/([うくすつぬふむゆるぐずぶぷゅ])う+/g, '$1'],
];

const ROMAJI_RULES: Rule[] = [
  // Kunrei and keyboard spellings become Hepburn.
  [/si/g, 'shi'],
  [/ti/g, 'chi'],
  [/tu/g, 'tsu'],
  [/(^|[^sc])hu/g, '$1fu'],
  [/[zd]i/g, 'ji'],
  [/dz?u/g, 'zu'],
  [/sy(?=[auo])/g, 'sh'],
  [/[tc]y(?=[auo])/g, 'ch'],
  [/[zj]y(?=[auo])/g, 'j'],
  [/cch/g, 'tch'],
  // The syllabic n: Namba, Nanba and Nannba.
  [/m(?=[bmp])/g, 'n'],
  [/n+/g, 'n'],
  // Long vowels: Ohtemachi, Ootemachi and Otemachi.
  [/oh(?![aiueoy])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/([aiue])\1+/g, '$1'],
];

const RULES = [...JAPANESE_RULES, ...ROMAJI_RULES];
const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
// Drops punctuation, emoji, the long vowel mark ー and `KEY_SEPARATOR`.
const IGNORED_PATTERN = /[^a-z\dぁ-ゖ々一-鿿]/g;

/** Returns one key for all the usual spellings of `name` within one script. */
export function createSearchKey(name: string): string {
  const folded = foldName(name).normalize('NFD').replace(LATIN_DIACRITIC_PATTERN, '').normalize();
  const characters = Array.from(folded, (variant) => CANONICAL_CHARACTERS.get(variant) ?? variant);
  let key = characters.join('').replace(IGNORED_PATTERN, '');
  for (const [pattern, replacement] of RULES) key = key.replace(pattern, replacement);
  return key;
}

/** Returns the keys of `names` as `|a|b|`, so that one substring test checks them all. */
export function joinSearchKeys(names: string[]): string {
  const keys = new Set(names.map(createSearchKey).filter((key) => key !== ''));
  return ['', ...keys, ''].join(KEY_SEPARATOR);
}
