import fc from 'fast-check';

const FULL_WIDTH_OFFSET = 0xfee0;

function convertToFullWidth(text: string) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** One grapheme cluster that does not merge with its neighbours. */
export const visibleCharacter = fc.constantFrom(
  ...['a', 'Z', '7', '!', 'あ', 'ア', 'ｶﾞ', 'か\u3099', '恋', '𠮷', '葛\u{E0100}', 'e\u0301'],
  ...['😀', '👍🏽', '👨‍👩‍👧‍👦', '🇯🇵', '❤️', '1️⃣'],
);

export const blankText = fc.string({
  unit: fc.constantFrom(' ', '\u3000', '\n', '\t', '\u200B', '\u2800', '\u3164', '\uFEFF'),
});

export const mixedText = fc.string({
  unit: fc.oneof(visibleCharacter, blankText, fc.string({ unit: 'grapheme', maxLength: 1 })),
  maxLength: 30,
});

/** `text` with each character in a random case and width, and zero-width spaces in between. */
export function createTypedVariants(text: string) {
  const characters = Array.from(text, (character) =>
    fc.constantFrom(character, character.toUpperCase(), convertToFullWidth(character)),
  );
  return fc
    .tuple(fc.tuple(...characters), fc.constantFrom('', '\u200B'))
    .map(([variants, separator]) => variants.join(separator));
}
