import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'accent',
  danger: 'surface',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Narrows the padding, so that three buttons fit in a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} size={19} color={labelColor} />}
      <Text variant="label" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 50,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  plain: { minHeight: 44, paddingHorizontal: SPACE.md },
  danger: { backgroundColor: colors.danger },
  compact: { paddingHorizontal: SPACE.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 22 },
}));
