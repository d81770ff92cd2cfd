import { describe, expect, test } from 'vitest';
import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, type ColorName } from '../../src/ui/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textMuted', 'accent', 'danger'],
    ['background', 'surface', 'surfaceMuted', 'accentMuted'],
  ),
  ...createPairs(['success'], ['background', 'surface', 'successMuted']),
  ...createPairs(['onPrimary'], ['primary']),
  ...createPairs(['surface'], ['danger']),
  ...createPairs(['background'], ['text']),
];
const GRAPHIC_PAIRS = createPairs(['outline', 'brand', 'starOutline'], ['background', 'surface']);

/** Returns the relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  function getLinearChannel(offset: number) {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives the known ratio of the lightest passing grey on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text is readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(GRAPHIC_PAIRS)('a graphic in %s is visible on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

test.each(AVATAR_COLORS)("an avatar's initial is readable on %s", (background) => {
  expect(getContrast(LIGHT_COLORS.surface, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
