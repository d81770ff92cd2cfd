import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme';

/** A line drawing of `icon` on a ruled page, before a coral moon. */
export function Illustration({
  icon: Glyph,
  scale,
}: {
  icon: LucideIcon;
  scale: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={148 * scale}
        height={108 * scale}
        viewBox="0 0 148 108"
        fill="none"
        strokeLinecap="round"
      >
        <Circle cx={92} cy={40} r={28} fill={colors.illustration} />
        <Path d="M8 92h132M32 103h84" stroke={colors.divider} strokeWidth={2} />
        <Path d="M26 24v10M21 29h10M130 66v6M127 69h6" stroke={colors.outline} strokeWidth={1.5} />
      </Svg>
      <View style={{ position: 'absolute', left: 42 * scale, top: 26 * scale }}>
        <Glyph size={60 * scale} color={colors.text} strokeWidth={0.9} />
      </View>
    </View>
  );
}
