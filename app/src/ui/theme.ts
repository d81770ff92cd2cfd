import {
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

const MINCHO_FAMILY = Platform.select({
  ios: 'Hiragino Mincho ProN',
  android: 'serif',
  default: '"Hiragino Mincho ProN", "Yu Mincho", "Noto Serif JP", "Noto Serif CJK JP", serif',
});

export const TYPOGRAPHY = {
  display: {
    fontFamily: MINCHO_FAMILY,
    fontSize: 30,
    lineHeight: 42,
    fontWeight: '600',
    letterSpacing: 1,
  },
  title: { fontFamily: MINCHO_FAMILY, fontSize: 21, lineHeight: 31, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 27 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True if the system's text size is too large for four labels side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1.15;
}

/** Builds a style sheet for each theme, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
