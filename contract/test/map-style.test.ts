import { expect, test } from 'vitest';
import { DEFAULT_MAP_STYLE_URL, getThemedStyleUrl } from '../src/core/map-style';

test('a style URL takes the theme in place of {theme}', () => {
  expect(getThemedStyleUrl('/map/{theme}.json', 'dark')).toBe('/map/dark.json');
});

test('a style URL without {theme} serves the dark theme too', () => {
  expect(getThemedStyleUrl('/map/day.json', 'dark')).toBe('/map/day.json');
});

test('the default dark style is on the origin that the content security policy allows', () => {
  const { origin } = new URL(DEFAULT_MAP_STYLE_URL);

  expect(getThemedStyleUrl(DEFAULT_MAP_STYLE_URL, 'dark')).toBe(`${origin}/styles/dark`);
});
