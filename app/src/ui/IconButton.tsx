import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { RADIUS, RAISED_SHADOW, SPACE } from './tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  muted: 'textMuted',
  filled: 'onPrimary',
  floating: 'onPrimary',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** `floating` is a screen's main action, at its bottom right. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isFloating = variant === 'floating';
  const isFilled = isFloating || variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && (isDisabled ? styles.disabled : styles.filled),
        isFloating && styles.floating,
      ]}
    >
      <Icon
        icon={icon}
        size={isFloating ? 28 : 22}
        color={isDisabled ? 'outline' : ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.full },
  filled: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.divider },
  floating: {
    position: 'absolute',
    right: SPACE.page,
    bottom: SPACE.page,
    width: 58,
    height: 58,
    boxShadow: RAISED_SHADOW,
  },
}));
