import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from './Layout';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** A decorative icon. The control around it carries the label. Memoized, because SVG renders slowly. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  fill,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={layoutStyles.unstacked}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
});
