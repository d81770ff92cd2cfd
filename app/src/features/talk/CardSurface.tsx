import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { CARD_SHADOW, RADIUS } from '../../ui/tokens';

const FRAME_WIDTH = 7;

interface CardSurfaceProps extends ViewProps {
  /** Leaves a plain edge around the content, as on a playing card. */
  isFramed?: boolean;
}

/** The raised paper of a genre tile or a topic card. It fills its parent. */
export function CardSurface({ isFramed, style, children, ...props }: CardSurfaceProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.surface, style]}>
      <View style={[styles.clip, isFramed && styles.framed]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  clip: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS.sheet - 1, overflow: 'hidden' },
  framed: { margin: FRAME_WIDTH, borderRadius: RADIUS.sheet - FRAME_WIDTH },
}));
