/** Matches where a Japanese clause ends: at punctuation, an emoji, laughter or the end of text. */
export const CLAUSE_END = '(?=$|[^ぁ-ゖァ-ヺー一-鿿]|笑)';

/** The author is recruiting, as in 募集中です. Excludes 募集している人. */
export const RECRUITING = `(?:大?募集(?:中(?:です)?|です|します|してい?ます)?|探してい?ます|求む)${CLAUSE_END}`;
