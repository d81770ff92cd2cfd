/** The MapLibre style used when `MAP_STYLE_URL` is unset. It needs no API key. */
export const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';
