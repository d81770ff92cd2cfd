import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import type { Config } from '../config';

/** Returns the content security policy's sources for the map's style, tiles, glyphs and sprites. */
export function getMapSources({ mapStyleUrl, mapOrigins }: Config): string[] {
  const styleOrigins = URL.canParse(mapStyleUrl) ? [new URL(mapStyleUrl).origin] : [];
  // The default style uses one host. Another style may name any, so it works only if all are allowed.
  const areOriginsKnown = mapOrigins.length > 0 || mapStyleUrl === DEFAULT_MAP_STYLE_URL;
  return [...styleOrigins, ...(areOriginsKnown ? mapOrigins : ['https:'])];
}
