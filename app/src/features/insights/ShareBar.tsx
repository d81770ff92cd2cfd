import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../../ui/theme';
import { RADIUS, type ColorName } from '../../ui/tokens';

interface ShareBarProps {
  share: number;
  color: ColorName;
  height: number;
}

/** A bar whose track always spans 0 to 100%, so that lengths compare across apps. */
export function ShareBar({ share, color, height }: ShareBarProps): ReactNode {
  return (
    <View aria-hidden style={useStyles().track}>
      <View style={{ width: `${share * 100}%`, height, backgroundColor: useColors()[color] }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.divider },
}));
