import type { ReactNode } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { TYPOGRAPHY, useColors } from './theme';
import type { ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isRunningText = variant === 'body' && !isCentered;
  return (
    <NativeText
      // These keep a lone character off the last line on iOS and Android. index.html does it in browsers.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={isCentered ? 'balanced' : 'highQuality'}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        !isRunningText && styles.phrased,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center', ...Platform.select({ web: { textWrap: 'balance' } }) },
  // Breaks Japanese between phrases, and within one only if it is wider than the line.
  phrased: {
    ...Platform.select<object>({ web: { wordBreak: 'auto-phrase', overflowWrap: 'anywhere' } }),
  },
});
