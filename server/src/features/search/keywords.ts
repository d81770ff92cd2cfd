import { foldText, normalizeText } from '@atobanashi/contract/core/text';

const MAX_KEYWORD_COUNT = 12;
// Keeps a stack of combining marks within the size limit of a B-tree entry.
const MAX_KEYWORD_LENGTH = 40;
const MIN_LENGTH_WITHOUT_KANJI = 3;
const KANJI_OR_KATAKANA_PATTERN = /\p{Script=Han}|\p{Script=Katakana}/u;
const INFLECTION_PATTERN = /(?<=\p{Script=Han})\p{Script=Hiragana}+$/u;

// Words that occur in a question of any topic.
const STOP_WORDS = new Set(
  `私 僕 自分 人 方 何 時 事 皆 思 教 言 良 場合 方法 質問 相談
  ください でしょう しょう ですか ません ました ついて について として という どんな どうして
  どちら くらい ぐらい みなさん あなた ありま あります あり なかっ できる できない られる られた
  about and any anyone are been but can could did does for from had has have her him his how its
  not she should that the their them there they this was were what when where which who why will
  with would you your`.split(/\s+/),
);

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function isContentWord(word: string): boolean {
  if (word.length > MAX_KEYWORD_LENGTH || STOP_WORDS.has(foldText(word))) return false;
  return KANJI_OR_KATAKANA_PATTERN.test(word) || word.length >= MIN_LENGTH_WITHOUT_KANJI;
}

/** Returns the distinct, folded content words of `title`. 誘う and 誘えば both give the stem 誘. */
export function extractKeywords(title: string): string[] {
  const keywords = Array.from(wordSegmenter.segment(normalizeText(title)))
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment.replace(INFLECTION_PATTERN, ''))
    .filter(isContentWord)
    .map(foldText);
  return [...new Set(keywords)].slice(0, MAX_KEYWORD_COUNT);
}
