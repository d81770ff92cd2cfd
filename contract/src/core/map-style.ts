/** The MapLibre style used when `MAP_STYLE_URL` is unset. It needs no API key. */
export const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';
const DEFAULT_DARK_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/dark';

export type MapTheme = 'light' | 'dark';

/** Replaces `{theme}` in `styleUrl`. The default style has a dark counterpart on the same host. */
export function getThemedStyleUrl(styleUrl: string, theme: MapTheme): string {
  if (styleUrl === DEFAULT_MAP_STYLE_URL && theme === 'dark') return DEFAULT_DARK_MAP_STYLE_URL;
  return styleUrl.replace('{theme}', theme);
}
