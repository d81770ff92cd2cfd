import { createRequire } from 'node:module';
import path from 'node:path';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

export type NameTokenizer = Tokenizer<IpadicFeatures>;

// A suffix makes the tokenizer prefer a place name's reading to that of a surname or common noun.
const CONTEXT_SUFFIXES = ['', '駅', '町'];

// The dictionary reads these as common nouns (橋 as キョウ) when it splits them off a name.
const PLACE_NAME_READINGS: Record<string, string[]> = {
  ヶ: ['ガ'],
  ケ: ['ガ'],
  橋: ['バシ', 'ハシ'],
  町: ['チョウ', 'マチ'],
  島: ['シマ', 'ジマ'],
  谷: ['ヤ', 'タニ'],
  寺: ['ジ', 'デラ'],
  通: ['ドオリ'],
  前: ['マエ'],
};

export function hasKanji(text: string): boolean {
  return /[一-鿿]/.test(text);
}

export function loadTokenizer(): Promise<NameTokenizer> {
  const packagePath = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: path.join(path.dirname(packagePath), 'dict') });
  return new Promise((resolve, reject) => {
    builder.build((error, tokenizer) => (error ? reject(error) : resolve(tokenizer)));
  });
}

/** Returns every combination of the readings of `tokens`. */
function combineReadings(tokens: IpadicFeatures[]): string[] {
  let readings = [''];
  for (const { surface_form: text, reading } of tokens) {
    const endings = PLACE_NAME_READINGS[text] ?? [reading ?? text];
    readings = readings.flatMap((start) => endings.map((ending) => start + ending));
  }
  return readings.map((reading) => reading.replace('イチチョウメ', 'イッチョウメ'));
}

/** Returns likely kana readings of `name`. Some are wrong, so they serve only as search keys. */
export function guessReadings(tokenizer: NameTokenizer, name: string): string[] {
  const readings = CONTEXT_SUFFIXES.flatMap((suffix) => {
    const tokens = tokenizer.tokenize(name + suffix);
    if (suffix === '') return combineReadings(tokens);
    return tokens.at(-1)?.surface_form === suffix ? combineReadings(tokens.slice(0, -1)) : [];
  });
  return readings.filter((reading) => !hasKanji(reading));
}
