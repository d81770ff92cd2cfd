import { createRequire } from 'node:module';
import path from 'node:path';

import kuromoji, { type IpadicFeatures, type Tokenizer } from 'kuromoji';

export type NameTokenizer = Tokenizer<IpadicFeatures>;

// A suffix makes the tokenizer prefer a place name's reading to that of a surname or common noun.
const CONTEXT_SUFFIXES = ['', '駅', '町'];

export function loadTokenizer(): Promise<NameTokenizer> {
  const packagePath = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: path.join(path.dirname(packagePath), 'dict') });
  return new Promise((resolve, reject) => {
    builder.build((error, tokenizer) => (error ? reject(error) : resolve(tokenizer)));
  });
}

/** Returns likely kana readings of `name`. Some are wrong, so they serve only as search keys. */
export function guessReadings(tokenizer: NameTokenizer, name: string): string[] {
  return CONTEXT_SUFFIXES.flatMap((suffix) => {
    const tokens = tokenizer.tokenize(name + suffix);
    if (suffix !== '' && tokens.pop()?.surface_form !== suffix) return [];
    const syllables = tokens.map(({ surface_form: text, reading }) =>
      text === 'ヶ' || text === 'ケ' ? 'ガ' : (reading ?? text),
    );
    return [syllables.join('')];
  });
}
